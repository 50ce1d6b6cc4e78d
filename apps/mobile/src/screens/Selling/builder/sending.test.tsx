import { onePage, sampleProduct } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, wait } from '../../../test/render-app';
import { sampleLine, sampleOrder } from '../../../test/sample-orders';

const params = { draftId: 'draft-1' };
const one = sampleOrder([sampleLine()], { revision: 1 });
const two = sampleOrder([sampleLine({ qty: 2 })], { revision: 2 });
const answers = {
  listProducts: onePage(sampleProduct()),
  listCoupons: onePage<never>(),
  listCards: onePage<never>(),
  getMerchant: { status: 'none', gatewayConnected: false, cardPageUrl: null, testPaymentsUrl: null } as const,
  createOrder: one,
  getOrder: one,
  updateOrder: two,
};

test('a unit that is added while the order is on its way is not lost', async () => {
  const api = await renderScreen('OrderBuilder', { params, answers });
  await press(/Rose lip balm/);
  api.delayMs = 1000;
  await press('Take payment');
  await press('Increase Rose lip balm');
  api.delayMs = 0;
  await wait(1500);
  expect(screen.queryByText('Left to pay')).toBeNull();

  await press('Take payment');
  expect(api.callsTo('createOrder')).toHaveLength(1);
  expect(api.callsTo('updateOrder')).toMatchObject([{ body: { revision: 1, lines: [{ qty: 2 }] } }]);
});

test('a draft whose answer was lost becomes one order, even after a restart and a change', async () => {
  const api = await renderScreen('OrderBuilder', { params, answers });
  await press(/Rose lip balm/);
  api.losingAnswers = true;
  await press('Take payment');
  await press('Add products');
  await press('Increase Rose lip balm');
  screen.unmount();

  api.losingAnswers = false;
  await renderScreen('OrderBuilder', { params, api });
  await press('Take payment');
  const [first, second] = api.callsTo('createOrder');
  expect(second).toEqual(first);
  expect(api.callsTo('updateOrder')).toMatchObject([{ params: { id: one.id }, body: { lines: [{ qty: 2 }] } }]);
  expect(await screen.findByText('Left to pay')).toBeTruthy();
});
