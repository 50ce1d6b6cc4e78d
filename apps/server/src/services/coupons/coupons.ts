import { couponInputSchema, type CouponInput, type Page, type PageQuery } from '@direct-sales/contract';
import { Conflict, Refusal, type Coupon } from '@direct-sales/domain';
import { OPERATOR_ID } from '../../db/account';
import type { Books, Transaction } from '../../db/books';
import { readPage } from '../../db/paging';
import type { CouponRow } from '../../db/tables/orders';
import { found } from '../../errors';
import { newId } from '../../ids';
import { findProducts } from '../catalog/product-rows';

type Terms = Omit<Coupon, 'id' | 'code' | 'owner' | 'uses' | 'shared'>;

function toCoupon({ id, code, owner, terms, uses, accountId }: CouponRow): Coupon {
  return { id, code, owner, ...(JSON.parse(terms) as Terms), uses, shared: accountId === OPERATOR_ID };
}

/** A shared coupon lists the shared catalog's products. It also covers her own row for any of their SKUs. */
async function toCoupons(books: Books, rows: CouponRow[]): Promise<Coupon[]> {
  const coupons = rows.map(toCoupon);
  const listed = new Set(coupons.flatMap(({ shared, productIds }) => (shared ? productIds : [])));
  if (books.isOperator || listed.size === 0) return coupons;
  const shared = await books.find('products', 'id', [...listed], [OPERATOR_ID]);
  const keyOf = new Map(shared.map(({ id, matchKey }) => [id, matchKey]));
  const own = await books.find(
    'products',
    'matchKey',
    shared.flatMap(({ matchKey }) => matchKey ?? []),
  );
  const ownIdOf = new Map(own.map(({ id, matchKey }) => [matchKey, id]));
  const withOwn = (id: string): string[] => [id, ownIdOf.get(keyOf.get(id) ?? null) ?? id];
  return coupons.map((coupon) =>
    coupon.shared ? { ...coupon, productIds: [...new Set(coupon.productIds.flatMap(withOwn))] } : coupon,
  );
}

/** Hers and the shared ones that have any of these codes. */
export async function findCoupons(books: Books, codes: readonly string[]): Promise<Coupon[]> {
  return toCoupons(books, await books.find('coupons', 'code', codes, [books.account.id, OPERATOR_ID]));
}

export async function listCoupons(
  books: Books,
  query: PageQuery & Partial<Pick<Coupon, 'owner'>>,
): Promise<Page<Coupon>> {
  const all = books.selectOwnAndShared('coupons').selectAll();
  const rows = query.owner ? all.where('owner', '=', query.owner) : all;
  const page = await readPage(rows, { by: { code: 'text', id: 'text' } }, query);
  return { ...page, items: await toCoupons(books, page.items) };
}

export async function findCouponsById(books: Books, ids: string[]): Promise<Coupon[]> {
  return toCoupons(books, await books.find('coupons', 'id', ids, [books.account.id, OPERATOR_ID]));
}

export async function loadCoupon(books: Books, id: string): Promise<Coupon> {
  return found((await findCouponsById(books, [id]))[0], 'coupon');
}

async function loadOwnCoupon(books: Books, id: string): Promise<Coupon> {
  const coupon = await loadCoupon(books, id);
  if (coupon.shared) throw new Conflict('sharedCoupon', 'This coupon comes from the company, so you cannot change it.');
  return coupon;
}

/** Adds a coupon, or replaces the one with this id. */
export async function storeCoupon(tx: Transaction, input: CouponInput, id = newId()): Promise<Omit<Coupon, 'uses'>> {
  const { code, scope, owner = 'consultant' } = input;
  const other = await tx.select('coupons').select('id').where('code', '=', code).executeTakeFirst();
  if (other && other.id !== id) {
    const message = `You already have a coupon with the code ${code}.`;
    throw new Refusal('duplicateCode', message, { code: message });
  }
  const productIds = scope === 'cart' ? [] : [...new Set(input.productIds)];
  const terms: Terms = {
    scope,
    productIds,
    type: scope === 'bogo' ? 'percent' : (input.type ?? 'percent'),
    value: scope === 'bogo' ? 100 : (input.value ?? 0),
    minSpendCents: input.minSpendCents || null,
    maxUses: input.maxUses ?? null,
    startsAt: input.startsAt ?? null,
    endsAt: input.endsAt ?? null,
    active: input.active ?? true,
  };
  await tx.upsert(
    'coupons',
    ['id'],
    [{ id, code, owner, terms: JSON.stringify(terms), uses: 0 }],
    ['code', 'owner', 'terms'],
  );
  return { id, code, owner, ...terms, shared: tx.isOperator };
}

async function assertProducts(books: Books, ids: string[]): Promise<void> {
  const products = await findProducts(books, ids);
  for (const id of ids) found(products.get(id), 'product');
}

export async function createCoupon(tx: Transaction, input: CouponInput): Promise<Coupon> {
  await assertProducts(tx, input.productIds ?? []);
  return { ...(await storeCoupon(tx, input)), uses: 0 };
}

export async function updateCoupon(tx: Transaction, id: string, change: Partial<CouponInput>): Promise<Coupon> {
  const before = await loadOwnCoupon(tx, id);
  await assertProducts(tx, change.productIds?.filter((productId) => !before.productIds.includes(productId)) ?? []);
  // Cents are not a percentage, and a BOGO's 100% is not hers to keep: another kind of coupon needs its value said.
  const keepsValue = before.scope !== 'bogo' && (change.type ?? before.type) === before.type;
  const input = couponInputSchema.parse({ ...before, value: keepsValue ? before.value : undefined, ...change });
  return { ...(await storeCoupon(tx, input, id)), uses: before.uses };
}

export async function deleteCoupon(tx: Transaction, id: string): Promise<void> {
  await loadOwnCoupon(tx, id);
  await tx.delete('coupons').where('id', '=', id).execute();
}
