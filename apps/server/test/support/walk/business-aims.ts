import { adjustmentCauseSchema, dueQty } from '@direct-sales/domain';
import type { Aims, World } from './world';

const aParty = (world: World) => ({ params: { id: world.pick(world.parties) } });

const someGoods = (world: World) => [1, 2].map(() => ({ productId: world.pick(world.items), qty: 1 + world.roll(2) }));

export const businessAims: Aims = {
  updateSettings: (world) => ({
    body: {
      taxPercent: world.pick([0, 8.25]),
      wholesaleDiscountPercent: world.pick([null, 40, 50]),
      discountWasWrong: world.oneIn(2),
      minShippingCents: world.pick([0, 700]),
    },
  }),
  updateProduct: (world) => ({
    params: { id: world.pick(world.items) },
    body: world.pick([
      { priceCents: 300 + world.roll(2000) },
      { wholesaleCents: 100 + world.roll(900) },
      { wholesaleCents: null },
    ]),
  }),
  updateProducts: (world) => ({
    body: { productIds: [world.pick(world.items)], packSize: world.pick([null, 3, 6]), discontinued: world.oneIn(4) },
  }),
  updateCoupon: (world) => ({ params: { id: world.pick(world.coupons).id }, body: { active: !world.oneIn(3) } }),

  addStockMove(world) {
    const productId = world.pick(world.items);
    if (world.oneIn(3)) {
      const cause = world.pick(adjustmentCauseSchema.exclude(['correction']).options);
      return { body: { productId, kind: 'adjust', delta: -1, cause, partyId: world.rarely(2, world.parties[0]) } };
    }
    return {
      body: world.oneIn(3)
        ? { productId, kind: 'adjust', delta: world.pick([-2, -1, 3]), cause: 'correction' }
        : { productId, kind: 'count', counted: world.roll(14), countedAt: world.rarely(3, world.earlier()) },
    };
  },
  adjustMany: (world) => ({
    body: { cause: 'sample', lines: someGoods(world).map(({ productId, qty }) => ({ productId, delta: -qty })) },
  }),
  createLoan: (world) => ({
    body: {
      consultant: 'Dana',
      direction: world.pick(['lent', 'borrowed'] as const),
      lines: someGoods(world),
      settlement: world.rarely(3, { lines: someGoods(world), moneyCents: world.roll(900) - 300 }),
    },
  }),
  setMinimum: (world) => ({
    params: { productId: world.pick(world.items) },
    body: world.oneIn(3)
      ? { costCents: 100 + world.roll(900), costWasWrong: world.oneIn(2) }
      : { minQty: world.roll(9) },
  }),
  addToWholesaleCart: (world) => ({ body: { productId: world.pick(world.products), qty: 1 + world.roll(6) } }),
  changeWholesaleCartRow: (world) => ({
    params: { productId: world.pick(world.items) },
    body: world.pick([{ manualQty: world.roll(3) }, { refillQty: 0 }, { waiting: 0 }]),
  }),
  checkOutWholesaleCart: () => ({ body: {} }),
  receiveOrder(world) {
    const order = world.orderFor('receive', 'wholesale');
    const line = world.pick(order?.lines.filter((each) => each.fulfillment !== 'dropship' && dueQty(each) > 0) ?? []);
    if (!order || !line) return undefined;
    const qty = 1 + world.roll(dueQty(line));
    const damagedQty = qty < dueQty(line) ? world.roll(2) : 0;
    const arrived = {
      productId: line.productId,
      qty,
      damagedQty,
      damageRefunded: world.oneIn(2),
      unitCents: world.rarely(3, 50 + world.roll(1200)),
    };
    return { params: { id: order.id }, body: { lines: [arrived], closeShort: world.oneIn(5) } };
  },

  createExpense: (world) => ({
    body: {
      on: world.earlier().slice(0, 10),
      category: world.pick(['Supplies', 'Fees']),
      partyId: world.rarely(3, world.parties[0]),
      ...(world.oneIn(3)
        ? { miles: (1 + world.roll(900)) / 10, centsPerMile: 65.5 }
        : { kind: world.pick(['expense', 'income'] as const), amountCents: 1 + world.roll(5000) }),
    },
  }),

  completeParty: aParty,
  reopenParty: aParty,
  cancelParty: aParty,
  addHostCredit: (world) => ({
    body: { contactId: world.contacts[0]!, amountCents: world.pick([-500, 900, 2500]), reason: 'By hand' },
  }),
};
