import { execFileSync, spawnSync } from 'node:child_process';
import { orderSheet, orderSheetText } from '@direct-sales/domain';
import { expect, test, vi } from 'vitest';
import { drawPdf } from '../src/services/documents/pdf';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

vi.mock(import('../src/services/documents/pdf'), { spy: true });

const server = useServer();
const HAS_POPPLER = !spawnSync('pdftotext', ['-v']).error;

/** Fetches a PDF, and gives its page count and what was drawn on it, a row or a figure to a line. */
async function print(shop: Shop, route: 'getReceiptPdf' | 'getPackingListPdf' | 'getOrderSheetPdf', id: string) {
  const bytes = await shop.call(route, { params: { id } });
  const paper = vi.mocked(drawPdf).mock.lastCall![0];
  const lines = paper.blocks.flatMap((block) => {
    if (block.kind === 'text') return [`${block.heading}: ${block.text}`];
    if (block.kind === 'figures') return block.figures.map(({ label, value }) => `${label} ${value}`);
    return [block.heading ?? [], block.rows.map((row) => row.join('|'))].flat();
  });
  return { ...paper, lines, bytes, pages: bytes.toString('latin1').match(/\/Type \/Page\n/g)?.length };
}

test('a receipt explains every cent, with its payments and returns', async () => {
  const shop = await openShop(server);
  await shop.call('updateSettings', { body: { minShippingCents: 700, taxPercent: 8.25 } });
  await shop.call('createCoupon', { body: { code: 'TEN', scope: 'cart', type: 'percent', value: 10 } });
  const productId = await shop.product({ name: 'Crème Żółć Свеча', sku: '007', qty: 5 });
  const contactId = await shop.contact('Ελένη Nguyễn');
  const lines = [{ productId, qty: 2, discount: { type: 'amount' as const, value: 500 } }];
  const order = await shop.order(lines, { contactId, couponCodes: ['TEN'], address: '1 Elm St\nSpringfield' });
  await shop.pay(await shop.pay(order, { amountCents: 1000 }), { method: 'other', label: 'Venmo' });
  await shop.call('returnOrder', {
    params: { id: order.id },
    body: { lines: [{ lineId: order.lines[0]!.id, qty: 1 }] },
  });

  const receipt = await print(shop, 'getReceiptPdf', order.id);
  expect(receipt).toMatchObject({ title: 'Receipt #1', issuer: 'Test Shop', warning: null, pages: 1 });
  expect(receipt.lines).toEqual([
    'Customer: Ελένη Nguyễn\n1 Elm St\nSpringfield',
    'Crème Żółć Свеча\n007 · $5.00 off · 1 returned|2|$20.00|$40.00',
    'Subtotal $40.00',
    'Line discounts −$5.00',
    'Coupon TEN −$3.50',
    'Tax $2.60',
    'Shipping $7.00',
    'Total $41.10',
    'Returned −$17.05',
    expect.stringMatching(/^Cash, .* \$10\.00$/),
    expect.stringMatching(/^Venmo, .* \$31\.10$/),
    'Cash refund, to come −$10.00',
    'Venmo refund, to come −$7.05',
    'Balance due $0.00',
  ]);
});

test('an unpaid order is not called a receipt, and says how to pay', async () => {
  const shop = await openShop(server);
  await shop.call('updateSettings', { body: { paymentInstructions: 'Venmo @shop' } });
  const order = await shop.order([{ productId: await shop.product(), qty: 1 }]);
  const paper = await print(shop, 'getReceiptPdf', order.id);
  expect(paper.title).toBe('Order #1');
  expect(paper.lines.slice(-2)).toEqual(['Balance due $20.00', 'How to pay: Venmo @shop']);
});

test('a packing list opens bundles, sets dropship lines apart, and marks a practice account', async () => {
  const shop = await openShop(server, { practice: true });
  const soap = await shop.product({ name: 'Soap', sku: 'S', qty: 10 });
  const kit = await shop.product({
    name: 'Kit',
    sku: 'K',
    source: 'bundle',
    components: [{ productId: soap, qty: 3 }],
  });
  const order = await shop.sell([
    { productId: kit, qty: 2 },
    { productId: soap, qty: 1, fulfillment: 'dropship' },
  ]);
  await shop.call('deliverOrder', {
    params: { id: order.id },
    body: { lines: [{ lineId: order.lines[0]!.id, qty: 1 }] },
  });

  const list = await print(shop, 'getPackingListPdf', order.id);
  expect(list.warning).toContain('PRACTICE');
  expect(list.lines).toEqual(['☐|K|Kit|2|1|1', '|S|↳ Soap|6|3|3', 'Shipped separately', '☐|S|Soap|1|0|1']);
});

test('a long order flows over pages', async () => {
  const shop = await openShop(server, { practice: true });
  const productId = await shop.product({ name: 'A candle with a very long name '.repeat(3), qty: 100 });
  const order = await shop.sell(Array.from({ length: 60 }, () => ({ productId, qty: 1 })));
  expect((await print(shop, 'getReceiptPdf', order.id)).pages).toBe(5);
});

// Poppler reads the PDF as a viewer does, and a character that was printed as an empty box does not come back.
test.skipIf(!HAS_POPPLER && !process.env.CI)(
  'Chinese, Korean and Hindi names are printed, in a small file',
  async () => {
    const shop = await openShop(server);
    const names = ['王小明', '陳美玲', '김가은', '똠방각하', 'कमला देवी'];
    const productId = await shop.product({ name: 'Rose 玫瑰 장미 गुलाब '.repeat(8), qty: 70 });
    const order = await shop.sell(
      Array.from({ length: 20 }, () => ({ productId, qty: 1 })),
      { contactId: await shop.contact(names.join(' ')) },
    );
    const { bytes } = await print(shop, 'getReceiptPdf', order.id);
    const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes, encoding: 'utf8' });
    for (const name of names) expect(text).toContain(name);
    expect(text.match(/玫/g)).toHaveLength(8 * 20);
    expect(text.match(/Page .*/g)).toEqual(['Page 1, continued on the next', 'Page 2 of 2']);
    expect(bytes.length).toBeLessThan(80_000);
  },
);

test('S5: the order sheet has a row per corporate product and address', async () => {
  const shop = await openShop(server, { practice: true });
  const soap = await shop.product({ name: '=Soap', sku: '007', minQty: 2 });
  await shop.product({ name: 'Gift wrap', source: 'custom', minQty: 1 });
  await shop.call('addToWholesaleCart', { body: { productId: soap, qty: 3 } });
  const more = { contactId: await shop.contact('Ana'), address: '1 Elm St\nSpringfield' };
  await shop.sell([{ productId: soap, qty: 1, fulfillment: 'dropship' }], more);
  const order = await shop.checkOut();

  expect(orderSheetText(orderSheet(order))).toBe(
    'Wholesale order #2\n\nShip to me\n5 × 007 =Soap\n\nShip to Ana (order #1): 1 Elm St, Springfield\n1 × 007 =Soap',
  );
  expect((await shop.call('getOrderSheetCsv', { params: { id: order.id } })).toString().split('\r\n')).toEqual([
    '\uFEFFSKU,Product,Qty,Unit price,Amount,Ship to,Address,Customer order',
    "007,'=Soap,5,10.00,50.00,Me,,",
    `007,'=Soap,1,10.00,10.00,Ana,"1 Elm St\nSpringfield",1`,
    '',
  ]);
  const sheet = await print(shop, 'getOrderSheetPdf', order.id);
  expect(sheet.lines.at(-1)).toBe('6 units, before coupons, tax and shipping $60.00');
  expect(await shop.refused('getReceiptPdf', { params: { id: order.id } })).toMatchObject({ status: 409 });
  expect(await (await openShop(server)).refused('getOrderSheetCsv', { params: { id: order.id } })).toMatchObject({
    status: 404,
  });
});
