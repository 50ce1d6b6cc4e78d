import { couponInputSchema, type CouponInput, type Page, type PageQuery } from '@direct-sales/contract';
import { chooseCoupon, cleanCouponCode, Conflict, Refusal, type Coupon, type OrderKind } from '@direct-sales/domain';
import { OPERATOR_ID } from '../../db/account';
import type { Books, Transaction } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import type { CouponRow } from '../../db/tables/orders';
import { found } from '../../errors';
import { newId } from '../../ids';
import { findProducts } from '../catalog/product-rows';

type Terms = Omit<Coupon, 'id' | 'code' | 'owner' | 'shared'>;

function toCoupon({ id, code, owner, terms, accountId }: CouponRow): Coupon {
  return { id, code, owner, ...(JSON.parse(terms) as Terms), shared: accountId === OPERATOR_ID };
}

export async function listCoupons(
  books: Books,
  query: PageQuery & Partial<Pick<Coupon, 'owner'>>,
): Promise<Page<Coupon>> {
  const all = books.selectOwnAndShared('coupons').selectAll();
  const rows = query.owner ? all.where('owner', '=', query.owner) : all;
  return mapPage(await readPage(rows, { by: { code: 'text', id: 'text' } }, query), toCoupon);
}

export async function loadCoupon(books: Books, id: string): Promise<Coupon> {
  const row = await books.selectOwnAndShared('coupons').selectAll().where('id', '=', id).executeTakeFirst();
  return toCoupon(found(row, 'coupon'));
}

async function loadOwnCoupon(books: Books, id: string): Promise<Coupon> {
  const coupon = await loadCoupon(books, id);
  if (coupon.shared) throw new Conflict('sharedCoupon', 'This coupon comes from the company, so you cannot change it.');
  return coupon;
}

/** Adds a coupon, or replaces the one with this id. */
export async function storeCoupon(tx: Transaction, input: CouponInput, id = newId()): Promise<Coupon> {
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
    startsAt: input.startsAt ?? null,
    endsAt: input.endsAt ?? null,
    active: input.active ?? true,
  };
  await tx.upsert('coupons', ['id'], [{ id, code, owner, terms: JSON.stringify(terms) }]);
  return { id, code, owner, ...terms, shared: tx.isOperator };
}

async function assertProducts(books: Books, ids: string[]): Promise<void> {
  const products = await findProducts(books, ids);
  for (const id of ids) found(products.get(id), 'product');
}

export async function createCoupon(tx: Transaction, input: CouponInput): Promise<Coupon> {
  await assertProducts(tx, input.productIds ?? []);
  return storeCoupon(tx, input);
}

export async function updateCoupon(tx: Transaction, id: string, change: Partial<CouponInput>): Promise<Coupon> {
  const before = await loadOwnCoupon(tx, id);
  await assertProducts(tx, change.productIds?.filter((productId) => !before.productIds.includes(productId)) ?? []);
  // Cents are not a percentage, and a BOGO's 100% is not hers to keep: another kind of coupon needs its value said.
  const keepsValue = before.scope !== 'bogo' && (change.type ?? before.type) === before.type;
  return storeCoupon(
    tx,
    couponInputSchema.parse({ ...before, value: keepsValue ? before.value : undefined, ...change }),
    id,
  );
}

export async function deleteCoupon(tx: Transaction, id: string): Promise<void> {
  await loadOwnCoupon(tx, id);
  await tx.delete('coupons').where('id', '=', id).execute();
}

/** The coupons behind some codes that this kind of order can use today, as entered, and why the others are out. */
export async function resolveCoupons(
  books: Books,
  typedCodes: readonly string[],
  kind: OrderKind,
): Promise<{ coupons: Coupon[]; problems: string[] }> {
  const codes = [...new Set(typedCodes.map(cleanCouponCode))];
  const query = books.selectOwnAndShared('coupons').selectAll().where('code', 'in', codes);
  const known = codes.length > 0 ? (await query.execute()).map(toCoupon) : [];
  const chosen = codes.map((code) => chooseCoupon(code, known, kind, books.today));
  return {
    coupons: chosen.filter((each) => typeof each !== 'string'),
    problems: chosen.filter((each) => typeof each === 'string'),
  };
}
