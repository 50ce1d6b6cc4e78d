import type { Order } from '@direct-sales/domain';
import { DeliverScreen } from '../../screens/Orders/DeliverScreen';
import { OrderDetailScreen } from '../../screens/Orders/OrderDetailScreen';
import { ReturnScreen } from '../../screens/Orders/ReturnScreen';
import type { ScreenTable } from '../screen-table';

export type OrdersTabParams =
  { view?: 'history' | 'queue'; status?: Order['status']; kind?: Order['kind'] } | undefined;

export type OrdersParams = {
  OrderDetail: { orderId: string };
  Deliver: { orderId: string; lineId?: string };
  Return: { orderId: string };
};

export const ordersScreens: ScreenTable<OrdersParams> = {
  OrderDetail: { component: OrderDetailScreen, path: 'orders/:orderId' },
  Deliver: { component: DeliverScreen, path: 'orders/:orderId/deliver' },
  Return: { component: ReturnScreen, path: 'orders/:orderId/return' },
};
