import { actionObstacle, formatMoney, ORDER_STATUS_LABELS, type Order } from '@direct-sales/domain';
import { Button, EmptyState, ListRow, Notice } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded } from '../../../components';
import { CartCoupons, CartFooter, CartLines, CartPicker, OrderDiscountRow } from '../../../components/cart';
import { useAppNavigation } from '../../../navigation/hooks';
import type { LiveCart } from '../use-live-cart';

const isSettled = (order: Order | null): order is Order => order !== null && actionObstacle(order, 'edit') !== null;

/** The cart that the visitor watches: hers to change until it is paid. */
export function CartPanel({ cart }: { cart: LiveCart }): ReactElement {
  const { editor, order, waitingFor } = cart;
  const [picking, setPicking] = useState(false);
  const add = { icon: 'plus', label: 'Add products', onPress: () => setPicking(true) } as const;

  if (waitingFor) return <Loaded read={waitingFor}>{() => null}</Loaded>;
  if (isSettled(order)) return <SettledCart order={order} onStartNew={cart.startNew} />;
  return (
    <>
      {editor.cart.lines.length === 0 ? (
        <EmptyState
          icon="cart-outline"
          title="The cart is empty"
          message="Your customer sees each change as you make it."
          action={add}
        />
      ) : (
        <>
          <CartLines editor={editor} />
          <ListRow icon={add.icon} iconTone="primary" title={add.label} onPress={add.onPress} />
          <CartCoupons editor={editor} />
          <OrderDiscountRow editor={editor} />
          {order && <OrderLink order={order} disabled={cart.unsent} />}
        </>
      )}
      <CartPicker editor={editor} visible={picking} onClose={() => setPicking(false)} />
    </>
  );
}

/** Leads to what the cart needs next: the money that her customer sent some other way, or else its delivery. */
function OrderLink({ order, disabled }: { order: Order; disabled?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { screen, ...row } = actionObstacle(order, 'pay')
    ? ({ screen: 'OrderDetail', icon: 'clipboard-text', title: 'Open the order' } as const)
    : ({
        screen: 'Payment',
        icon: 'cash',
        title: 'Take payment',
        subtitle: 'By cash, check or an app such as Venmo',
      } as const);
  return (
    <ListRow
      {...row}
      chevron
      iconTone="primary"
      disabled={disabled}
      onPress={() => navigation.navigate(screen, { orderId: order.id })}
    />
  );
}

function SettledCart({ order, onStartNew }: { order: Order; onStartNew: () => void }): ReactElement {
  return (
    <>
      <Notice
        banner
        tone={order.paidAt ? 'success' : 'info'}
        title={`Order #${order.number} · ${ORDER_STATUS_LABELS[order.status]}`}
        message="This cart can no longer change."
      />
      {order.lines.map((line) => (
        <ListRow key={line.id} title={`${line.qty} × ${line.name}`} figure={formatMoney(line.totalCents)} />
      ))}
      <OrderLink order={order} />
      <Button variant="text" icon="cart-plus" label="Start a new cart" onPress={onStartNew} />
    </>
  );
}

interface FooterProps {
  cart: LiveCart;
  link: { send: () => void; busy: boolean; blocked: boolean };
}

export function CartPanelFooter({ cart: { editor, order, unsent }, link }: FooterProps): ReactElement {
  const payable = order !== null && actionObstacle(order, 'pay') === null;
  return (
    <CartFooter
      totals={isSettled(order) ? order : editor.totals}
      action={{
        label: 'Send cart link',
        icon: 'send',
        loading: link.busy || (unsent && !link.blocked),
        disabled: link.blocked || (!payable && !unsent),
        onPress: () => order && link.send(),
      }}
    />
  );
}
