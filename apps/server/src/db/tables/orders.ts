import type { SavedCard } from '@direct-sales/contract';
import type {
  Coupon,
  Order,
  OrderKind,
  OrderLine,
  OrderStatus,
  Payment,
  Refund,
  SaleFigures,
} from '@direct-sales/domain';
import type { ContactRow } from './contacts';

export interface CouponRow extends Pick<Coupon, 'id' | 'code' | 'owner' | 'uses'> {
  accountId: string;
  terms: string;
}

/** `document` is the order as the API gives it, less its contact's name. The other columns repeat what queries need. */
export interface OrderRow extends Pick<Order, 'id' | 'number' | 'kind' | 'status' | 'contactId' | 'partyId'> {
  accountId: string;
  /** What the visitor who asked for it calls herself. */
  visitorName: string | null;
  queuePriority: number | null;
  balanceCents: number;
  createdAt: number;
  search: string;
  document: string;
}

/** What queries need of a line. */
export interface OrderLineRow extends Pick<
  OrderLine,
  'id' | 'productId' | 'qty' | 'returnedQty' | 'netCents' | 'costCents'
> {
  accountId: string;
  orderId: string;
}

/** The money ledger: a row per payment and per refund. A refund's amount is negative. */
export interface PaymentRow extends Pick<Payment, 'id' | 'orderId' | 'method' | 'label' | 'amountCents'> {
  accountId: string;
  orderKind: OrderKind;
  partyId: string | null;
  kind: 'payment' | 'refund';
  status: Payment['status'] | Refund['status'];
  at: number;
}

/** The rate that an entry in the sales ledger was taxed at. */
export interface SaleTax {
  taxName: string | null;
  /** Of a percent. */
  taxThousandths: number;
  taxShipping: number;
  /** The company charged the customer, and so collected the tax. */
  taxByCompany: number;
}

export interface OrderTables {
  contacts: ContactRow;
  coupons: CouponRow;
  orders: OrderRow;
  orderLines: OrderLineRow;
  /** The products inside an order's bundles. */
  orderParts: { accountId: string; orderId: string; productId: string };
  orderEvents: { accountId: string; orderId: string; revision: number; status: OrderStatus; text: string; at: number };
  payments: PaymentRow;
  /** The sales ledger: what each payment in full, return and cancellation added or took away. */
  sales: SaleFigures & SaleTax & { accountId: string; at: number; id: string; orderId: string; partyId: string | null };
  savedCards: SavedCard & { accountId: string };
}
