import type { Order } from '@direct-sales/domain';
import { OrderDetailScreen } from '../../screens/Orders/OrderDetailScreen';
import type { ScreenTable } from '../screen-table';

export type OrdersTabParams =
  { view?: 'history' | 'queue'; status?: Order['status']; kind?: Order['kind'] } | undefined;

export type OrdersParams = {
  OrderDetail: { orderId: string };
};

export const ordersScreens: ScreenTable<OrdersParams> = {
  OrderDetail: { component: OrderDetailScreen, path: 'orders/:orderId' },
};
