import { OrderPlacedScreen } from '../../screens/Wholesale/OrderPlacedScreen';
import { ReceiveScreen } from '../../screens/Wholesale/ReceiveScreen';
import { WholesaleCartScreen } from '../../screens/Wholesale/WholesaleCartScreen';
import type { ScreenTable } from '../screen-table';

export type WholesaleParams = {
  WholesaleCart: undefined;
  OrderPlaced: { orderId: string };
  Receive: { orderId: string };
};

export const wholesaleScreens: ScreenTable<WholesaleParams> = {
  WholesaleCart: { component: WholesaleCartScreen, path: 'wholesale-cart' },
  OrderPlaced: { component: OrderPlacedScreen, path: 'orders/:orderId/placed' },
  Receive: { component: ReceiveScreen, path: 'orders/:orderId/receive' },
};
