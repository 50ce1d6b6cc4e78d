import type { CatalogItem } from '@direct-sales/contract';
import { MAX_ORDER_LINES } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import type { ReactElement, ReactNode } from 'react';
import { useUser } from '../../store';
import { ProductPicker } from '../products/ProductPicker';
import { qtyInCart, setProductQty } from './cart';
import { CartFooter } from './CartFooter';
import type { CartEditor } from './use-cart';

interface Props {
  editor: CartEditor;
  visible: boolean;
  title?: string;
  onClose: () => void;
  /** In place of the running total with "Done". */
  footer?: ReactNode;
  /** Changes where one cart follows another. */
  round?: string;
}

/** The product picker over a cart: each tap or scan adds a unit, in her default order mode. */
export function CartPicker({ editor: { cart, edit, totals }, footer, ...picker }: Props): ReactElement {
  const { defaultOrderMode } = useUser();
  const toast = useToast();

  function changeQty(product: CatalogItem, qty: number): void {
    if (cart.lines.length >= MAX_ORDER_LINES && qtyInCart(cart, product.id) === 0) {
      return toast(`An order holds at most ${MAX_ORDER_LINES} lines.`, { tone: 'danger' });
    }
    edit((now) => setProductQty(now, product, qty, defaultOrderMode));
  }

  return (
    <ProductPicker
      {...picker}
      qtyOf={(productId) => qtyInCart(cart, productId)}
      onChangeQty={changeQty}
      footer={footer ?? <CartFooter totals={totals} action={{ label: 'Done', onPress: picker.onClose }} />}
    />
  );
}
