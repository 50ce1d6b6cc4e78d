import {
  blankOrder,
  computeTotals,
  newLine,
  refundExcess,
  takeBack,
  withProgress,
  withReturnNoted,
  type Order,
  type Payment,
} from '@direct-sales/domain';
import { onePage, sampleProduct } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { press, renderScreen } from '../../test/render-app';

const AT = '2026-03-02T15:00:00.000Z';
const params = { orderId: 'order-1' };

/** Three of a $20 product, paid by card and in cash. */
function paidOrder({ deliveredQty = 0, fulfillment = 'inventory' }: Partial<Order['lines'][number]> = {}): Order {
  const line = newLine(sampleProduct(), { id: 'line-1', qty: 3, unitCents: 2000, fulfillment, deliveredQty });
  const payment = (method: Payment['method'], amountCents: number): Payment => ({
    ...{ id: method, orderId: params.orderId, method, amountCents, status: 'succeeded', at: AT },
    ...{ viaGateway: method === 'card', label: null, providerRef: null, failure: null, deliver: false },
  });
  const order = blankOrder({ id: params.orderId, number: 7, kind: 'customer', createdAt: AT });
  const payments = [payment('cash', 3000), payment('card', 3000)];
  return withProgress({ ...order, ...computeTotals({ lines: [line] }), contactName: 'Maya Chen', payments }, AT);
}

const wait = { lineId: 'line-1', productId: 'product-1', name: 'Rose lip balm', qty: 1, dropship: false };
const waitingFor = [{ ...wait, reason: 'onItsWay' as const }];

test('the queue names only the units that are still to deliver', async () => {
  const answers = { listFulfillmentQueue: onePage({ ...paidOrder({ deliveredQty: 1 }), waitingFor }) };
  await renderScreen('Orders', { params: { view: 'queue' }, answers });
  expect(screen.getByText('2 × Rose lip balm')).toBeTruthy();
});

test('the queue says what an order waits for, and delivery starts from the units that are here', async () => {
  const order = paidOrder({ fulfillment: 'openOrder' });
  const api = await renderScreen('Orders', {
    params: { view: 'queue' },
    answers: {
      listFulfillmentQueue: onePage({ ...order, waitingFor }),
      getOrder: order,
      getOrderProgress: { waitingFor, timeline: [] },
      deliverOrder: order,
    },
  });
  expect(screen.getByText('1 × Rose lip balm on the way')).toBeTruthy();
  await press(/Maya Chen/);
  await press('Deliver');
  await press('Mark 2 units delivered');
  expect(api.callsTo('deliverOrder')).toMatchObject([{ body: { lines: [{ lineId: 'line-1', qty: 2 }] } }]);
});

test('a return tells delivered units from the others, and says where the money goes', async () => {
  const order = paidOrder({ deliveredQty: 1 });
  const api = await renderScreen('Return', {
    params,
    answers: { getOrder: order, returnOrder: { refundCents: 6000, order } },
  });
  await press('Select everything');
  expect(screen.getByText(/You hand back \$30\.00: Cash\.\s+\$30\.00 goes back to Card\./)).toBeTruthy();
  await press('Return 3 units');
  const lines = [
    { qty: 1, delivered: true, restock: true },
    { qty: 2, delivered: false },
  ];
  expect(api.callsTo('returnOrder')).toMatchObject([{ body: { lines } }]);
});

test('a screen that the order’s state forbids says why', async () => {
  await renderScreen('Return', { params, answers: { getOrder: { ...paidOrder(), status: 'cancelled' } } });
  expect(screen.getByText('This order was cancelled, so nothing on it can be returned.')).toBeTruthy();
});

test('Void stays after a return, and says that the refund she still owes goes with it', async () => {
  const { order } = takeBack(paidOrder(), [{ lineId: 'line-1', qty: 2, restock: true }]);
  const getOrder = withProgress(refundExcess(order, { at: AT, newId: () => String(Math.random()) }), AT);
  await renderScreen('OrderDetail', {
    params,
    answers: { getOrder, getOrderProgress: { waitingFor: [], timeline: [] } },
  });
  await press('Void Cash $30.00');
  expect(screen.getByText(/The refund of \$10\.00 is no longer due\. \$20\.00 becomes due again\./)).toBeTruthy();
  expect(screen.getByText(/leaves your sales and sales tax of Mar 2, 2026/)).toBeTruthy();
});

test('undoing a return that came off a debt since paid says that the order is unpaid again', async () => {
  const payments = paidOrder().payments.map((payment) => ({ ...payment, amountCents: 2000 }));
  const owing = withProgress({ ...paidOrder(), payments }, AT);
  const { order } = takeBack(owing, [{ lineId: 'line-1', qty: 1, restock: true }]);
  const getOrder = withProgress(withReturnNoted(owing, order, AT), AT);
  await renderScreen('OrderDetail', {
    params,
    answers: { getOrder, getOrderProgress: { waitingFor: [], timeline: [] } },
  });
  await press('More actions');
  await press('Undo last return');
  expect(await screen.findByText(/\$20\.00 becomes due again\. The order leaves your sales/)).toBeTruthy();
});
