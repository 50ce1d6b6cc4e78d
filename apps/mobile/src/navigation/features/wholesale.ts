import { ReceiveScreen } from '../../screens/Wholesale/ReceiveScreen';
import { WholesaleCartScreen } from '../../screens/Wholesale/WholesaleCartScreen';
import type { ScreenTable } from '../screen-table';

export type WholesaleParams = {
  WholesaleCart: undefined;
  Receive: { orderId: string };
};

export const wholesaleScreens: ScreenTable<WholesaleParams> = {
  WholesaleCart: { component: WholesaleCartScreen, path: 'wholesale-cart' },
  Receive: { component: ReceiveScreen, path: 'orders/:orderId/receive' },
};
