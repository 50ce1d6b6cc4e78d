import { randomUUID } from 'node:crypto';
import type { LineInput, OrderInput, PaymentInput, ProductInput, User } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { Client } from './client';

export const PASSWORD = 'correct horse';

/** A signed-in consultant, with the steps that most tests start from. */
export class Shop extends Client {
  user!: User;

  async signIn(password = PASSWORD, email = this.user.email) {
    Object.assign(this, await this.call('signIn', { body: { email, password } }));
  }

  /** A product, at $20 with a cost of $10 unless told, and its id. */
  async product({ qty, minQty, ...product }: Partial<ProductInput> & { qty?: number; minQty?: number } = {}) {
    const sku = randomUUID().slice(0, 8);
    const body = {
      source: 'corporate' as const,
      sku,
      name: `Item ${sku}`,
      priceCents: 2000,
      wholesaleCents: 1000,
      ...product,
    };
    const { id } = await this.call('createProduct', { body });
    if (qty) await this.count(id, qty);
    if (minQty) await this.call('setMinimum', { params: { productId: id }, body: { minQty } });
    return id;
  }

  async contact(name = 'Test Customer', more = {}) {
    return (await this.call('createContact', { body: { name, ...more } })).id;
  }

  count(productId: string, counted: number, countedAt?: string) {
    return this.call('addStockMove', { body: { productId, kind: 'count', counted, countedAt } });
  }

  item(productId: string) {
    return this.call('getInventoryItem', { params: { productId } });
  }

  order(lines: LineInput[], more: Partial<OrderInput> = {}) {
    return this.call('createOrder', { body: { lines, ...more } });
  }

  reload({ id }: { id: string }) {
    return this.call('getOrder', { params: { id } });
  }

  /** Pays the balance in cash, unless told otherwise. */
  async pay(order: Order, payment: Partial<PaymentInput> = {}) {
    const body = {
      method: payment.cardToken ? ('card' as const) : ('cash' as const),
      amountCents: order.balanceCents,
      ...payment,
    };
    return (await this.call('payOrder', { params: { id: order.id }, body })).order;
  }

  /** Puts an order on account, and hands its goods over if told to. */
  place({ id }: Order, deliver = false) {
    return this.call('placeOrder', { params: { id }, body: { deliver } });
  }

  /** An order paid in full: in cash, or by test card where it has a dropship line. */
  async sell(lines: LineInput[], more: Partial<OrderInput> = {}) {
    const byCard = lines.some((line) => line.fulfillment === 'dropship');
    return this.pay(await this.order(lines, more), byCard ? { cardToken: 'test_succeeded' } : {});
  }

  /** A product's lines in the wholesale cart, as units by tag. */
  async cart(productId: string) {
    const units: Record<string, number> = {};
    for (const { tag, qty, fulfillment } of (await this.call('getWholesaleCart')).lines.filter(
      (line) => line.productId === productId,
    )) {
      const key = fulfillment === 'dropship' ? 'dropship' : tag!;
      units[key] = (units[key] ?? 0) + qty;
    }
    return units;
  }

  checkOut() {
    return this.call('checkOutWholesaleCart', { body: {} });
  }

  receive({ id }: Order, productId: string, qty: number, damagedQty?: number) {
    return this.call('receiveOrder', { params: { id }, body: { lines: [{ productId, qty, damagedQty }] } });
  }

  /** Approves or rejects the oldest pending test payment on the sandbox's page. */
  async decidePending(order: Order, decision: 'approve' | 'reject') {
    const { testPaymentsUrl } = await this.call('getMerchant');
    const paymentId = order.payments.find(({ status }) => status === 'pending')!.id;
    await this.postForm(testPaymentsUrl!, { paymentId, decision });
    return this.reload(order);
  }

  postForm(url: string, fields: Record<string, string>) {
    const { pathname, search } = new URL(url);
    return fetch(this.server.url + pathname + search, { method: 'POST', body: new URLSearchParams(fields) });
  }
}

/** A new account. A practice one has its merchant application approved, so that test cards work. */
export async function openShop(server: { url: string }, { practice = false, timeZone = 'UTC' } = {}) {
  const shop = new Shop(server);
  const body = {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    displayName: 'Test Shop',
    practice,
    timeZone,
  };
  Object.assign(shop, await shop.call('signUp', { body }));
  if (practice) await shop.postForm((await shop.call('applyForMerchant')).url, { decision: 'approve' });
  return shop;
}
