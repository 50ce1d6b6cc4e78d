import { onePage, sampleProduct } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, type } from '../../test/render-app';

const balm = sampleProduct();

test('a product of the shared catalog can go in either cart, and cannot be edited', async () => {
  const shared = { ...balm, source: 'corporate' as const, shared: true };
  await renderScreen('Catalog', { answers: { listProducts: onePage(shared), getProduct: { ...shared, parts: [] } } });
  await press(/^Rose lip balm/);
  expect(screen.getByRole('button', { name: 'Add to customer cart' })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Add to wholesale cart' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('an imported product with no SKU can be edited without one', async () => {
  const imported = { ...balm, sku: '', parts: [] };
  const answers = { getProduct: imported, updateProduct: imported };
  const api = await renderScreen('ProductEditor', { params: { productId: balm.id }, answers });
  type('Price', '12,50');
  await press('Save');
  const body = api.callsTo('updateProduct')[0]?.body;
  expect(body).toMatchObject({ priceCents: 1250 });
  expect(body).not.toHaveProperty('sku');
});
