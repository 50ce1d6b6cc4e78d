import type { LineInput, OrderInput, PaymentInput } from '@direct-sales/contract';
import { dayStart, type Fulfillment, type Order } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { found } from '../../errors';
import { newSecret } from '../../ids';
import { DAY, MINUTE } from '../../time';
import { updateSettings } from '../accounts/accounts';
import { createProduct } from '../catalog/products';
import { createContact } from '../contacts/contacts';
import { createCoupon } from '../coupons/coupons';
import { createOrder } from '../orders/building';
import { payOrder } from '../payments/paying';
import { count } from '../stock/counts';
import { setMinimums } from '../stock/inventory';
import {
  SAMPLE_BUNDLE,
  SAMPLE_CUSTOMERS,
  SAMPLE_PRODUCTS,
  type SampleCustomer,
  type SampleSku,
} from './sample-catalog';

export type Basket = Partial<Record<SampleSku, number>>;
type Tender = Omit<PaymentInput, 'amountCents'> & { amountCents?: number };

export const CASH: Tender = { method: 'cash' };
export const CARD: Tender = { method: 'card', cardToken: 'test_succeeded' };
export const VENMO: Tender = { method: 'other', label: 'Venmo' };

/** Writes a sample account's history through the real services, with the clock set back. */
export class SampleShop {
  private readonly ids = new Map<string, string>();
  private clock = 0;

  constructor(private readonly present: Books) {}

  /** Sets the clock back some days, and a little more within that day. Each step after that comes minutes later. */
  daysAgo(days: number): void {
    const { now, today, account } = this.present;
    this.clock = Math.max(now - 90 * MINUTE, dayStart(today, account.settings.timeZone)) - days * DAY;
  }

  get books(): Books {
    this.clock += 3 * MINUTE;
    return this.present.backdated(Math.min(this.clock, this.present.now));
  }

  idOf(name: SampleSku | SampleCustomer): string {
    return found(this.ids.get(name), 'sample');
  }

  lines(basket: Basket, fulfillment?: Fulfillment): LineInput[] {
    return Object.entries(basket).map(([sku, qty]) => ({ productId: this.idOf(sku as SampleSku), qty, fulfillment }));
  }

  order(customer: SampleCustomer | null, basket: Basket, more: Partial<OrderInput> = {}): Promise<Order> {
    const input = { contactId: customer && this.idOf(customer), lines: this.lines(basket), handOver: true, ...more };
    return this.books.transact((tx) => createOrder(tx, input));
  }

  /** Pays the balance, or the tender's own amount, and hands over what is in a hand-over order. */
  async pay(order: Order, tender: Tender): Promise<Order> {
    const payment = { amountCents: order.balanceCents, deliver: order.handOver, ...tender };
    return (await payOrder(this.books, order.id, payment)).order;
  }

  async sell(
    customer: SampleCustomer | null,
    basket: Basket,
    tender: Tender,
    more?: Partial<OrderInput>,
  ): Promise<Order> {
    return this.pay(await this.order(customer, basket, more), tender);
  }

  /** Her settings, shelf, contacts and coupons. */
  open(): Promise<void> {
    return this.books.transact(async (tx) => {
      await tx.updateAccount({ merchantStatus: 'active', merchantAccountId: newSecret() });
      await updateSettings(tx, {
        taxPercent: 7.25,
        minShippingCents: 700,
        paymentInstructions: 'Cash, check or Venmo.',
        waysToPay: [{ name: 'Zelle', address: 'payments@example.com' }],
      });

      for (const [sku, [name, priceCents, wholesaleCents, counted, minQty]] of Object.entries(SAMPLE_PRODUCTS)) {
        const source = sku.startsWith('OWN') ? 'custom' : 'corporate';
        const { id } = await createProduct(tx, { source, sku, name, priceCents, wholesaleCents });
        await count(tx, { productId: id, kind: 'count', counted });
        await setMinimums(tx, [id], minQty);
        this.ids.set(sku, id);
      }
      const { parts, ...bundle } = SAMPLE_BUNDLE;
      const components = parts.map((sku) => ({ productId: this.idOf(sku), qty: 1 }));
      this.ids.set(bundle.sku, (await createProduct(tx, { ...bundle, source: 'bundle', components })).id);

      for (const [index, name] of SAMPLE_CUSTOMERS.entries()) {
        const email = `${name.toLowerCase().replace(' ', '.')}@example.com`;
        const details = { email, phone: `(202) 555-01${10 + index}`, address: `${12 + 7 * index} Sample Street` };
        this.ids.set(name, (await createContact(tx, { name, ...details })).id);
      }

      await createCoupon(tx, { code: 'WELCOME10', scope: 'cart', type: 'percent', value: 10 });
      await createCoupon(tx, {
        code: 'MELTS',
        scope: 'bogo',
        productIds: [this.idOf('WAX-201'), this.idOf('WAX-202')],
      });
      await createCoupon(tx, { code: 'RESTOCK5', owner: 'corporate', scope: 'cart', type: 'percent', value: 5 });
    });
  }
}
