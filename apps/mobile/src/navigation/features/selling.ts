import { CouponEditorScreen } from '../../screens/Selling/CouponEditorScreen';
import { CouponsScreen } from '../../screens/Selling/CouponsScreen';
import { MerchantScreen } from '../../screens/Selling/MerchantScreen';
import { OrderBuilderScreen } from '../../screens/Selling/OrderBuilderScreen';
import { PaymentScreen } from '../../screens/Selling/PaymentScreen';
import type { Guest } from '../../store/drafts';
import type { ScreenTable } from '../screen-table';

export interface BuilderParams {
  /** Changes a stored order. */
  orderId?: string;
  draftId?: string;
  /** With `partyId`, this or `guest` resumes that guest's draft. */
  contactId?: string;
  guest?: Guest;
  partyId?: string;
  /** Adds one to the cart that she is working on. */
  productId?: string;
  /** Starts from the customer and the lines of a past order. */
  copyOf?: string;
  /** Starts as handed over, in place of shipped. */
  handOver?: boolean;
}

export type SellingParams = {
  OrderBuilder: BuilderParams | undefined;
  Payment: { orderId: string };
  Coupons: undefined;
  /** A new `corporate` coupon is one from her company's flyer. */
  CouponEditor: { couponId?: string; owner?: 'consultant' | 'corporate' } | undefined;
  Merchant: undefined;
};

export const sellingScreens: ScreenTable<SellingParams> = {
  // A guest has no form in an address. The builder moves her into its draft at once.
  OrderBuilder: {
    component: OrderBuilderScreen,
    path: 'sale',
    parse: { guest: () => undefined, handOver: (text) => text === 'true' },
  },
  Payment: { component: PaymentScreen, path: 'orders/:orderId/payment' },
  Coupons: { component: CouponsScreen, path: 'coupons' },
  CouponEditor: { component: CouponEditorScreen, path: 'coupon-editor' },
  Merchant: { component: MerchantScreen, path: 'merchant' },
};
