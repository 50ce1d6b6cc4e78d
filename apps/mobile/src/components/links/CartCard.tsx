import { Card, ListRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { CartCoupons, CartLines, CartPicker, type CartEditor } from '../cart';

interface Props {
  editor: CartEditor;
  hideStock?: boolean;
  /** More rows, under the coupons. */
  children?: ReactNode;
}

/** The products and coupons of an invoice or a link, as a card in a form. */
export function CartCard({ editor, hideStock, children }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <Card flush>
      <CartLines editor={editor} hideStock={hideStock} />
      <ListRow icon="plus" iconTone="primary" title="Add products" onPress={() => setPicking(true)} />
      <CartCoupons editor={editor} />
      {children}
      <CartPicker editor={editor} visible={picking} onClose={() => setPicking(false)} />
    </Card>
  );
}
