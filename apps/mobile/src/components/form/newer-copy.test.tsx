import type { WholesaleCart } from '@direct-sales/contract';
import { onePage, sampleContact, sampleProduct, type FakeApi } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, type, wait } from '../../test/render-app';
import { sampleLine, sampleOrder } from '../../test/sample-orders';

const contact = sampleContact({ note: 'Likes rose' });
const params = { contactId: contact.id };

/** Opens the editor on the phone's saved copy, while the server's newer one is still on its way. */
async function editSavedCopy(): Promise<FakeApi> {
  const api = await renderScreen('ContactEditor', { params, answers: { getContact: contact, updateContact: contact } });
  screen.unmount();
  api.answer({ getContact: { ...contact, note: 'Allergic to rose' } });
  api.delayMs = 1000;
  return renderScreen('ContactEditor', { params, api });
}

test('a form that opened on a saved copy does not save that over the newer record', async () => {
  const api = await editSavedCopy();
  await wait(1500);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Allergic to rose');
  type('Name', 'Maya Lee');
  await press('Save');
  expect(api.callsTo('updateContact')[0]?.body).toEqual({ name: 'Maya Lee', was: { name: contact.name } });
});

test('the newer record takes away nothing that she has typed', async () => {
  await editSavedCopy();
  type('Name', 'Maya Lee');
  await wait(1500);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Lee');
});

test('the sales page shows the featured products of the newer record', async () => {
  const page = {
    ...{
      userId: 'user-1',
      url: 'http://server.test/p/dana',
      urlIsPublic: true,
      videoUrl: null,
      showParties: true,
      socialLinks: [],
    },
    ...{ featuredProductIds: [], featuredProducts: [] },
  };
  const api = await renderScreen('SalesPage', { answers: { getSalesPage: page } });
  screen.unmount();
  const balm = sampleProduct();
  api.answer({ getSalesPage: { ...page, featuredProductIds: [balm.id], featuredProducts: [balm] } });
  await renderScreen('SalesPage', { api });
  expect(screen.getByText(balm.name)).toBeTruthy();
});

test('a checkout that opened on the saved copy of an earlier cart places the present one', async () => {
  const balm = sampleProduct();
  const stock = { minQty: 0, qty: 0, incoming: 0, waiting: 0, requiredWaiting: 0, refillNeed: 0, refillQty: 0 };
  const cartOf = (id: string, qty: number): WholesaleCart => ({
    ...sampleOrder([sampleLine({ qty, tag: 'manual' })], { id, kind: 'wholesale' }),
    rows: [{ ...balm, ...stock, manualQty: qty, productId: balm.id, custom: false, needsCost: false }],
    ...{ couponCodes: [], couponProblems: [], moreProducts: 0 },
  });
  const api = await renderScreen('WholesaleCart', {
    answers: { getWholesaleCart: cartOf('earlier', 1), listCoupons: onePage() },
  });
  screen.unmount();
  const present = cartOf('present', 2);
  api.answer({ getWholesaleCart: present, updateOrder: present, checkOutWholesaleCart: present, getOrder: present });
  api.delayMs = 1000;
  await renderScreen('WholesaleCart', { api });
  await press('Checkout');
  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
  api.delayMs = 0;
  await wait(1500);

  expect(screen.queryByText('Order placed')).toBeNull();
  await press('Place order');
  expect(api.callsTo('updateOrder')).toMatchObject([{ params: { id: 'present' } }]);
  expect(api.callsTo('checkOutWholesaleCart')).toMatchObject([{ body: { expectedTotalCents: 4000 } }]);
  expect(await screen.findByText('Order placed')).toBeTruthy();
});
