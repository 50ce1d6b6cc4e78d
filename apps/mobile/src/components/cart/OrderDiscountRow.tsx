import { discountInputSchema } from '@direct-sales/contract';
import { formatDecimal, formatMoney, parseMoney, type Discount } from '@direct-sales/domain';
import { ChoiceChips, IconButton, KeypadSheet, ListRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { priceCart } from './price-cart';
import type { CartEditor } from './use-cart';

const TYPES = [
  { value: 'percent', label: 'Percent off' },
  { value: 'amount', label: 'Amount off' },
] as const;

/** A discount that she types for the whole order, or the row that adds one. Edge to edge. */
export function OrderDiscountRow({ editor }: { editor: CartEditor }): ReactElement {
  const { cart, edit, totals } = editor;
  const [typing, setTyping] = useState(false);
  const open = (): void => setTyping(true);
  const remove = (): void => edit((now) => ({ ...now, discount: null }));
  return (
    <>
      {cart.discount ? (
        <ListRow
          icon="sale"
          iconTone="success"
          title="Order discount"
          subtitle={cart.discount.type === 'percent' ? `${cart.discount.value}% off` : undefined}
          figure={formatMoney(-totals.orderDiscountCents)}
          trailing={<IconButton icon="close" label="Remove the order discount" tone="neutral" onPress={remove} />}
          onPress={open}
        />
      ) : (
        <ListRow icon="sale-outline" iconTone="primary" title="Discount the whole order" onPress={open} />
      )}
      {typing && <DiscountSheet editor={editor} onClose={() => setTyping(false)} />}
    </>
  );
}

function DiscountSheet({ editor, onClose }: { editor: CartEditor; onClose: () => void }): ReactElement {
  const { cart, edit, pricing } = editor;
  const [type, setType] = useState<Discount['type']>(cart.discount?.type ?? 'percent');
  const read = (text: string): Discount => ({
    type,
    value: type === 'amount' ? (parseMoney(text) ?? 0) : Number(text),
  });
  const problemWith = (text: string) => discountInputSchema.safeParse(read(text)).error?.issues[0]?.message;
  const withTyped = (text: string) => (read(text).value > 0 ? read(text) : null);

  function outcomeOf(text: string): string {
    const problem = problemWith(text);
    if (problem) return problem;
    const { totals, coupons } = priceCart({ ...cart, discount: withTyped(text) }, pricing);
    const displaced = coupons.find((each, index) => each.problem && !editor.coupons[index]?.problem);
    return `Total ${formatMoney(totals.totalCents)}${displaced ? `, in place of ${displaced.code}` : ''}`;
  }

  function submit(text: string): void {
    edit((now) => ({ ...now, discount: withTyped(text) }));
    onClose();
  }

  const typedBefore = cart.discount && (cart.discount.type === 'amount' ? formatDecimal : String)(cart.discount.value);
  return (
    <KeypadSheet
      visible
      title="Order discount"
      {...(type === 'amount' ? { prefix: '$', decimals: 2 } : { suffix: '%', decimals: 3 })}
      initialValue={typedBefore ?? ''}
      hint={outcomeOf}
      validate={problemWith}
      submitLabel="Done"
      onSubmit={submit}
      onClose={onClose}
    >
      {(_, setText) => (
        <ChoiceChips
          label="Kind of discount"
          hideLabel
          columns={2}
          options={TYPES}
          value={type}
          onChange={(next) => {
            setType(next);
            setText('');
          }}
        />
      )}
    </KeypadSheet>
  );
}
