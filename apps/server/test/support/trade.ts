import { expect } from 'vitest';
import type { App } from '../../src/app';
import { Phones, STOCK } from './phones';
import { openShop } from './shop';

interface Sale {
  orderId: string;
  /** Whether the card payment was cut off between its record and the gateway's answer. */
  interrupted: boolean;
}

/** Each sale is an order, paid with host credit, cash and a card. */
export class Trade extends Phones<Sale> {
  static async start(server: { url: string }, phones = 4): Promise<Trade> {
    const shop = await openShop(server, { practice: true });
    return new Trade(shop, await shop.product({ qty: STOCK, minQty: STOCK - 10 }), await shop.contact()).begin(phones);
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

  protected async sell(): Promise<Sale> {
    const { productId, contactId } = this;
    await this.write('addHostCredit', { body: { contactId, amountCents: 700, reason: 'Thanks' } });
    const order = { contactId, creditCents: 500, lines: [{ productId, qty: 2 }] };
    const params = { id: (await this.write('createOrder', { body: order })).id };
    await this.write('payOrder', { params, body: { method: 'cash', amountCents: 1500 } });
    const byCard = { method: 'card', amountCents: 2000, cardToken: 'test_succeeded' } as const;
    const { payment } = await this.write('payOrder', { params, body: byCard });
    return { orderId: params.id, interrupted: payment.status === 'pending' };
  }
}
