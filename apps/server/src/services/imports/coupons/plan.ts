import { couponInputSchema, type CouponInput } from '@direct-sales/contract';
import { cleanCouponCode, countOf, formatMoney, type Coupon } from '@direct-sales/domain';
import type { Books } from '../../../db/books';
import { findProductsByKey, matchKeyOf } from '../../catalog/product-rows';
import { listCoupons, storeCoupon } from '../../coupons/coupons';
import { inBatches } from '../batches';
import { planOf, Report, type Plan } from '../plan';
import type { RawRow } from '../reading/table';
import type { Sheet } from '../sheet';
import { dateOrderOf, readDay } from '../values/dates';
import { quoted, readYesNo, RowProblem } from '../values/text';
import { readConditions } from './conditions';
import { readReduction, skusOf } from './entries';

const keyOf = (sku: string): string => matchKeyOf({ sku, name: '' });

async function loadOwnCoupons(books: Books): Promise<Map<string, Coupon>> {
  const byCode = new Map<string, Coupon>();
  let cursor: string | undefined;
  do {
    const page = await listCoupons(books, { cursor, limit: 200 });
    for (const coupon of page.items) if (coupon.shared === books.isOperator) byCode.set(coupon.code, coupon);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return byCode;
}

async function loadProductIds(books: Books, sheet: Sheet): Promise<Map<string, string>> {
  const ids = new Map<string, string>();
  for await (const keys of inBatches([...new Set(sheet.rows.flatMap((row) => skusOf(sheet, row).map(keyOf)))])) {
    for (const [key, { id }] of await findProductsByKey(books, keys)) ids.set(key, id);
  }
  return ids;
}

function describe(coupon: CouponInput): string {
  const { scope, type, value = 0, productIds = [], minSpendCents, maxUses, startsAt, endsAt, active } = coupon;
  const off = scope === 'bogo' ? 'Buy one, get one' : `${type === 'amount' ? formatMoney(value) : `${value}%`} off`;
  const what = productIds.length > 0 ? countOf(productIds.length, 'product') : 'whole order';
  const terms = [
    off,
    what,
    minSpendCents && `minimum order ${formatMoney(minSpendCents)}`,
    maxUses && countOf(maxUses, 'use'),
    startsAt && `from ${startsAt}`,
    endsAt && `until ${endsAt}`,
    active === false && 'switched off',
  ];
  return terms.filter(Boolean).join(' · ');
}

const termsOf = (coupon: CouponInput): string => `${describe(coupon)} ${[...(coupon.productIds ?? [])].sort().join()}`;

/** Corporate coupons, matched by code. One that the file does not list is left alone. */
export async function planCoupons(books: Books, sheet: Sheet): Promise<Plan> {
  const [stored, productIds] = [await loadOwnCoupons(books), await loadProductIds(books, sheet)];
  const style = sheet.numberStyle(['value', 'minSpend']);
  const dates = sheet.rows.flatMap((row) => [sheet.text(row, 'startsAt'), sheet.text(row, 'endsAt')]);
  const order = sheet.choices.dateOrder ?? dateOrderOf(dates);

  function productIdOf(sku: string): string {
    const id = productIds.get(keyOf(sku));
    if (!id) throw new RowProblem(`No product has the SKU ${quoted(sku)}. Import the price list first.`);
    return id;
  }

  function read(row: RawRow, code: string, before: Coupon | undefined): CouponInput {
    const reduction = readReduction(sheet, row, style) ?? (before?.scope === 'bogo' ? 'bogo' : before);
    if (!reduction) throw new RowProblem('It has no discount. Write one like $10, 10% or BOGO.');
    const ids = sheet.text(row, 'skus')
      ? [...new Set(skusOf(sheet, row).map(productIdOf))]
      : (before?.productIds ?? []);
    const isForProducts = ids.length > 0 || /product/i.test(`${sheet.text(row, 'scope')} ${sheet.text(row, 'type')}`);
    const { minSpendCents = before?.minSpendCents, maxUses = before?.maxUses } = readConditions(sheet, row, style);
    const { data, error } = couponInputSchema.safeParse({
      owner: 'corporate',
      code,
      ...(reduction === 'bogo'
        ? { scope: 'bogo' }
        : { scope: isForProducts ? 'product' : 'cart', type: reduction.type, value: reduction.value }),
      productIds: ids,
      minSpendCents,
      maxUses,
      startsAt: readDay(sheet.text(row, 'startsAt'), 'First day', order) ?? before?.startsAt,
      endsAt: readDay(sheet.text(row, 'endsAt'), 'Last day', order) ?? before?.endsAt,
      active: readYesNo(sheet.text(row, 'active'), 'Active') ?? before?.active,
    });
    if (!data) throw new RowProblem(error.issues[0]?.message ?? 'Check this row.');
    return data;
  }

  const report = new Report();
  const changes: { input: CouponInput; id?: string }[] = [];
  const rowOf = new Map<string, number>();
  await report.readRows(
    sheet,
    (row) => cleanCouponCode(sheet.line(row, 'code')),
    (row, code) => {
      const before = stored.get(code);
      if (before?.owner === 'consultant') throw new RowProblem('One of your own coupons already has this code.');
      if (rowOf.has(code))
        throw new RowProblem(`Row ${rowOf.get(code)} also has this code. Only that row is imported.`);
      const input = read(row, code, before);
      rowOf.set(code, row.number);
      const isSame = before !== undefined && termsOf(before) === termsOf(input);
      if (!isSame) changes.push({ input, id: before?.id });
      if (before) report.addMatch(row.number, code, isSame ? [] : [describe(input)]);
      else report.add(row.number, 'create', code, describe(input));
    },
  );
  return planOf(report, changes, async (tx, batch) => {
    for (const { input, id } of batch) await storeCoupon(tx, input, id);
  });
}
