import { blankOrder, computeTotals, newLine, withProgress, type Order } from '@direct-sales/domain';
import { sampleProduct } from '@direct-sales/stand-ins';

const AT = '2026-03-02T15:00:00.000Z';

type Line = ReturnType<typeof newLine>;

/** A line of one $20 lip balm from inventory, unless told otherwise. */
export function sampleLine(changes: Partial<Line> = {}): Line {
  return {
    ...newLine(sampleProduct(), { id: 'line-1', qty: 1, unitCents: 2000, fulfillment: 'inventory' }),
    ...changes,
  };
}

/** Order #7 with these lines, as yet unpaid. */
export function sampleOrder(lines: Line[], changes: Partial<Order> = {}): Order {
  const order = blankOrder({ id: 'order-1', number: 7, kind: 'customer', createdAt: AT });
  return { ...withProgress({ ...order, ...computeTotals({ lines }) }, AT), ...changes };
}

export function paidInCash(order: Order): Order {
  const payment = {
    ...({ id: 'payment-1', orderId: order.id, method: 'cash', status: 'succeeded', at: AT } as const),
    ...{
      amountCents: order.totalCents,
      viaGateway: false,
      label: null,
      providerRef: null,
      failure: null,
      deliver: false,
    },
  };
  return withProgress({ ...order, payments: [payment] }, AT);
}
