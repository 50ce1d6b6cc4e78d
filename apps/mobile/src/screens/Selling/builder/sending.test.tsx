import { onePage, sampleProduct } from '@direct-sales/stand-ins';
import { fireEvent, screen } from '@testing-library/react-native';
import { OutboxSender } from '../../../services/OutboxSender';
import { useAppSelector } from '../../../store';
import { selectDrafts } from '../../../store/drafts';
import { press, renderPart, renderScreen, wait } from '../../../test/render-app';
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

/** The picker has a button of its own, in front of the cart's. */
async function takePayment() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Take payment' }).at(-1)!);
  await wait();
}

async function goBackAndAddOne() {
  await press('Back');
  await press(/Add products/);
  await press('Increase Rose lip balm');
}

test('a unit that is added while the order is on its way is not lost', async () => {
  const api = await renderScreen('OrderBuilder', { params, answers });
  await press(/Rose lip balm/);
  api.delayMs = 8000;
  await takePayment();
  await goBackAndAddOne();
  api.delayMs = 0;
  await wait(8000);
  expect(screen.queryByText('Left to pay')).toBeNull();

  await takePayment();
  expect(api.callsTo('createOrder')).toHaveLength(1);
  expect(api.callsTo('updateOrder')).toMatchObject([{ body: { revision: 1, lines: [{ qty: 2 }] } }]);
});

test('a draft whose answer was lost becomes one order, even after a restart and a change', async () => {
  const api = await renderScreen('OrderBuilder', { params, answers });
  await press(/Rose lip balm/);
  api.losingAnswers = true;
  await takePayment();
  await goBackAndAddOne();
  screen.unmount();

  api.losingAnswers = false;
  await renderScreen('OrderBuilder', { params, api });
  await takePayment();
  const [first, second] = api.callsTo('createOrder');
  expect(second).toEqual(first);
  expect(api.callsTo('updateOrder')).toMatchObject([{ params: { id: one.id }, body: { lines: [{ qty: 2 }] } }]);
  expect(await screen.findByText('Left to pay')).toBeTruthy();
});

test('a sale whose answer was lost is no longer a draft once it is an order', async () => {
  const api = await renderScreen('OrderBuilder', { params, answers });
  await press(/Rose lip balm/);
  api.losingAnswers = true;
  await takePayment();
  screen.unmount();

  let drafts: unknown[] = [];
  function Part() {
    drafts = useAppSelector(selectDrafts);
    return <OutboxSender />;
  }
  await renderPart(Part, { api });
  expect(drafts).toHaveLength(1);
  screen.unmount();
  api.losingAnswers = false;
  await renderPart(Part, { api });
  expect(drafts).toEqual([]);
  expect(new Set(api.callsTo('createOrder').map((call) => call.idempotencyKey)).size).toBe(1);
});
