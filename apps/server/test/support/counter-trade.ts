import { expect } from 'vitest';
import type { App } from '../../src/app';
import { Phones, STOCK } from './phones';
import { openShop } from './shop';

interface Sale {
  orderId: string;
  cancelled: boolean;
}

/**
 * Each sale is one `POST /sales` on a second card for a regular customer. Its delivery is undone, and the card gets
 * credit and is merged into her first. Every other sale is then cancelled.
 */
export class CounterTrade extends Phones<Sale> {
  private customers = 0;

  static async start(server: { url: string }, phones = 4): Promise<CounterTrade> {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: STOCK, minQty: STOCK - 10 });
    return new CounterTrade(shop, productId, await shop.contact('Regular')).begin(phones);
  }

  /** Every sale, undo and merge is there exactly once. */
  async expectNothingLost({ database: { reader } }: App): Promise<void> {
    const rowsOf = (table: 'orders' | 'payments' | 'contacts') =>
      reader.selectFrom(table).where('accountId', '=', this.shop.user.id).selectAll();
    const { contactId, sales } = this;

    const orders = await rowsOf('orders').where('kind', '=', 'customer').execute();
    expect(orders.map((order) => `${order.id} ${order.status} ${order.contactId}`).sort()).toEqual(
      sales.map(({ orderId, cancelled }) => `${orderId} ${cancelled ? 'cancelled' : 'paid'} ${contactId}`).sort(),
    );
    expect(await rowsOf('payments').where('status', '=', 'succeeded').execute()).toHaveLength(2 * sales.length);
    expect(await rowsOf('contacts').execute()).toHaveLength(1 + sales.length);
    const { items } = await this.shop.call('listContacts');
    expect(items).toMatchObject([{ id: contactId, creditBalanceCents: 100 * sales.length }]);
    const kept = sales.filter(({ cancelled }) => !cancelled).length;
    expect((await this.shop.item(this.productId)).qty).toBe(STOCK - 2 * kept);
  }

  protected async sell(): Promise<Sale> {
    const number = ++this.customers;
    const { id: contactId } = await this.write('createContact', { body: { name: 'Regular' } });
    const { order } = await this.write('recordSale', {
      body: {
        contactId,
        lines: [{ productId: this.productId, qty: 2 }],
        payments: [
          { method: 'cash', amountCents: 1500 },
          { method: 'other', amountCents: 2500, label: 'Venmo' },
        ],
        handOver: true,
      },
    });
    const params = { id: order.id };
    await this.write('undoOrderStep', { params });
    await this.write('addHostCredit', { body: { contactId, amountCents: 100, reason: 'Welcome' } });
    await this.write('mergeContacts', { params: { id: this.contactId }, body: { contactId } });
    const cancelled = number % 2 === 0;
    if (cancelled) await this.write('cancelOrder', { params });
    return { orderId: order.id, cancelled };
  }
}
