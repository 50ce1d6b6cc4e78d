import type { RequestOf, Routes } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { DAY, iso } from '../../src/time';
import type { Shop } from './shop';

type Body<Name extends 'updateOrder' | 'returnOrder' | 'recordSale'> = RequestOf<Routes[Name]>['body'];

export const daysAgo = (days: number) => iso(Date.now() - days * DAY);

/** The steps that tests take on an order after it has been made. */
export function stepsOf(shop: Shop) {
  return {
    change: ({ id }: Order, body: Body<'updateOrder'>) => shop.call('updateOrder', { params: { id }, body }),
    sale: (body: Body<'recordSale'>) => shop.call('recordSale', { body }),
    voidPayment: ({ id, payments }: Order, index = 0) =>
      shop.call('voidPayment', { params: { id, paymentId: payments[index]!.id } }),
    /** Units of its first line. */
    deliver: ({ id, lines }: Order, qty: number) =>
      shop.call('deliverOrder', { params: { id }, body: { lines: [{ lineId: lines[0]!.id, qty }] } }),
    /** Units of its first line, back into stock. */
    giveBack: ({ id, lines }: Order, qty: number, more: Partial<Body<'returnOrder'>> = {}) =>
      shop.call('returnOrder', {
        params: { id },
        body: { lines: [{ lineId: lines[0]!.id, qty, restock: true }], ...more },
      }),
    writeOff: ({ id }: Order) => shop.call('writeOffOrder', { params: { id } }),
    undo: ({ id }: Order) => shop.call('undoOrderStep', { params: { id } }),
    setPrice: (id: string, priceCents: number) => shop.call('updateProduct', { params: { id }, body: { priceCents } }),
    owed: async () => (await shop.call('getBalances')).owedCents,
    /** The takings of one day, in an account that keeps UTC. */
    takingsOn: (time: string) => shop.call('getTakings', { query: { from: time.slice(0, 10), to: time.slice(0, 10) } }),
  };
}
