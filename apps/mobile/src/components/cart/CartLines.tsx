import { PLAIN_AMOUNT, sumOf } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { changeLine, insertLine, removeLine, type CartLine } from './cart';
import { CartLineRow } from './CartLineRow';
import { LineSheet } from './LineSheet';
import type { CartEditor } from './use-cart';

interface Props {
  editor: CartEditor;
  hideFulfillment?: boolean;
  hideDiscount?: boolean;
  /** Leaves out the warnings about free stock, for a cart that is bought later. */
  hideStock?: boolean;
  /** The half-price items that the customer has to spend. */
  halfPriceItems?: number;
}

/** The cart's lines, edge to edge. A tap opens one for its quantity, price, fulfillment and discount. */
export function CartLines({ editor, hideDiscount, hideStock, halfPriceItems = 0, ...props }: Props): ReactElement {
  const { cart, edit, totals, shortOf, pricing } = editor;
  const toast = useToast();
  const [openKey, setOpenKey] = useState<string>();
  const open = totals.lines.find(({ entered }) => entered.key === openKey);
  const hideFulfillment = props.hideFulfillment || pricing.fulfillment !== undefined;

  function remove(line: CartLine): void {
    const index = cart.lines.indexOf(line);
    edit((now) => removeLine(now, line.key));
    setOpenKey(undefined);
    toast(`Removed ${line.product.name}`, { onUndo: () => edit((now) => insertLine(now, line, index)) });
  }

  return (
    <>
      {totals.lines.map(({ entered, product, fulfillment, unitCents, discountCents, totalCents, problem }) => (
        <CartLineRow
          key={entered.key}
          {...{ product, unitCents, discountCents, totalCents, problem }}
          line={entered}
          fulfillment={hideFulfillment || product.id === PLAIN_AMOUNT ? undefined : fulfillment}
          free={hideStock ? undefined : shortOf.get(entered.key)}
          onOpen={setOpenKey}
        />
      ))}
      {open && (
        <LineSheet
          line={open}
          {...{ hideFulfillment, hideDiscount }}
          halfPriceLeft={halfPriceItems - sumOf(cart.lines, (line) => line.halfPriceQty) + open.entered.halfPriceQty}
          onChange={(change) => edit((now) => changeLine(now, open.entered.key, change))}
          onRemove={() => remove(open.entered)}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </>
  );
}
