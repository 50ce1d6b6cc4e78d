import { isBlank, type RawCell, type RawRow } from './reading/table';

const TOTAL = /\b((sub-?)?totals?|sum)\b/i;
const ONLY_WORDS_FOR_TOTALS =
  /^([^\p{L}\d]|grand|sub|totals?|sum|of|at|all|on|in|hand|stock|inventory|value|cost|retail|wholesale|items|products|units|qty|quantity|count|price|contacts|customers|(?<=[ (])\d+)+$/iu;
const NUMBER = /^[\s$€£-]*\d[\d\s.,]*[$€£]?\s*$/;

const numberIn = (cell: RawCell): number =>
  typeof cell === 'number' ? cell : NUMBER.test(cell) ? Number(cell.replace(/[^\d.-]/g, '')) || 0 : 0;

const labelOf = ({ cells }: RawRow): string => String(cells.find((cell) => !isBlank(cell))).slice(0, 60);

/**
 * The rows that add up others: those labelled with nothing but words such as "Total on hand", and those with "total" in
 * their label whose every number is the sum of the rows above. "Total Eye Repair" is a product.
 */
export function findTotals(rows: RawRow[]): Set<RawRow> {
  const totals = new Set<RawRow>();
  const labelled = new Set(rows.filter((row) => TOTAL.test(labelOf(row))));
  if (labelled.size === 0) return totals;
  const whole: number[] = [];
  let [part, partLength]: [number[], number] = [[], 0];
  for (const row of rows) {
    const numbers = row.cells.map(numberIn);
    const adds = (sums: number[]): boolean =>
      numbers.some(Boolean) && numbers.every((number, at) => !number || Math.abs(number - (sums[at] ?? 0)) < 0.005);
    const isTotal =
      labelled.has(row) &&
      (ONLY_WORDS_FOR_TOTALS.test(labelOf(row)) || (partLength > 1 && adds(part)) || (totals.size > 0 && adds(whole)));
    if (isTotal) {
      totals.add(row);
      [part, partLength] = [[], 0];
      continue;
    }
    partLength += 1;
    for (const sums of [whole, part]) numbers.forEach((number, at) => (sums[at] = (sums[at] ?? 0) + number));
  }
  return totals;
}
