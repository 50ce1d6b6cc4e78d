import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { RouteName } from '@direct-sales/contract';
import { expect } from 'vitest';
import type { App } from '../../src/app';
import type { Request } from './client';
import { openShop, type Shop } from './shop';

const STOCK = 500_000;
const MOST_TRIES = 3000;

interface Sale {
  orderId: string;
  /** Whether the card payment was cut off between its record and the gateway's answer. */
  interrupted: boolean;
}

/**
 * Phones that sell without a break, each sale with host credit, cash and a card. As the app does, a phone repeats a
 * write that got no answer, under the same idempotency key.
 */
export class Trade {
  readonly sales: Sale[] = [];
  acknowledged = 0;
  repeated = 0;
  private open = true;
  private phones: Promise<unknown> = Promise.resolve();

  private constructor(
    readonly shop: Shop,
    private readonly productId: string,
    private readonly contactId: string,
  ) {}

  static async start(server: { url: string }, phones = 4): Promise<Trade> {
    const shop = await openShop(server, { practice: true });
    const trade = new Trade(shop, await shop.product({ qty: STOCK, minQty: STOCK - 10 }), await shop.contact());
    trade.phones = Promise.all(Array.from({ length: phones }, () => trade.keepSelling()));
    // `stop` reports a failure.
    trade.phones.catch(() => (trade.open = false));
    return trade;
  }

  /** Waits until this many more sales have been made. */
  async sellMore(count: number): Promise<void> {
    const goal = this.sales.length + count;
    while (this.sales.length < goal) await Promise.race([pause(10), this.phones]);
  }

  async stop(): Promise<void> {
    this.open = false;
    await this.phones;
  }

  /** Every acknowledged write is there exactly once, and the gateway took exactly what the orders say. */
  async expectNothingLost({ database: { reader } }: App): Promise<{ settled: number; failed: number }> {
    const rowsOf = (table: 'orders' | 'payments' | 'sandboxTransfers' | 'creditEntries') =>
      reader.selectFrom(table).where('accountId', '=', this.shop.user.id).selectAll();
    const ids = (rows: { id: string }[]) => rows.map(({ id }) => id).sort();

    const orders = await rowsOf('orders').where('kind', '=', 'customer').execute();
    expect(ids(orders)).toEqual(this.sales.map(({ orderId }) => orderId).sort());
    const payments = await rowsOf('payments').execute();
    expect(payments).toHaveLength(2 * orders.length);
    expect(payments.filter(({ status }) => status === 'pending')).toEqual([]);

    const charges = payments.filter(({ method, status }) => method === 'card' && status === 'succeeded');
    expect(ids(await rowsOf('sandboxTransfers').execute())).toEqual(ids(charges));
    const paid = new Set(ids(orders.filter(({ status }) => status === 'paid')));
    expect([...paid]).toEqual(charges.map(({ orderId }) => orderId).sort());
    const unpaid = this.sales.filter(({ orderId }) => !paid.has(orderId));
    expect(unpaid.filter(({ interrupted }) => !interrupted)).toEqual([]);

    expect((await this.shop.item(this.productId)).qty).toBe(STOCK - 2 * paid.size);
    const host = await this.shop.call('getContact', { params: { id: this.contactId } });
    expect(host.creditBalanceCents).toBe(200 * orders.length);
    const interrupted = this.sales.filter((sale) => sale.interrupted).length;
    return { settled: interrupted - unpaid.length, failed: unpaid.length };
  }

  private async keepSelling(): Promise<void> {
    const { productId, contactId } = this;
    while (this.open) {
      await this.write('addHostCredit', { body: { contactId, amountCents: 700, reason: 'Thanks' } });
      const order = { contactId, creditCents: 500, lines: [{ productId, qty: 2 }] };
      const params = { id: (await this.write('createOrder', { body: order })).id };
      await this.write('payOrder', { params, body: { method: 'cash', amountCents: 1500 } });
      const byCard = { method: 'card', amountCents: 2000, cardToken: 'test_succeeded' } as const;
      const { payment } = await this.write('payOrder', { params, body: byCard });
      this.sales.push({ orderId: params.id, interrupted: payment.status === 'pending' });
    }
  }

  private async write<Name extends RouteName>(name: Name, request: Request<Name>) {
    const keyed = { ...request, key: randomUUID() };
    for (let tries = 1; ; tries++) {
      try {
        const answer = await this.shop.call(name, keyed);
        this.acknowledged++;
        if (tries > 1) this.repeated++;
        return answer;
      } catch (error) {
        // fetch throws a TypeError for a broken connection.
        const unanswered = error instanceof TypeError || /answered 503/.test(String(error));
        if (!unanswered || tries === MOST_TRIES) throw error;
        await pause(20);
      }
    }
  }
}
