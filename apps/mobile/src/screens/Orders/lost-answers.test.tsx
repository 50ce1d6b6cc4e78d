import { ApiError } from '@direct-sales/api-client';
import type { FakeApi } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, wait } from '../../test/render-app';
import { paidInCash, sampleLine, sampleOrder } from '../../test/sample-orders';

const params = { orderId: 'order-1' };
const threeUnits = (progress: { deliveredQty: number; returnedQty?: number }) =>
  paidInCash(sampleOrder([sampleLine({ qty: 3, ...progress })]));

/** The server acts on the press, its answer is lost, and the connection comes back. */
async function pressLosingAnswer(api: FakeApi, name: string): Promise<void> {
  api.losingAnswers = true;
  await press(name);
  api.losingAnswers = false;
  await wait(2500);
  await wait();
}

test('a return whose answer was lost is not offered again for the units that are left', async () => {
  const api = await renderScreen('Return', { params, answers: { getOrder: threeUnits({ deliveredQty: 3 }) } });
  await press('Increase Rose lip balm');
  await press('Increase Rose lip balm');
  const order = threeUnits({ deliveredQty: 3, returnedQty: 2 });
  api.answer({ returnOrder: { refundCents: 4000, order }, getOrder: order });
  await pressLosingAnswer(api, 'Return 2 units');

  const [first, ...again] = api.callsTo('returnOrder');
  expect(again).toEqual([first]);
  expect(screen.queryByRole('button', { name: /^Return \d/ })).toBeNull();
});

test('a delivery whose answer was lost is not offered again for the units that are left', async () => {
  const api = await renderScreen('Deliver', {
    params,
    answers: { getOrder: threeUnits({ deliveredQty: 0 }), getOrderProgress: { waitingFor: [], timeline: [] } },
  });
  await press('Decrease Rose lip balm');
  const order = threeUnits({ deliveredQty: 2 });
  api.answer({ deliverOrder: order, getOrder: order });
  await pressLosingAnswer(api, 'Mark 2 units delivered');

  const [first, ...again] = api.callsTo('deliverOrder');
  expect(again).toEqual([first]);
  expect(screen.queryByRole('button', { name: /^Mark \d/ })).toBeNull();
});

test('what she entered lapses when another device has returned those units', async () => {
  const api = await renderScreen('Return', { params, answers: { getOrder: threeUnits({ deliveredQty: 3 }) } });
  await press('Increase Rose lip balm');
  await press('Increase Rose lip balm');
  api.answer({
    getOrder: threeUnits({ deliveredQty: 3, returnedQty: 2 }),
    returnOrder() {
      throw new ApiError(409, { code: 'tooMany', message: 'Only 1 can be returned.' });
    },
  });
  await press('Return 2 units');

  expect(screen.getByText('Up to 1')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Return 0 units' })).toBeDisabled();
  expect(screen.getByText(/Part of this order was just returned/)).toBeTruthy();
});
