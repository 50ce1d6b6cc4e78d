import {
  arrivalByProduct,
  costByProduct,
  incomingOf,
  loanFlow,
  owedOf,
  refillNeed,
  stockChange,
  worthOf,
} from '@direct-sales/domain';
import { OPERATOR_ID } from '../../db/account';
import { Tally, type Audit } from '../check/audit';
import { stepsOf } from '../loans/loan-rows';
import { total } from '../reports/ledger';
import { byProduct, selectStockWithProducts } from './stock-rows';

/**
 * Stock and its value equal the ledger, the ledger and every counter equal the orders, and the cart equals the refill
 * rule. So the shelf is worth what she paid, less the cost of all that has left it.
 */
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
        for (const [productId, cents] of costByProduct(order.lines)) add(productId, { sold: -cents });
      } else if (order.status !== 'cancelled') {
        for (const line of order.lines.filter(({ fulfillment }) => fulfillment !== 'dropship')) {
          add(line.productId, { incoming: incomingOf(line), traded: line.deliveredQty });
        }
        const parts = (order.arrivals ?? []).flatMap((arrival) =>
          [...arrivalByProduct(order, arrival).values()].flat(),
        );
        for (const { line, arrived } of parts.filter((part) => part.line.fulfillment !== 'dropship')) {
          add(line.productId, { paid: (arrived.costCents ?? 0) + arrived.lostCents });
        }
      }
    },

    async finish() {
      const moves = books
        .select('stockMoves')
        .select(['productId', 'entry', total('delta').as('delta'), total('valueCents').as('value')]);
      for (const { productId, entry, delta, value } of await moves.groupBy(['productId', 'entry']).execute()) {
        const tradedInLedger = entry === 'sale' || entry === 'purchase' ? delta : 0;
        add(productId, {
          ledger: delta,
          value,
          tradedInLedger,
          loanedInLedger: entry === 'loan' ? delta : 0,
          [entry]: value,
        });
      }
      for (const claim of await books.select('claims').selectAll().execute()) {
        const { productId, held, open, short, waiting, dropship } = claim;
        add(productId, {
          claims: 1,
          claimsHeld: held,
          claimsOpen: open,
          short,
          [dropship ? 'dropshipWaiting' : 'waiting']: waiting,
        });
      }
      for (const loan of await books.select('loans').selectAll().execute()) {
        for (const { kind, lines } of stepsOf(loan))
          for (const { productId, qty } of lines) add(productId, { loaned: loanFlow(loan, kind) * qty });
      }
      const chosen = byProduct(await books.select('productChoices').selectAll().execute());
      const items = selectStockWithProducts(books);
      for (const item of await items.selectAll('stock').select(['name', 'packSize']).execute()) {
        const sum = (name: string): number => tally.of(`${item.productId} ${name}`);
        const check = (what: string, stored: number, expected: number) =>
          compare(`${item.name}: ${what}`, stored, expected);
        check('the quantity', item.qty, sum('ledger'));
        check('the ledger’s sum of sales and arrivals', sum('tradedInLedger'), sum('traded'));
        check('the ledger’s sum of loans', sum('loanedInLedger'), sum('loaned'));
        check('the value', item.valueCents, sum('value'));
        check('the value with no units behind it', item.qty < 0 ? 0 : item.valueCents - worthOf(item), 0);
        check('the ledger’s cost of what arrived', sum('purchase'), sum('paid'));
        check('the ledger’s cost of what was sold', sum('sale'), sum('sold'));
        for (const counter of [
          'held',
          'undelivered',
          'open',
          'handedOver',
          'incoming',
          'waiting',
          'dropshipWaiting',
        ] as const) {
          check(counter, item[counter], sum(counter));
        }
        check('the number of claims', item.claimCount, sum('claims'));
        check('what its claims hold', sum('claimsHeld'), sum('held'));
        check('what its claims have open', sum('claimsOpen'), sum('open'));
        check('what open-order lines are short', sum('short'), owedOf(item));
        check('owed and neither coming nor in the cart', Math.max(0, owedOf(item) - item.incoming - item.waiting), 0);
        const choice = item.productOwner === OPERATOR_ID ? chosen.get(item.productId) : undefined;
        const packSize = choice?.packSize ?? item.packSize;
        const need = refillNeed({ stock: item, discontinued: Boolean(item.retired), packSize });
        check('the refill', item.refillQty, Math.max(0, need - item.refillSkip));
      }
    },
  };
};
