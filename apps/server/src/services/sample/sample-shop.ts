import type { LineInput, OrderInput, PaymentInput } from '@direct-sales/contract';
import { dayStart, momentAt, shiftDay, type Fulfillment, type Order } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { found } from '../../errors';
import { MINUTE } from '../../time';
import { createOrder } from '../orders/building';
import { payOrder } from '../payments/paying';
import type { SampleCustomer, SampleSku } from './sample-catalog';

export type Basket = Partial<Record<SampleSku, number>>;
type Tender = Omit<PaymentInput, 'amountCents'> & { amountCents?: number };

export const CASH: Tender = { method: 'cash' };
export const CARD: Tender = { method: 'card', cardToken: 'test_succeeded' };
export const VENMO: Tender = { method: 'other', label: 'Venmo' };

/** Writes a sample account's history through the real services, with the clock set back. */
export class SampleShop {
  readonly ids = new Map<string, string>();
  private clock = 0;

  constructor(private readonly present: Books) {}

  /** When her clock shows `HH:mm`, some days from today. */
  timeOn(days: number, time: string): number {
    const { today, account } = this.present;
    return momentAt(shiftDay(today, days), time, account.settings.timeZone);
  }

  /** Sets the clock back to a past day. Each step after that comes minutes later. */
  daysAgo(days: number, time = '14:00'): void {
    this.clock = this.timeOn(-days, time);
  }

  earlierToday(): void {
    const { now, today, account } = this.present;
    this.clock = Math.max(now - 90 * MINUTE, dayStart(today, account.settings.timeZone));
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
}
