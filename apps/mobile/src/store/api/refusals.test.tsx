import { ApiError } from '@direct-sales/api-client';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, wait } from '../../test/render-app';
import { paidInCash, sampleLine, sampleOrder } from '../../test/sample-orders';

const delivered = (deliveredQty: number) => paidInCash(sampleOrder([sampleLine({ qty: 3, deliveredQty })]));

test('a write that is refused because the books have moved on shows them as they are', async () => {
  const api = await renderScreen('Deliver', {
    params: { orderId: 'order-1' },
    answers: { getOrder: delivered(0), getOrderProgress: { waitingFor: [], timeline: [] } },
  });
  api.answer({
    getOrder: delivered(2),
    deliverOrder() {
      throw new ApiError(409, { code: 'tooMany', message: 'Only 1 is still due.' });
    },
  });
  await press('Mark 3 units delivered');
  await wait();
  expect(screen.getByText('1 to deliver')).toBeTruthy();
});
