import { randomUUID } from 'node:crypto';
import type { RouteName } from '@direct-sales/contract';
import { shiftDay } from '@direct-sales/domain';
import type { Request } from '../client';
import { partyBody } from '../parties';
import type { Shop } from '../shop';

export type Samples = { [Name in RouteName]?: (shop: Shop) => Promise<Request<Name>> };

export const unique = () => randomUUID().slice(0, 13);
export const inDays = (days: number) => shiftDay(new Date().toISOString().slice(0, 10), days);
export const byId = ({ id }: { id: string }) => ({ params: { id } });

export const stocked = (shop: Shop) => shop.product({ qty: 50 });
export const lines = async (shop: Shop) => [{ productId: await stocked(shop), qty: 2 }];
export const draft = async (shop: Shop) => shop.order(await lines(shop), { contactId: await shop.contact() });
export const paid = async (shop: Shop) => shop.pay(await draft(shop));
export const coupon = (shop: Shop) => shop.call('createCoupon', { body: { code: unique(), scope: 'bogo' } });
export const party = async (shop: Shop) => shop.call('createParty', { body: partyBody([await shop.contact()]) });
