import type { CatalogItem, ProductDetail } from '@direct-sales/contract';
import { countOf, costOfParts, formatMoney, MAX_QTY, sumOf } from '@direct-sales/domain';
import { Button, Card, FieldMessage, ListRow, Stack, Stepper, Text, ValueRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ProductPicker, useFormField } from '../../../components';
import { useRead } from '../../../store';
import type { ProductForm } from '../use-product-form';

/** A bundle's items and their quantities, with what they come to when sold apart. */
export function ComponentsField({ form, parts }: { form: ProductForm; parts: ProductDetail['parts'] }): ReactElement {
  const { value: components = [], onChange, error } = useFormField(form, 'components');
  const [picking, setPicking] = useState(false);
  const [picked, setPicked] = useState<Record<string, CatalogItem>>({});
  const ids = parts.map((part) => part.productId).join(',');
  const saved = useRead('listProducts', ids ? { query: { ids } } : null).data?.items;
  const productOf = (id: string): CatalogItem | undefined => picked[id] ?? saved?.find((product) => product.id === id);
  const qtyOf = (id: string): number => components.find(({ productId }) => productId === id)?.qty ?? 0;
  const priceCents = sumOf(components, ({ productId, qty }) => qty * (productOf(productId)?.priceCents ?? 0));
  const costCents = costOfParts(
    components.map(({ productId, qty }) => ({ qty, wholesaleCents: productOf(productId)?.wholesaleCents ?? null })),
  );

  function setQty(productId: string, qty: number): void {
    const listed = qtyOf(productId) > 0 ? components : [...components, { productId, qty }];
    onChange(
      listed.map((part) => (part.productId === productId ? { productId, qty } : part)).filter((part) => part.qty > 0),
    );
  }

  return (
    <Card
      flush
      title="Items in the bundle"
      action={{ icon: 'plus', label: 'Add items', onPress: () => setPicking(true) }}
    >
      {components.map(({ productId, qty }) => {
        const name = (productOf(productId) ?? parts.find((part) => part.productId === productId))?.name ?? '';
        const change = (next: number): void => setQty(productId, next);
        const stepper = (
          <Stepper label={name} value={qty} min={1} max={MAX_QTY} onChange={change} onRemove={() => change(0)} />
        );
        return <ListRow key={productId} title={name} trailing={stepper} />;
      })}
      <Stack padding="md" gap="xs">
        {components.length === 0 && !error && (
          <Text tone="secondary">Selling a bundle takes its items out of stock.</Text>
        )}
        {components.length > 0 && components.every(({ productId }) => productOf(productId)) && (
          <>
            <ValueRow label="Sold apart" value={formatMoney(priceCents)} />
            <ValueRow
              label="Wholesale cost"
              value={costCents === null ? 'Not entered for every item' : formatMoney(costCents)}
            />
          </>
        )}
        <FieldMessage error={error} />
      </Stack>
      <ProductPicker
        visible={picking}
        title="Items in the bundle"
        stocked
        qtyOf={qtyOf}
        onChangeQty={(product, qty) => {
          setPicked({ ...picked, [product.id]: product });
          setQty(product.id, qty);
        }}
        onClose={() => setPicking(false)}
        footer={
          <Button
            label={`Done · ${countOf(
              sumOf(components, ({ qty }) => qty),
              'unit',
            )}`}
            onPress={() => setPicking(false)}
          />
        }
      />
    </Card>
  );
}
