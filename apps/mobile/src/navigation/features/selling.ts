import { CouponEditorScreen } from '../../screens/Selling/CouponEditorScreen';
import { CouponsScreen } from '../../screens/Selling/CouponsScreen';
import { MerchantScreen } from '../../screens/Selling/MerchantScreen';
import { OrderBuilderScreen } from '../../screens/Selling/OrderBuilderScreen';
import { PaymentScreen } from '../../screens/Selling/PaymentScreen';
import type { ScreenTable } from '../screen-table';

export interface BuilderParams {
  /** Changes a stored order. */
  orderId?: string;
  draftId?: string;
  /** With `partyId`, this resumes that guest's draft. */
  contactId?: string;
  /** Lets the sale start offline for a contact that the phone has not saved, such as a guest who has just answered. */
  contactName?: string;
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
  OrderBuilder: {
    component: OrderBuilderScreen,
    path: 'sale',
    parse: { handOver: (text) => text === 'true' },
  },
  Payment: { component: PaymentScreen, path: 'orders/:orderId/payment' },
  Coupons: { component: CouponsScreen, path: 'coupons' },
  CouponEditor: { component: CouponEditorScreen, path: 'coupon-editor' },
  Merchant: { component: MerchantScreen, path: 'merchant' },
};
