import { randomUUID } from 'node:crypto';
import type { RouteName } from '@direct-sales/contract';
import { shiftDay } from '@direct-sales/domain';
import sharp from 'sharp';
import { partyBody } from './parties';
import { PASSWORD, type Shop } from './shop';
import type { Request } from './client';

/*
 * A request that succeeds, for every route, built on records that are made for it in the given practice account. The
 * tests that walk the route table and the benchmark share them. A route that takes no input needs no entry; those
 * tests fail for any other route that has none.
 */

const unique = () => randomUUID().slice(0, 13);
const inDays = (days: number) => shiftDay(new Date().toISOString().slice(0, 10), days);
const byId = ({ id }: { id: string }) => ({ params: { id } });

const stocked = (shop: Shop) => shop.product({ qty: 50 });
const lines = async (shop: Shop) => [{ productId: await stocked(shop), qty: 2 }];
const draft = async (shop: Shop) => shop.order(await lines(shop), { contactId: await shop.contact() });
const paid = async (shop: Shop) => shop.pay(await draft(shop));
const coupon = (shop: Shop) => shop.call('createCoupon', { body: { code: unique(), scope: 'bogo' } });
const party = async (shop: Shop) => shop.call('createParty', { body: partyBody([await shop.contact()]) });
const link = async (shop: Shop) => shop.call('createLink', { body: { cartLines: await lines(shop) } });
const picture = () =>
  sharp({ create: { width: 1200, height: 900, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

async function placed(shop: Shop) {
  const productId = await stocked(shop);
  await shop.call('addToWholesaleCart', { body: { productId, qty: 2 } });
  return { ...(await shop.checkOut()), productId };
}

async function invoiceBody(shop: Shop) {
  return {
    contactId: await shop.contact('Billed', { email: 'billed@example.com' }),
    lines: await lines(shop),
    dueDate: inDays(9),
  };
}
const invoice = async (shop: Shop) => shop.call('createInvoice', { body: await invoiceBody(shop) });

async function partyWithGuest(shop: Shop) {
  const [{ id }, contactId] = [await party(shop), await shop.contact('Guest', { email: `${unique()}@example.com` })];
  await shop.call('addGuest', { params: { id }, body: { contactId } });
  await shop.sell(await lines(shop), { partyId: id, contactId });
  return { id, contactId };
}

/** Starts a chat from the sales page, and gives the conversation and the address of the visitor's page. */
export async function visitorChat(shop: Shop) {
  const started = await shop.postForm((await shop.call('getSalesPage')).url, {
    key: randomUUID(),
    name: 'Visitor',
    text: 'Hello',
  });
  return { id: (await shop.call('listConversations', { query: { limit: 1 } })).items[0]!.id, url: started.url };
}

const MP4 = Buffer.concat([Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1'), Buffer.alloc(1 << 18)]);

const sheet = (text: string) => ({ query: { filename: 'sheet.csv' }, body: Buffer.from(text) });
const productSheet = () => sheet(`SKU,Name,Price,On hand\n${unique()},Imported,12.50,3`);
const preview = (shop: Shop) => shop.call('previewProducts', productSheet());

type Samples = { [Name in RouteName]?: (shop: Shop) => Promise<Request<Name>> };

const SAMPLES: Samples = {
  signUp: async () => ({
    body: { email: `${unique()}@example.com`, password: PASSWORD, displayName: 'New', timeZone: 'UTC' },
  }),
  signIn: async ({ user }) => ({ body: { email: user.email, password: PASSWORD } }),
  openSampleAccount: async () => ({ body: { timeZone: 'UTC' } }),
  changePassword: async () => ({ body: { password: PASSWORD, newPassword: PASSWORD } }),
  deleteAccount: async () => ({ body: { password: PASSWORD } }),
  requestPasswordReset: async ({ user }) => ({ body: { email: user.email } }),
  updateSettings: async () => ({
    body: { paymentInstructions: 'Cash', chatBlocks: [{ day: 1, start: '09:00', end: '17:00' }] },
  }),

  listProducts: async () => ({ query: { q: 'e', limit: 50 } }),
  getProduct: async (shop) => byId({ id: await stocked(shop) }),
  createProduct: async (shop) => ({
    body: { source: 'bundle', sku: unique(), name: 'Set', priceCents: 900, components: await lines(shop) },
  }),
  updateProduct: async (shop) => ({
    ...byId({ id: await stocked(shop) }),
    body: { name: 'Renamed', priceCents: 1234, barcode: '1' },
  }),
  deleteProduct: async (shop) => byId({ id: await stocked(shop) }),
  setProductPicture: async (shop) => ({ ...byId({ id: await stocked(shop) }), body: await picture() }),
  removeProductPicture: async (shop) => byId({ id: await stocked(shop) }),

  getInventoryItem: async (shop) => ({ params: { productId: await stocked(shop) } }),
  getItemInsight: async (shop) => ({ params: { productId: (await paid(shop)).lines[0]!.productId } }),
  getShelfValue: async () => ({ query: { date: inDays(-30) } }),
  setMinimum: async (shop) => ({ params: { productId: await stocked(shop) }, body: { minQty: 4 } }),
  setMinimums: async (shop) => ({ body: { productIds: [await stocked(shop)], minQty: 4 } }),
  listStockMoves: async (shop) => ({ query: { productId: await stocked(shop) } }),
  addStockMove: async (shop) => ({
    body: {
      productId: await stocked(shop),
      kind: 'count',
      counted: 7,
      countedAt: new Date(Date.now() + 1000).toISOString(),
    },
  }),

  getContact: async (shop) => byId({ id: await shop.contact() }),
  createContact: async () => ({
    body: { name: 'New', email: 'new@example.com', phone: '202 555 0100', address: '1 Test St' },
  }),
  updateContact: async (shop) => ({ ...byId({ id: (await paid(shop)).contactId! }), body: { name: 'Renamed' } }),

  getCoupon: async (shop) => byId(await coupon(shop)),
  createCoupon: async (shop) => ({
    body: {
      code: unique(),
      scope: 'product',
      type: 'percent',
      value: 5,
      productIds: [await stocked(shop)],
      endsAt: inDays(9),
    },
  }),
  updateCoupon: async (shop) => ({ ...byId(await coupon(shop)), body: { productIds: [await stocked(shop)] } }),
  deleteCoupon: async (shop) => byId(await coupon(shop)),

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
  getOrder: async (shop) => byId(await paid(shop)),
  getOrderProgress: async (shop) => byId(await paid(shop)),
  updateOrder: async (shop) => ({
    ...byId(await draft(shop)),
    body: { lines: await lines(shop), contactId: await shop.contact(), partyId: (await party(shop)).id, note: 'Gift' },
  }),
  setOrderStatus: async (shop) => ({ ...byId(await paid(shop)), body: { status: 'completed' } }),
  cancelOrder: async (shop) => byId(await paid(shop)),
  async deliverOrder(shop) {
    const order = await paid(shop);
    return { ...byId(order), body: { lines: [{ lineId: order.lines[0]!.id, qty: 1 }] } };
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
  getReceiptPdf: async (shop) => byId(await paid(shop)),
  getPackingListPdf: async (shop) => byId(await paid(shop)),

  async payOrder(shop) {
    const order = await draft(shop);
    const card = await shop.call('saveCard', { body: { contactId: order.contactId!, cardToken: 'test_succeeded' } });
    return {
      ...byId(order),
      body: { method: 'card', savedCardId: card.id, amountCents: order.totalCents, label: 'Card' },
    };
  },
  async voidPayment(shop) {
    const { id, payments } = await paid(shop);
    return { params: { id, paymentId: payments[0]!.id } };
  },
  async markRefunded(shop) {
    const { id, refunds } = await shop.call('cancelOrder', byId(await paid(shop)));
    return { params: { id, refundId: refunds[0]!.id } };
  },
  saveCard: async (shop) => ({ body: { contactId: await shop.contact(), cardToken: 'test_succeeded' } }),
  async listCards(shop) {
    const { contactId } = await shop.call('saveCard', {
      body: { contactId: await shop.contact(), cardToken: 'test_succeeded' },
    });
    return { query: { contactId } };
  },
  removeCard: async (shop) => byId(await shop.call('saveCard', { body: { brand: 'Visa', last4: '1111' } })),

  addToWholesaleCart: async (shop) => ({ body: { productId: await stocked(shop), qty: 2 } }),
  changeWholesaleCartRow: async (shop) => ({ params: { productId: await stocked(shop) }, body: { manualQty: 0 } }),
  async checkOutWholesaleCart(shop) {
    const { totalCents } = await shop.call('addToWholesaleCart', { body: { productId: await stocked(shop), qty: 2 } });
    return { body: { expectedTotalCents: totalCents } };
  },
  async receiveOrder(shop) {
    const order = await placed(shop);
    return { ...byId(order), body: { lines: [{ productId: order.productId, qty: 1, damagedQty: 1 }] } };
  },
  getOrderSheetCsv: async (shop) => byId(await placed(shop)),
  getOrderSheetPdf: async (shop) => byId(await placed(shop)),
  getTakings: async () => ({ query: { from: inDays(-30), to: inDays(0) } }),

  createParty: async (shop) => ({ body: partyBody([await shop.contact()]) }),
  getParty: async (shop) => byId(await partyWithGuest(shop)),
  updateParty: async (shop) => ({
    ...byId(await party(shop)),
    body: { hostIds: [await shop.contact()], title: 'Moved' },
  }),
  deleteParty: async (shop) => byId(await party(shop)),
  startParty: async (shop) => byId(await party(shop)),
  completeParty: async (shop) => byId(await partyWithGuest(shop)),
  getGuestList: async (shop) => byId(await partyWithGuest(shop)),
  addGuest: async (shop) => ({ ...byId(await party(shop)), body: { contactId: await shop.contact() } }),
  removeGuest: async (shop) => ({ params: await partyWithGuest(shop) }),
  async remindGuests(shop) {
    const { id, contactId } = await partyWithGuest(shop);
    return { params: { id }, body: { contactId } };
  },
  addHostCredit: async (shop) => ({
    body: { contactId: await shop.contact(), partyId: (await party(shop)).id, amountCents: 500, reason: 'Thanks' },
  }),
  async getCreditStatement(shop) {
    const { contactId } = await shop.call('addHostCredit', {
      body: { contactId: await shop.contact(), amountCents: 500, reason: 'Thanks' },
    });
    return byId({ id: contactId });
  },

  createInvoice: async (shop) => ({ body: { ...(await invoiceBody(shop)), partyId: (await party(shop)).id } }),
  getInvoice: async (shop) => byId(await invoice(shop)),
  updateInvoice: async (shop) => ({ ...byId(await invoice(shop)), body: await invoiceBody(shop) }),
  sendInvoice: async (shop) => byId(await invoice(shop)),
  voidInvoice: async (shop) => byId(await invoice(shop)),
  async markMessage(shop) {
    const { id: refId } = await shop.call('sendInvoice', byId(await invoice(shop)));
    return { ...byId((await shop.call('listOutbox', { query: { refId } })).items[0]!), body: { status: 'sentByHand' } };
  },

  createLink: async (shop) => ({
    body: { title: 'Offer', cartLines: await lines(shop), partyId: (await party(shop)).id },
  }),
  getLink: async (shop) => byId(await link(shop)),
  updateLink: async (shop) => ({
    ...byId(await link(shop)),
    body: { cartLines: await lines(shop), partyId: (await party(shop)).id },
  }),
  deleteLink: async (shop) => byId(await link(shop)),

  getConversation: async (shop) => byId(await visitorChat(shop)),
  updateConversation: async (shop) => ({ ...byId(await visitorChat(shop)), body: { contactId: await shop.contact() } }),
  listChatMessages: async (shop) => byId(await visitorChat(shop)),
  updateSalesPage: async (shop) => ({
    body: { featuredProductIds: [await stocked(shop)], socialLinks: [{ kind: 'website', url: 'https://example.com' }] },
  }),
  uploadWelcomeVideo: async () => ({ body: MP4 }),

  previewProducts: async () => productSheet(),
  previewContacts: async () => sheet('Name,Email\nImported,imported@example.com'),
  previewCoupons: async () => sheet('Code,Discount\nIMPORTED,10%'),
  correctImport: async (shop) => ({ ...byId(await preview(shop)), body: { mapping: { qty: 3 }, headerRow: 1 } }),
  applyImport: async (shop) => ({ ...byId(await preview(shop)), body: { mapping: { price: 'Price' } } }),
  getImportReport: async (shop) => byId(await preview(shop)),
  getImportProgress: async (shop) => byId(await preview(shop)),
  getImportTemplate: async () => ({ params: { kind: 'products' } }),
  exportSheet: async () => ({ params: { name: 'orders' } }),
};

/** Routes that end the session or change the account for good, so that each call needs an account of its own. */
export const ONCE_PER_ACCOUNT: RouteName[] = ['signOut', 'deleteAccount', 'applyForMerchant'];

export async function sampleRequest<Name extends RouteName>(name: Name, shop: Shop): Promise<Request<Name>> {
  return (await SAMPLES[name]?.(shop)) ?? ({} as Request<Name>);
}
