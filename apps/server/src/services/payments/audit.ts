import { isSold, ledgerFigures, sumOf } from '@direct-sales/domain';
import { Tally, type Audit } from '../check/audit';
import { total } from '../reports/ledger';

const FIGURES = ['orders', 'goodsCents', 'taxCents', 'shippingCents', 'costCents', 'dropshipCents'] as const;

/** An order's parts add up to its total, a paid order equals its payments, and both ledgers equal the orders. */
export const auditMoney: Audit = (books, compare) => {
  const totals = new Tally();
  const orders = new Map<string, { name: string; paidCents: number; pendingCents: number; refundedCents: number }>();
  return {
    seeOrder(order) {
      const { id, totalCents, paidCents, pendingCents, refundedCents } = order;
      const name = `Order #${order.number}`;
      const figures = ledgerFigures(order);
      const lateCents = sumOf(order.payments, ({ status, amountCents }) => (status === 'late' ? amountCents : 0));
      const outCents = sumOf(order.refunds, (refund) => refund.amountCents);
      orders.set(id, { name, paidCents: paidCents + lateCents, pendingCents, refundedCents: outCents });
      for (const figure of FIGURES) totals.add(figure, figures[figure]);

      const partsCents = sumOf(order.lines, (line) => line.netCents) + order.taxCents + order.shippingCents;
      compare(`${name}: the total`, totalCents, partsCents);
      const keptCents = paidCents - refundedCents;
      if (order.status === 'cancelled') {
        const unaskedCents = sumOf(order.refunds, ({ unasked, amountCents }) => (unasked ? amountCents : 0));
        return compare(
          `${name}: refunded on cancelling`,
          refundedCents,
          paidCents + Math.min(unaskedCents, Math.max(0, -keptCents)),
        );
      }
      const lacksCents = totalCents - order.returnedCents - keptCents;
      compare(`${name}: the balance`, order.balanceCents + order.writtenOffCents, lacksCents);
      compare(`${name}: paid beyond the total`, Math.max(0, pendingCents - lacksCents), 0);
      if (isSold(order)) compare(`${name}: unpaid though it is paid`, lacksCents, 0);
      if (order.kind === 'customer' && (order.paidAt ?? order.writtenOffAt)) {
        compare(`${name}: money kept`, keptCents, figures.goodsCents + figures.taxCents + figures.shippingCents);
      }
    },

    async finish() {
      const ledger = new Tally();
      for (const row of await books.select('payments').select(['orderId', 'kind', 'status', 'amountCents']).execute()) {
        ledger.add(`${row.orderId} ${row.kind === 'refund' ? 'refund' : row.status}`, row.amountCents);
      }
      for (const [id, { name, paidCents, pendingCents, refundedCents }] of orders) {
        compare(`${name}: paid`, paidCents, ledger.of(`${id} succeeded`));
        compare(`${name}: pending`, pendingCents, ledger.of(`${id} pending`));
        compare(`${name}: refunded`, refundedCents, Math.abs(ledger.of(`${id} refund`)));
      }
      const sums = FIGURES.map((figure) => total(figure).as(figure));
      const sales = await books.select('sales').select(sums).executeTakeFirstOrThrow();
      for (const figure of FIGURES) compare(`The sales ledger’s ${figure}`, sales[figure], totals.of(figure));
    },
  };
};
