import type { Contact } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { EmptyState, ListRow, SectionHeader } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { CartCoupons, CartLines, OrderDiscountRow, PlainAmountRow, type CartEditor } from '../../../components/cart';
import { DetailRows } from './DetailRows';
import { RewardRows } from './HostRewards';

interface Props {
  editor: CartEditor;
  host: Contact | undefined;
  hideStock?: boolean;
  onPick: () => void;
}

/** A sale's products, savings, delivery and tax. */
export function CartSections({ editor, host, hideStock, onPick }: Props): ReactElement {
  const { lines } = editor.cart;
  const pick = { label: 'Add products', icon: 'plus', onPress: onPick } as const;
  if (lines.length === 0) {
    return (
      <>
        <PlainAmountRow editor={editor} />
        <EmptyState
          icon="cart-outline"
          title="Nothing in the cart"
          message="Choose or scan what you sell."
          action={pick}
        />
      </>
    );
  }
  return (
    <>
      <SectionHeader title="Products" figure={countOf(lines.length, 'line')} />
      <CartLines editor={editor} halfPriceItems={host?.halfPriceItems} hideStock={hideStock} />
      <ListRow icon="plus" iconTone="primary" title={pick.label} onPress={onPick} />
      <PlainAmountRow editor={editor} />
      <SectionHeader title="Savings" />
      <RewardRows editor={editor} host={host} />
      <CartCoupons editor={editor} />
      <OrderDiscountRow editor={editor} />
      <SectionHeader title="Delivery and tax" />
      <DetailRows editor={editor} />
    </>
  );
}
