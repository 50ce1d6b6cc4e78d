import type { Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import type { ChargeOutcome } from '../../gateways/gateway';
import { insertExpense } from '../expenses/expenses';

/**
 * What the processor keeps of a customer's payment is an expense of hers. It takes the payment's id, so that it counts
 * once however often she is told of it. On a wholesale order the fee is the company's.
 */
export async function bookFee(tx: Transaction, order: Order, paymentId: string, outcome: ChargeOutcome): Promise<void> {
  const amountCents = Math.round(outcome.feeCents ?? 0);
  if (!(amountCents > 0) || outcome.status !== 'succeeded' || order.kind !== 'customer') return;
  if ((await tx.find('expenses', 'id', [paymentId])).length > 0) return;
  const { partyId, number } = order;
  await insertExpense(tx, paymentId, {
    on: tx.today,
    category: 'Card fees',
    amountCents,
    partyId,
    note: `Order #${number}`,
  });
}
