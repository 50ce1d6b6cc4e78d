import { z } from 'zod';
import { Conflict, InvalidInput } from '../errors';
import { scale, sumOf } from '../money';
import { assertFree } from './counting';
import { moveStock } from './ledger';
import type { Shelf } from './shelf';

/* S15. A loan keeps units and money alone. What they cost is in the stock ledger, on the moves that carry its id. */

export const loanDirectionSchema = z.enum(['lent', 'borrowed']);

const goodsSchema = z.array(z.object({ productId: z.string(), name: z.string(), qty: z.int() }));
export type LoanGoods = z.infer<typeof goodsSchema>;

export const loanStepSchema = z.object({
  kind: z.enum(['handedOver', 'returned', 'settled']),
  at: z.iso.datetime(),
  lines: goodsSchema.describe('The goods of the loan, those that went back, or those given for the rest'),
  moneyCents: z.int().describe('Paid to her, or by her where it is negative'),
});
export type LoanStep = z.infer<typeof loanStepSchema>;

export interface LoanTerms {
  direction: z.infer<typeof loanDirectionSchema>;
  /** Oldest first. A loan that was undone altogether has none. */
  steps: readonly LoanStep[];
}

/** The goods that have neither gone back nor been settled. */
export function stillOut({ steps }: Pick<LoanTerms, 'steps'>): LoanGoods {
  if (steps.some(({ kind }) => kind === 'settled')) return [];
  const [first, ...returns] = steps;
  const back = new Map<string, number>();
  for (const { productId, qty } of returns.flatMap(({ lines }) => lines))
    back.set(productId, (back.get(productId) ?? 0) + qty);
  return (first?.lines ?? [])
    .map((line) => ({ ...line, qty: line.qty - (back.get(line.productId) ?? 0) }))
    .filter(({ qty }) => qty > 0);
}

export function loanMoneyCents({ steps }: Pick<LoanTerms, 'steps'>): number {
  return sumOf(steps, (step) => step.moneyCents);
}

/** 1 where a step's goods come onto her shelf, and −1 where they leave it. */
export function loanFlow({ direction }: Pick<LoanTerms, 'direction'>, kind: LoanStep['kind']): 1 | -1 {
  return (direction === 'lent') === (kind === 'handedOver') ? -1 : 1;
}

export function assertLoanStep(loan: LoanTerms, { kind, lines }: LoanStep): void {
  if (kind === 'handedOver') return;
  const out = new Map(stillOut(loan).map(({ productId, qty }) => [productId, qty]));
  if (out.size === 0) throw new Conflict('loanClosed', 'Nothing is left on this loan.');
  const over = kind === 'returned' && lines.find(({ productId, qty }) => qty > (out.get(productId) ?? 0));
  if (over) throw new InvalidInput('lines', `This loan has only ${out.get(over.productId) ?? 0} of ${over.name} left.`);
}

/** What some units carry of the value that a loan's moves of one product add up to. The last takes what is left. */
export function returnedValue(moved: { delta: number; valueCents: number }, units: number): number {
  const cents = scale(Math.abs(moved.valueCents), units, Math.abs(moved.delta));
  return moved.delta < 0 ? cents : 0 - cents;
}

/** Moves a loan's units, at the item's own cost unless they bring a value back with them. */
export function moveOnLoan(
  shelf: Shelf,
  move: { loanId: string; delta: number; valueCents?: number; note: string },
): void {
  assertFree(shelf, -move.delta);
  moveStock(shelf, { kind: 'loan', entry: 'loan', ...move });
}

/** A step as her item's history tells it. */
export function describeLoanStep(
  direction: LoanTerms['direction'],
  kind: LoanStep['kind'],
  consultant: string,
): string {
  const words = {
    lent: { handedOver: 'Lent to', returned: 'Back from', settled: 'In trade from' },
    borrowed: { handedOver: 'Borrowed from', returned: 'Given back to', settled: 'In trade to' },
  };
  return `${words[direction][kind]} ${consultant}`;
}
