import { OrderPlacedScreen } from '../../screens/Wholesale/OrderPlacedScreen';
import { ReceiveScreen } from '../../screens/Wholesale/ReceiveScreen';
import { WholesaleCartScreen } from '../../screens/Wholesale/WholesaleCartScreen';
import type { WholesaleParams } from '../params/wholesale';
import type { ScreenTable } from '../screen-table';

export const wholesaleScreens: ScreenTable<WholesaleParams> = {
  WholesaleCart: { component: WholesaleCartScreen, path: 'wholesale-cart' },
  OrderPlaced: { component: OrderPlacedScreen, path: 'orders/:orderId/placed' },
  Receive: { component: ReceiveScreen, path: 'orders/:orderId/receive' },
};
