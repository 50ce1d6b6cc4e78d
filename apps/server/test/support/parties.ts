import type { Party, RequestOf, Routes } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { DAY, iso } from '../../src/time';
import type { Shop } from './shop';

type PartyBody = RequestOf<Routes['createParty']>['body'];

export function partyBody(hostIds: string[], more: Partial<PartyBody> = {}): PartyBody {
  const creditRule = { percent: 10, thresholdCents: 20_000 };
  return { type: 'inPerson', title: 'Spring Party', startsAt: iso(Date.now() + 3 * DAY), hostIds, creditRule, ...more };
}

/** A party at 10% from $200, three days off, and the steps that tests take on it. */
export async function planParty(shop: Shop, { hosts = 1, ...more }: Partial<PartyBody> & { hosts?: number } = {}) {
  const hostIds: string[] = [];
  for (let host = 1; host <= hosts; host++) hostIds.push(await shop.contact(`Host ${host}`));
  const party = await shop.call('createParty', { body: partyBody(hostIds, more) });
  const params = { id: party.id };

  /** An unpaid cart of open-order units. */
  async function cart(priceCents: number, qty = 1, order: Parameters<Shop['order']>[1] = {}): Promise<Order> {
    const productId = await shop.product({ priceCents });
    return shop.order([{ productId, qty, fulfillment: 'openOrder' }], { partyId: party.id, ...order });
  }

  return {
    ...party,
    params,
    cart,
    sell: async (...args: Parameters<typeof cart>) => shop.pay(await cart(...args)),
    read: (): Promise<Party> => shop.call('getParty', { params }),
    complete: (): Promise<Party> => shop.call('completeParty', { params }),
    cancel: (): Promise<Party> => shop.call('cancelParty', { params }),
    reopen: (): Promise<Party> => shop.call('reopenParty', { params }),
    credits: async () => (await shop.call('listHostCredits', { query: { partyId: party.id, limit: 200 } })).items,
  };
}

export function returnUnits(shop: Shop, order: Order, qty: number) {
  const lines = [{ lineId: order.lines[0]!.id, qty, restock: true }];
  return shop.call('returnOrder', { params: { id: order.id }, body: { lines } });
}

export async function creditOf(shop: Shop, id: string): Promise<[cents: number, halfPriceItems: number]> {
  const { creditBalanceCents, halfPriceItems } = await shop.call('getContact', { params: { id } });
  return [creditBalanceCents, halfPriceItems];
}
