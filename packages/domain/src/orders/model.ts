import { z } from 'zod';
import { componentSchema, productSourceSchema } from '../catalog';
import { couponTermsSchema, reductionTypeSchema } from '../coupons';

export const fulfillmentSchema = z.enum(['inventory', 'dropship', 'openOrder']);
export type Fulfillment = z.infer<typeof fulfillmentSchema>;

export const cartTagSchema = z.enum(['customerOrder', 'partyOwed', 'minStock', 'manual']);
export type CartTag = z.infer<typeof cartTagSchema>;

export const orderKindSchema = z.enum(['customer', 'wholesale']);
export type OrderKind = z.infer<typeof orderKindSchema>;

export const orderStatusSchema = z.enum(['draft', 'awaitingPayment', 'paid', 'fulfilling', 'completed', 'cancelled']);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

/** `company` records an all-dropship order that the company charged for itself. */
export const paymentMethodSchema = z.enum(['card', 'payLater', 'cash', 'check', 'other', 'company']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** The tenders that pass through her own hands, so that recording one is only bookkeeping. */
export const outsideMethodSchema = paymentMethodSchema.extract(['cash', 'check', 'other']);
export type OutsideMethod = z.infer<typeof outsideMethodSchema>;

const discountSchema = z.object({ type: reductionTypeSchema, value: z.number() });
export type Discount = z.infer<typeof discountSchema>;

const lineAmountsSchema = z.object({
  discountCents: z.int(),
  totalCents: z.int().describe('qty × unitCents − discountCents'),
  couponCents: z.int(),
  creditCents: z.int(),
  netCents: z.int().describe('After coupons and host credit, before tax'),
  taxCents: z.int(),
});
export type LineAmounts = z.infer<typeof lineAmountsSchema>;

/** The customer's line that some units of a wholesale line are bought for. */
const buyerSchema = z.object({ orderId: z.string(), lineId: z.string(), qty: z.int() });

const shipToSchema = z.object({
  orderId: z.string(),
  orderNumber: z.int(),
  name: z.string().nullable(),
  address: z.string().nullable(),
});

const orderLineSchema = z
  .object({
    id: z.string(),
    productId: z.string(),
    sku: z.string(),
    name: z.string(),
    source: productSourceSchema,
    components: z.array(componentSchema),
    qty: z.int(),
    unitCents: z.int(),
    ownPrice: z.boolean().optional().describe('She set `unitCents` herself, so it does not follow the product'),
    stockless: z.boolean().optional().describe('No stock is behind it: a plain amount, or a product deleted since'),
    discount: discountSchema.nullable(),
    halfPriceQty: z.int(),
    fulfillment: fulfillmentSchema,
    tag: cartTagSchema.nullable(),
    ...lineAmountsSchema.shape,
    costCents: z.int().nullable().describe('What the whole line cost her, frozen when the order is paid'),
    partCosts: z
      .array(z.int().nullable())
      .optional()
      .describe('What the units now gone from stock cost: one figure, or one per component. Null where it is unknown'),
    delivered: z.boolean(),
    deliveredQty: z.int().describe('Handed to the customer or, on a wholesale order, arrived in good condition'),
    returnedQty: z.int(),
    withdrawnQty: z.int().describe('Never to be delivered: returned before delivery, or damaged or short on arrival'),
    restockedQty: z.int().describe('Returned units that went back into stock'),
    damagedQty: z.int().optional().describe('Wholesale only'),
    buyers: z.array(buyerSchema).optional().describe('Wholesale only'),
    shipTo: shipToSchema.optional().describe('Wholesale dropship lines only'),
  })
  .meta({ id: 'OrderLine' });
export type OrderLine = z.infer<typeof orderLineSchema>;

const disputeSchema = z.object({ status: z.enum(['open', 'won', 'lost']), amountCents: z.int() });
export type Dispute = z.infer<typeof disputeSchema>;

export const paymentSchema = z
  .object({
    id: z.string(),
    orderId: z.string(),
    method: paymentMethodSchema,
    label: z.string().nullable().describe('Venmo, Visa 4242, a check number'),
    amountCents: z.int(),
    status: z
      .enum(['pending', 'succeeded', 'failed', 'voided', 'late'])
      .describe('`late` money came after the payment had failed. It pays for nothing, and is refunded'),
    nextStepUrl: z.string().optional().describe('While pending: where the customer must confirm it'),
    stopped: z.boolean().optional().describe('It failed because it was cancelled or ran out of time'),
    dispute: disputeSchema.optional(),
    viaGateway: z.boolean(),
    providerRef: z.string().nullable(),
    failure: z.string().nullable(),
    deliver: z.boolean().describe('The inventory lines are delivered if this payment settles the order'),
    at: z.iso.datetime(),
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof paymentSchema>;

const refundOutcomeSchema = z.object({
  status: z.enum(['pending', 'succeeded', 'failed']),
  providerRef: z.string().nullable(),
  failure: z.string().optional().describe('Why it failed, in words fit to show'),
});
export type RefundOutcome = z.infer<typeof refundOutcomeSchema>;

const refundSchema = z.object({
  id: z.string(),
  paymentId: z.string(),
  amountCents: z.int(),
  status: z.enum(['pending', 'due', 'succeeded']).describe('`pending` is with the gateway; `due` is hers to hand back'),
  givenAs: z
    .object({ method: outsideMethodSchema, label: z.string().nullable() })
    .optional()
    .describe('How she handed it back, where that is not simply the tender of its payment'),
  gateway: refundOutcomeSchema
    .extend({ status: z.enum([...refundOutcomeSchema.shape.status.options, 'unanswered']) })
    .optional()
    .describe('The card processor’s latest word on it'),
  unasked: z
    .enum(['dispute', 'twice'])
    .optional()
    .describe('Money that the bank took back, or a card refund that went through after she had paid it herself'),
  at: z.iso.datetime(),
});
export type Refund = z.infer<typeof refundSchema>;

const couponEntrySchema = z.object({
  code: z.string(),
  couponId: z.string().nullable().describe('The coupon whose use this order takes'),
  terms: couponTermsSchema.nullable().describe('As they were when the order was priced; null if it could not be used'),
  problem: z.string().nullable().describe('Why it saves nothing just now'),
});
export type CouponEntry = z.infer<typeof couponEntrySchema>;

const deliverySchema = z.object({
  at: z.iso.datetime(),
  lines: z.array(z.object({ lineId: z.string(), qty: z.int() })),
});

const returnRecordSchema = z.object({
  at: z.iso.datetime(),
  lines: z
    .array(z.object({ lineId: z.string(), returnedQty: z.int(), withdrawnQty: z.int(), restockedQty: z.int() }))
    .describe('What it added to each line'),
  shipping: z.boolean(),
  refundIds: z.array(z.string()),
});
export type ReturnRecord = z.infer<typeof returnRecordSchema>;

const arrivedLineSchema = z.object({
  lineId: z.string(),
  qty: z.int().describe('In good condition'),
  damagedQty: z.int(),
  shortQty: z.int(),
  costCents: z.int().nullable().describe('What the good units cost. Null where it is unknown'),
  lostCents: z.int().describe('Paid for damaged units, and not refunded'),
  discountCents: z.int().describe('Off the goods: what never came or is refunded, and any difference in the bill'),
  taxOffCents: z.int(),
});
export type ArrivedLine = z.infer<typeof arrivedLineSchema>;

/** One delivery against a wholesale order, or its closing, with all that it takes to undo it. */
const arrivalSchema = z.object({ at: z.iso.datetime(), lines: z.array(arrivedLineSchema) });
export type Arrival = z.infer<typeof arrivalSchema>;

export const orderSchema = z
  .object({
    id: z.string(),
    number: z.int().describe('A running number; 0 for the wholesale cart'),
    revision: z.int(),
    kind: orderKindSchema,
    status: orderStatusSchema,
    priority: z.int().describe('Its group in the fulfillment queue, lowest first'),
    frozen: z.boolean().describe('Its prices, coupon terms and rates are fixed. Until it is paid, its lines are not'),
    request: z
      .object({ name: z.string(), email: z.string().nullable(), phone: z.string().nullable() })
      .nullable()
      .describe('Who a visitor says she is, until the order is accepted or paid. A request is no debt'),
    splitWith: z.object({ id: z.string(), number: z.int() }).nullable().describe('The other half of a split order'),
    contactId: z.string().nullable(),
    contactName: z.string().nullable(),
    partyId: z.string().nullable(),
    linkId: z.string().nullable(),
    conversationId: z.string().nullable(),
    invoiceId: z.string().nullable(),
    invoiceSent: z.boolean(),
    lines: z.array(orderLineSchema),
    couponIds: z.array(z.string()),
    coupons: z.array(z.object({ code: z.string(), savedCents: z.int() })).describe('Those that apply'),
    couponEntries: z.array(couponEntrySchema).describe('Every code on the order, as entered'),
    discount: discountSchema.nullable().describe('Typed for the whole order. It takes the place of a cart coupon'),
    handOver: z.boolean(),
    address: z.string().nullable(),
    note: z.string().nullable(),
    confirmationNumber: z.string().nullable(),
    taxPercent: z.number(),
    taxName: z.string().nullable().describe('Of the named rate that it took'),
    taxShipping: z.boolean(),
    shippingRateCents: z.int(),
    minShippingCents: z.int(),
    overrides: z
      .object({
        taxPercent: z.number().optional(),
        taxRateId: z.string().optional(),
        shippingRateCents: z.int().optional(),
      })
      .describe('The rates that this order sets itself; the others follow her settings until it is frozen'),
    subtotalCents: z.int(),
    discountCents: z.int(),
    couponCents: z.int().describe('With orderDiscountCents'),
    orderDiscountCents: z.int(),
    creditCents: z.int(),
    taxCents: z.int(),
    shippingCents: z.int(),
    totalCents: z.int(),
    paidCents: z.int(),
    pendingCents: z.int(),
    returnedCents: z.int().describe('What returns took off the total, tax and any shipping included'),
    shippingReturned: z.boolean(),
    writtenOffCents: z.int(),
    balanceCents: z
      .int()
      .describe('The total less returns, a write-off and the money kept; pending payments hold their part of it'),
    refundedCents: z.int(),
    payments: z.array(paymentSchema),
    refunds: z.array(refundSchema),
    deliveries: z.array(deliverySchema).describe('To the customer, oldest first'),
    returns: z.array(returnRecordSchema).optional().describe('Oldest first'),
    arrivals: z.array(arrivalSchema).optional().describe('Wholesale only, oldest first'),
    alreadyBought: z
      .record(z.string(), z.int())
      .optional()
      .describe('Open-order units, by product, that had left the wholesale cart when a payment was voided'),
    createdAt: z.iso.datetime(),
    placedAt: z.iso.datetime().nullable().describe('When it went on account, or first had money on it'),
    paidAt: z.iso.datetime().nullable(),
    writtenOffAt: z.iso.datetime().nullable().describe('When it was ended without being paid in full'),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;

/** What an order hands on to one that is split off it. Every other field is in `blankOrder`, and starts afresh. */
const SHARED_ON_SPLIT = {
  contactId: null,
  contactName: null,
  partyId: null,
  linkId: null,
  handOver: false,
  address: null,
  note: null,
  overrides: {},
  taxPercent: 0,
  taxName: null,
  taxShipping: false,
  request: null,
  placedAt: null,
} satisfies Partial<Order>;

type Identity = Pick<Order, 'id' | 'number' | 'kind' | 'createdAt'>;

export function blankOrder({ id, number, kind, createdAt }: Identity, splitFrom?: Order): Order {
  const shared = Object.entries(splitFrom ?? {}).filter(([field]) => field in SHARED_ON_SPLIT);
  return {
    id,
    number,
    kind,
    createdAt,
    ...SHARED_ON_SPLIT,
    ...Object.fromEntries(shared),
    revision: 0,
    status: 'draft',
    priority: 1,
    frozen: false,
    splitWith: null,
    conversationId: null,
    invoiceId: null,
    invoiceSent: false,
    lines: [],
    couponIds: [],
    coupons: [],
    couponEntries: [],
    discount: null,
    confirmationNumber: null,
    shippingRateCents: 0,
    minShippingCents: 0,
    subtotalCents: 0,
    discountCents: 0,
    couponCents: 0,
    orderDiscountCents: 0,
    creditCents: 0,
    taxCents: 0,
    shippingCents: 0,
    totalCents: 0,
    paidCents: 0,
    pendingCents: 0,
    returnedCents: 0,
    shippingReturned: false,
    writtenOffCents: 0,
    balanceCents: 0,
    refundedCents: 0,
    payments: [],
    refunds: [],
    deliveries: [],
    paidAt: null,
    writtenOffAt: null,
  };
}
