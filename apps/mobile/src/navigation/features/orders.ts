import { DeliverScreen } from '../../screens/Orders/DeliverScreen';
import { OrderDetailScreen } from '../../screens/Orders/OrderDetailScreen';
import { ReturnScreen } from '../../screens/Orders/ReturnScreen';
import type { OrdersParams } from '../params/orders';
import type { ScreenTable } from '../screen-table';

export const ordersScreens: ScreenTable<OrdersParams> = {
  OrderDetail: { component: OrderDetailScreen, path: 'orders/:orderId' },
  Deliver: { component: DeliverScreen, path: 'orders/:orderId/deliver' },
  Return: { component: ReturnScreen, path: 'orders/:orderId/return' },
};
