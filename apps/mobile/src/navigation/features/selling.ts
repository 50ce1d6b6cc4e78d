import { CorrectSaleScreen } from '../../screens/Selling/CorrectSaleScreen';
import { CouponEditorScreen } from '../../screens/Selling/CouponEditorScreen';
import { CouponsScreen } from '../../screens/Selling/CouponsScreen';
import { MerchantScreen } from '../../screens/Selling/MerchantScreen';
import { OrderBuilderScreen } from '../../screens/Selling/OrderBuilderScreen';
import { PaymentScreen } from '../../screens/Selling/PaymentScreen';
import { ReadySalesScreen } from '../../screens/Selling/ReadySalesScreen';
import type { SellingParams } from '../params/selling';
import type { ScreenTable } from '../screen-table';

export const sellingScreens: ScreenTable<SellingParams> = {
  OrderBuilder: { component: OrderBuilderScreen, path: 'sale' },
  Payment: { component: PaymentScreen, path: 'orders/:orderId/payment' },
  ReadySales: { component: ReadySalesScreen, path: 'ready-sales' },
  CorrectSale: { component: CorrectSaleScreen, path: 'ready-sales/:saleKey' },
  Coupons: { component: CouponsScreen, path: 'coupons' },
  CouponEditor: { component: CouponEditorScreen, path: 'coupon-editor' },
  Merchant: { component: MerchantScreen, path: 'merchant' },
};
