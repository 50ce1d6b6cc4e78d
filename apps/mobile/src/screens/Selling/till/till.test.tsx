import { onePage, sampleProduct } from '@direct-sales/stand-ins';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderScreen, wait } from '../../../test/render-app';
import { sampleLine, sampleOrder } from '../../../test/sample-orders';

const answers = {
  listProducts: onePage(sampleProduct({ available: 5 })),
  listCoupons: onePage<never>(),
  recordSale: { order: sampleOrder([sampleLine()]), notices: [] },
};

/** Jest's text is large, so the tenders are on the cart and not in the picker. */
async function fillCart() {
  await press(/Rose lip balm/);
  await press('Review cart');
}

async function sellForCash(taps = 1) {
  const cash = screen.getByRole('button', { name: /^Cash, exactly/ });
  for (let tap = 0; tap < taps; tap += 1) fireEvent.press(cash);
  await wait();
}

test('a one-tap sale is one call, with its time and the price that she saw', async () => {
  const api = await renderScreen('OrderBuilder', { answers });
  await fillCart();
  await sellForCash(2);
  expect(api.callsTo('recordSale')).toMatchObject([
    {
      body: {
        soldAt: expect.any(String),
        handOver: true,
        lines: [{ qty: 1, unitCents: 2000 }],
        payments: [{ method: 'cash', amountCents: 2000 }],
      },
    },
  ]);
});

test('a sale that leaves money owing can be opened after a restart with no signal', async () => {
  const order = { ...answers.recordSale.order, status: 'awaitingPayment' as const, frozen: true, balanceCents: 500 };
  const api = await renderScreen('OrderBuilder', { answers: { ...answers, recordSale: { order, notices: [] } } });
  await fillCart();
  await sellForCash();
  screen.unmount();
  api.offline = true;
  await renderScreen('OrderDetail', { api, params: { orderId: order.id } });
  expect(screen.getByRole('button', { name: 'Take payment · $5.00' })).toBeTruthy();
});

test('when the answer is lost she sells on, and that sale is sent again as it was', async () => {
  const api = await renderScreen('OrderBuilder', { answers });
  await fillCart();
  api.losingAnswers = true;
  await sellForCash();
  expect(screen.getByText(/^No answer yet: \$20.00, Cash/)).toBeTruthy();
  await press('Undo');
  expect(screen.getByText(/This sale has left your phone/)).toBeTruthy();

  api.losingAnswers = false;
  await wait(6000);
  expect(screen.getByText(/^Recorded as #/)).toBeTruthy();
  const [first, ...again] = api.callsTo('recordSale');
  expect(again.at(-1)).toEqual(first);
});
