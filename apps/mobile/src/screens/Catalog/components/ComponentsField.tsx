import { costOfParts, formatMoney, sumOf } from '@direct-sales/domain';
import { ValueRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { GoodsField } from '../../../components';
import type { ProductForm } from '../use-product-form';

/** A bundle's items and their quantities, with what they come to when sold apart. */
export function ComponentsField({ form }: { form: ProductForm }): ReactElement {
  return (
    <GoodsField
      form={form}
      name="components"
      title="Items in the bundle"
      hint="Selling a bundle takes its items out of stock."
      summary={(lines) => {
        const costCents = costOfParts(
          lines.map(({ qty, product }) => ({ qty, wholesaleCents: product.wholesaleCents })),
        );
        return (
          <>
            <ValueRow
              label="Sold apart"
              value={formatMoney(sumOf(lines, ({ qty, product }) => qty * product.priceCents))}
            />
            <ValueRow
              label="Wholesale cost"
              value={costCents === null ? 'Not entered for every item' : formatMoney(costCents)}
            />
          </>
        );
      }}
    />
  );
}
