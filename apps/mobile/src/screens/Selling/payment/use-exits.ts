import { StackActions } from '@react-navigation/native';
import { actionObstacle, type Order } from '@direct-sales/domain';
import { isUnstored } from '../../../components/order-words';
import type { BuilderParams } from '../../../navigation/params/selling';
import { useAppNavigation } from '../../../navigation/hooks';

export interface Exits {
  back: () => void;
  /** Back to where the sale began, past its builder or "Order placed". */
  done: () => void;
  openOrder: () => void;
  newSale: () => void;
  /** Only while the order can still change. */
  edit: (() => void) | undefined;
}

/** The ways off the payment screen. */
export function useExits(order: Order): Exits {
  const navigation = useAppNavigation();
  const orderId = order.id;
  const isEditable = order.kind === 'customer' && !order.invoiceId && !actionObstacle(order, 'edit');
  const beneath = () => navigation.getState().routes.at(-2);
  const isBeneath = (name: string): boolean =>
    beneath()?.name === name && (beneath()?.params as { orderId?: string } | undefined)?.orderId === orderId;
  const popPast = (...names: string[]): void => navigation.pop(names.includes(beneath()?.name ?? '') ? 2 : 1);

  function leaveFor(name: 'OrderDetail' | 'OrderBuilder', params: BuilderParams): void {
    if (params.orderId && isBeneath(name)) return navigation.goBack();
    if (beneath()?.name !== 'OrderBuilder') return navigation.dispatch(StackActions.replace(name, params));
    const routes = [...navigation.getState().routes.slice(0, -2), { name, params }];
    navigation.reset({ index: routes.length - 1, routes: routes as never });
  }

  function edit(): void {
    if (isUnstored(order)) navigation.popTo('OrderBuilder', { draftId: orderId }, { merge: true });
    else leaveFor('OrderBuilder', { orderId });
  }

  return {
    back: () => (isEditable ? navigation.goBack() : popPast('OrderBuilder')),
    done: () => popPast('OrderBuilder', 'OrderPlaced'),
    openOrder: () => leaveFor('OrderDetail', { orderId }),
    newSale: () => leaveFor('OrderBuilder', {}),
    edit: isEditable ? edit : undefined,
  };
}
