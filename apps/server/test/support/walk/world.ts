import type { RouteName } from '@direct-sales/contract';
import { actionObstacle, type Order, type OrderAction, type OrderKind } from '@direct-sales/domain';
import { DAY, iso } from '../../../src/time';
import type { Request } from '../client';
import { partyBody } from '../parties';
import { openShop, type Shop } from '../shop';

/** For each route, a request aimed at what the walk has made so far, or undefined while nothing fits. */
export type Aims = { [Name in RouteName]?: (world: World) => Request<Name> | undefined };

const COUPONS = [
  { code: 'PAIR', scope: 'bogo' },
  { code: 'TEN', scope: 'cart', type: 'percent', value: 10, minSpendCents: 2000 },
  { code: 'FIVE', scope: 'cart', type: 'amount', value: 500, maxUses: 3 },
] as const;

/** A small business, so that the steps keep meeting on the same few records. */
export class World {
  /** Those that hold stock. */
  items: string[] = [];
  products: string[] = [];
  contacts: string[] = [];
  coupons: { id: string; code: string }[] = [];
  parties: string[] = [];
  orders: Order[] = [];

  private constructor(
    readonly shop: Shop,
    /** The next number below `limit`. */
    readonly roll: (limit: number) => number,
  ) {}

  static async start(server: { url: string }, roll: (limit: number) => number): Promise<World> {
    const shop = await openShop(server, { practice: true });
    const world = new World(shop, roll);
    world.items = [
      await shop.product({ qty: 12, minQty: 4 }),
      await shop.product({ qty: 9, priceCents: 333, wholesaleCents: 171 }),
      await shop.product({ qty: 6, source: 'custom', priceCents: 1999, wholesaleCents: 725 }),
    ];
    const components = world.items.slice(0, 2).map((productId, index) => ({ productId, qty: index + 1 }));
    world.products = [...world.items, await shop.product({ source: 'bundle', components })];
    for (const name of ['Ann Host', 'Bea Guest', 'Cy Guest']) world.contacts.push(await shop.contact(name));
    for (const body of COUPONS) world.coupons.push(await shop.call('createCoupon', { body }));
    const creditRule = { percent: 10, thresholdCents: 2000 };
    world.parties = [
      (await shop.call('createParty', { body: partyBody(world.contacts.slice(0, 1), { creditRule }) })).id,
    ];
    await shop.call('addHostCredit', { body: { contactId: world.contacts[0]!, amountCents: 4000, reason: 'Start' } });
    return world;
  }

  pick<T>(items: readonly T[]): T {
    return items[this.roll(Math.max(1, items.length))]!;
  }

  oneIn(odds: number): boolean {
    return this.roll(odds) === 0;
  }

  /** The value one time in `odds`, and otherwise nothing. */
  rarely<T>(odds: number, value: T): T | undefined {
    return this.oneIn(odds) ? value : undefined;
  }

  earlier(): string {
    return iso(Date.now() - this.roll(DAY));
  }

  /** Mostly an order that is open to the action, and now and then any, to meet the refusals. */
  orderFor(action: OrderAction, kind?: OrderKind, fits: (order: Order) => boolean = () => true): Order | undefined {
    const all = this.orders.filter((order) => (!kind || order.kind === kind) && order.lines.length > 0);
    return this.pick(this.oneIn(8) ? all : all.filter((order) => !actionObstacle(order, action) && fits(order)));
  }
}
