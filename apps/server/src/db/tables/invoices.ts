import type { Fulfillment, InvoiceStatus } from '@direct-sales/domain';

/** Its customer, lines and amounts are those of its order. */
export interface InvoiceRow {
  accountId: string;
  id: string;
  orderId: string;
  status: InvoiceStatus;
  fulfillment: Fulfillment;
  dueDate: string;
  sentAt: number | null;
  /** The server's address when it was sent. Without PUBLIC_URL, the job knows no other for its reminders. */
  sentOrigin: string | null;
  lastReminderAt: number | null;
  /** Set while it is sent or overdue. */
  nextReminderOn: string | null;
}

export interface LinkRow {
  accountId: string;
  id: string;
  slug: string;
  title: string | null;
  active: number;
  fixed: number;
  /** The lines, coupons and party as she entered them. They are priced at each visit. */
  cart: string;
  clicks: number;
  uniqueClicks: number;
  salesCount: number;
  revenueCents: number;
  createdAt: number;
}

export interface OrderPageRow {
  accountId: string;
  orderId: string;
  secret: string;
  /** The address that was typed on this page: the only one that it ever shows. */
  address: string | null;
  /** When the customer finished ordering, and the consultant was told. */
  placedAt: number | null;
  /** Stands for the browser that made the order, at the link or product where it did. */
  shopper: string | null;
  /** The latest payment that the customer made on this page. */
  paymentId: string | null;
  /** What the customer said she had paid and the consultant did not find, until either has news of a payment. */
  notReceivedCents: number | null;
}

export interface InvoiceTables {
  invoices: InvoiceRow;
  links: LinkRow;
  /** Each visitor's last unique click. */
  linkVisits: { accountId: string; linkId: string; visitor: string; at: number };
  orderPages: OrderPageRow;
}
