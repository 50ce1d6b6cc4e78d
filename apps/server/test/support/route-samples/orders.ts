import { byId, coupon, draft, lines, paid, party, stocked, type Samples } from './records';

export const orderSamples: Samples = {
  listOrders: async (shop) => ({ query: { contactId: (await paid(shop)).contactId! } }),
  createOrder: async (shop) => ({
    body: {
      contactId: await shop.contact(),
      partyId: (await party(shop)).id,
      lines: [{ productId: await stocked(shop), qty: 2, discount: { type: 'percent', value: 5 } }],
      couponCodes: [(await coupon(shop)).code],
      taxPercent: 8,
      shippingRateCents: 100,
    },
  }),
  recordSale: async (shop) => ({
    body: {
      contactId: await shop.contact(),
      partyId: (await party(shop)).id,
      lines: [{ productId: await stocked(shop), qty: 2, unitCents: 1800 }],
      discount: { type: 'percent', value: 5 },
      payments: [{ method: 'other', amountCents: 2000, label: 'Venmo' }],
      handOver: true,
    },
  }),
  getOrder: async (shop) => byId(await paid(shop)),
  getOrderProgress: async (shop) => byId(await paid(shop)),
  updateOrder: async (shop) => ({
    ...byId(await draft(shop)),
    body: { lines: await lines(shop), contactId: await shop.contact(), partyId: (await party(shop)).id, note: 'Gift' },
  }),
  setOrderStatus: async (shop) => ({ ...byId(await paid(shop)), body: { status: 'completed' } }),
  cancelOrder: async (shop) => byId(await paid(shop)),
  placeOrder: async (shop) => ({ ...byId(await draft(shop)), body: { deliver: true } }),
  writeOffOrder: async (shop) => byId(await shop.place(await draft(shop), true)),
  reopenOrder: async (shop) => byId(await shop.call('writeOffOrder', byId(await shop.place(await draft(shop), true)))),
  voidSale: async (shop) => byId(await shop.pay(await draft(shop), { deliver: true })),
  undoOrderStep: async (shop) => byId(await shop.pay(await draft(shop), { deliver: true })),
  async deliverOrder(shop) {
    const order = await paid(shop);
    return { ...byId(order), body: { lines: [{ lineId: order.lines[0]!.id, qty: 1 }] } };
  },
  async undoReturn(shop) {
    const order = await paid(shop);
    const lines = [{ lineId: order.lines[0]!.id, qty: 1, restock: true }];
    await shop.call('returnOrder', { ...byId(order), body: { lines, refundMethod: 'cash' } });
    return byId(order);
  },
  async returnOrder(shop) {
    const order = await paid(shop);
    return { ...byId(order), body: { lines: [{ lineId: order.lines[0]!.id, qty: 1, restock: true }] } };
  },
  coverShortages: async (shop) => byId(await shop.order([{ productId: await stocked(shop), qty: 60 }])),
  splitOffDropship: async (shop) =>
    byId(
      await shop.order([...(await lines(shop)), { productId: await stocked(shop), qty: 1, fulfillment: 'dropship' }]),
    ),
  makeDropshipOpenOrder: async (shop) =>
    byId(await shop.order([{ productId: await stocked(shop), qty: 1, fulfillment: 'dropship' }])),
  getReceiptPdf: async (shop) => byId(await paid(shop)),
  getPackingListPdf: async (shop) => byId(await paid(shop)),
};
