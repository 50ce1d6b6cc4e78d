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
}

export type SellingParams = {
  OrderBuilder: BuilderParams | undefined;
  /** While a new sale's order is being stored, `orderId` is its draft's id. After that, `draftId` is. */
  Payment: { orderId: string; draftId?: string };
  ReadySales: undefined;
  CorrectSale: { saleKey: string };
  Coupons: { owner?: 'consultant' | 'corporate' } | undefined;
  /** A new `corporate` coupon is one from her company's flyer. */
  CouponEditor: { couponId?: string; owner?: 'consultant' | 'corporate'; code?: string } | undefined;
  Merchant: undefined;
};
