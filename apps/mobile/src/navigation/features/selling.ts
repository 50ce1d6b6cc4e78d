import { CouponsScreen } from '../../screens/Selling/CouponsScreen';
import { MerchantScreen } from '../../screens/Selling/MerchantScreen';
import { OrderBuilderScreen } from '../../screens/Selling/OrderBuilderScreen';
import { PaymentScreen } from '../../screens/Selling/PaymentScreen';
import type { Guest } from '../../store/drafts';
import type { ScreenTable } from '../screen-table';

export type SellingParams = {
  OrderBuilder:
    | {
        orderId?: string;
        draftId?: string;
        contactId?: string;
        partyId?: string;
        productId?: string;
        copyOf?: string;
        guest?: Guest;
      }
    | undefined;
  Payment: { orderId: string };
  Coupons: undefined;
  Merchant: undefined;
};

export const sellingScreens: ScreenTable<SellingParams> = {
  OrderBuilder: { component: OrderBuilderScreen, path: 'sale' },
  Payment: { component: PaymentScreen, path: 'orders/:orderId/payment' },
  Coupons: { component: CouponsScreen, path: 'coupons' },
  Merchant: { component: MerchantScreen, path: 'merchant' },
};
