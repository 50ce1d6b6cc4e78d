import { incomingOf, owedOf, refillNeed, stockChange } from '@direct-sales/domain';
import { sql } from 'kysely';
import { Tally, type Audit } from '../check/audit';
import { selectStockWithProducts } from './stock-rows';

/** Stock equals its ledger, the ledger and every counter equal the orders, and the cart equals the refill rule. */
export const auditStock: Audit = (books, compare) => {
  const tally = new Tally();
  const add = (productId: string, amounts: Record<string, number>): void => {
    for (const [name, amount] of Object.entries(amounts)) tally.add(`${productId} ${name}`, amount);
  };
  return {
    seeOrder(order) {
      if (order.kind === 'customer') {
        for (const { productId, held, undelivered, handedOver, open, taken } of stockChange(null, order)) {
          add(productId, { held, undelivered, handedOver, open, traded: -taken });
        }
      } else if (order.status !== 'cancelled') {
        for (const line of order.lines.filter(({ fulfillment }) => fulfillment !== 'dropship')) {
          add(line.productId, { incoming: incomingOf(line), traded: line.deliveredQty });
        }
      }
    },

    async finish() {
      const moves = books.select('stockMoves').select(['productId', 'reason', sql<number>`sum(delta)`.as('delta')]);
      for (const { productId, reason, delta } of await moves.groupBy(['productId', 'reason']).execute()) {
        add(productId, { ledger: delta, tradedInLedger: reason === 'adjust' ? 0 : delta });
      }
      for (const claim of await books.select('claims').selectAll().execute()) {
        const { productId, held, open, short, waiting, dropship } = claim;
        add(productId, { claims: 1, claimsHeld: held, claimsOpen: open, short, waiting: dropship ? 0 : waiting });
      }
      const items = selectStockWithProducts(books);
      for (const item of await items.selectAll('stock').select(['name', 'discontinued']).execute()) {
        const sum = (name: string): number => tally.of(`${item.productId} ${name}`);
        const check = (what: string, stored: number, expected: number) =>
          compare(`${item.name}: ${what}`, stored, expected);
        check('the quantity', item.qty, sum('ledger'));
        check('the ledger’s sum of sales and arrivals', sum('tradedInLedger'), sum('traded'));
        for (const counter of ['held', 'undelivered', 'handedOver', 'incoming', 'waiting'] as const) {
          check(counter, item[counter], sum(counter));
        }
        check('the number of claims', item.claimCount, sum('claims'));
        check('what its claims hold', sum('claimsHeld'), sum('held'));
        check('what its claims have open', sum('claimsOpen'), sum('open'));
        check('what open-order lines are short', sum('short'), owedOf(item));
        check('owed and neither coming nor in the cart', Math.max(0, owedOf(item) - item.incoming - item.waiting), 0);
        check('the refill', item.refillQty, item.discontinued ? 0 : Math.max(0, refillNeed(item) - item.refillSkip));
      }
    },
  };
};
