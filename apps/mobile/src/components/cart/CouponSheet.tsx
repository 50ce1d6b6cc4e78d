import { couponCodesField } from '@direct-sales/contract';
import { cleanCouponCode, formatMoney } from '@direct-sales/domain';
import { Button, Card, ListRow, Sheet, TextField } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { addCoupon } from './cart';
import { describeCoupon } from './describe-coupon';
import { priceCart } from './price-cart';
import { suggestCoupons } from './suggest-coupons';
import type { CartEditor } from './use-cart';

/** What adding a code would do: the reason that it is refused, or what it takes off the goods. */
function tryCoupon({ cart, pricing, totals }: CartEditor, code: string): { problem?: string; savedCents: number } {
  const tried = addCoupon(cart, code);
  const priced = priceCart(tried, pricing);
  const problem = cart.couponCodes.includes(code)
    ? `${code} is already on this order.`
    : (couponCodesField.safeParse(tried.couponCodes).error?.issues[0]?.message ?? priced.coupons.at(-1)?.problem);
  return { problem: problem ?? undefined, savedCents: priced.totals.couponCents - totals.couponCents };
}

export function CouponSheet({ editor, onClose }: { editor: CartEditor; onClose: () => void }): ReactElement {
  const { cart, pricing } = editor;
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();
  const typed = cleanCouponCode(text);
  const wanted = { typed, entered: cart.couponCodes, kind: 'customer', today: pricing.today } as const;
  const suggestions = suggestCoupons(pricing.coupons ?? [], wanted).map((coupon) => ({
    coupon,
    ...tryCoupon(editor, coupon.code),
  }));

  function apply(code: string): void {
    const refusal = tryCoupon(editor, code).problem;
    if (refusal) return setProblem(refusal);
    editor.edit((now) => addCoupon(now, code));
    onClose();
  }

  function type(next: string): void {
    setText(next);
    setProblem(undefined);
  }

  return (
    <Sheet visible title="Add a coupon" onClose={onClose}>
      <TextField
        label="Coupon code"
        kind="code"
        value={text}
        error={problem}
        onChange={type}
        onSubmit={() => apply(typed)}
      />
      {suggestions.length > 0 && (
        <Card flush>
          {suggestions.map(({ coupon, problem: obstacle, savedCents }) => (
            <ListRow
              key={coupon.id}
              title={coupon.code}
              subtitle={obstacle ?? describeCoupon(coupon)}
              figure={obstacle ? undefined : formatMoney(-savedCents)}
              figureTone="success"
              disabled={Boolean(obstacle)}
              onPress={() => apply(coupon.code)}
            />
          ))}
        </Card>
      )}
      <Button label="Apply" onPress={() => apply(typed)} />
    </Sheet>
  );
}
