import { ApiError } from '@direct-sales/api-client';
import type { WholesaleCart } from '@direct-sales/contract';
import { onePage, type FakeApi } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, wait } from '../../test/render-app';
import { sampleLine, sampleOrder } from '../../test/sample-orders';

const NAMES = ['Balm', 'Cream', 'Soap'];
const lineOf = (name: string) => sampleLine({ id: name, productId: name, name, qty: 2, tag: 'manual' });
const past = sampleOrder(NAMES.map(lineOf), { kind: 'wholesale', status: 'completed' });

/** The past order, with a server whose cart gets each product unless `refuse` throws. */
async function openPastOrder(refuse?: (productId: string) => void): Promise<{ api: FakeApi; added: string[] }> {
  const added: string[] = [];
  const cart = (): WholesaleCart => ({
    ...sampleOrder(added.map(lineOf), { id: 'cart-1', kind: 'wholesale' }),
    ...{ rows: [], couponCodes: [], couponProblems: [], moreProducts: 0 },
  });
  const api = await renderScreen('OrderDetail', {
    params: { orderId: past.id },
    answers: {
      getOrder: past,
      getOrderProgress: { waitingFor: [], timeline: [] },
      listCoupons: onePage(),
      getWholesaleCart: cart,
      addToWholesaleCart({ body: { productId } }) {
        refuse?.(productId);
        added.push(productId);
        return cart();
      },
    },
  });
  return { api, added };
}

async function orderAgain(): Promise<void> {
  await press('More actions');
  await press('Order again');
  await wait();
}

test('a discontinued product is left out by name, and the rest are ordered', async () => {
  const { added } = await openPastOrder((productId) => {
    if (productId === 'Cream') throw new ApiError(409, { code: 'discontinued', message: 'Cream is discontinued.' });
  });
  await orderAgain();
  expect(added).toEqual(['Balm', 'Soap']);
  expect(screen.getByText(/Added 4 units by hand\..*Cream/)).toBeTruthy();
});

test('a second tap while the first is at work orders nothing twice', async () => {
  const { api, added } = await openPastOrder();
  api.delayMs = 3000;
  await orderAgain();
  api.delayMs = 5000;
  await orderAgain();
  api.delayMs = 0;
  await wait(20_000);
  expect(added).toEqual(NAMES);
});

test('a refusal on the way says how far it got, and the next tap adds the rest', async () => {
  let failing = true;
  const { added } = await openPastOrder((productId) => {
    if (failing && productId === 'Cream') throw new ApiError(422, { code: 'invalid', message: 'Too many.' });
  });
  await orderAgain();
  expect(screen.getByText(/Only 2 units got into the cart/)).toBeTruthy();

  failing = false;
  await orderAgain();
  expect(added).toEqual(NAMES);
});
