import { sampleChanges, sampleProduct } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { press, renderScreen, type, wait } from '../../test/render-app';

const products = [
  sampleProduct({ id: 'mascara', sku: 'M', name: 'Mascara', barcode: '42100005264', shared: true, available: 0 }),
  sampleProduct({ id: 'balm', sku: 'B', name: 'Balm', barcode: '012345678905' }),
  sampleProduct({ id: 'toner', sku: 'T', name: 'Toner', barcode: '0012345678905' }),
];

async function scan(code: string): Promise<void> {
  await renderScreen('CountMode', { answers: { listChanges: sampleChanges({ products }) } });
  await press('Scan a barcode');
  type('Barcode or SKU', code);
  await press('Look up');
  await wait(500);
}

test('a UPC-E scan reaches a shared product that she has never stocked, whose UPC lost its zero', async () => {
  await scan('04252614');
  expect(await screen.findByText('Matches the 0 expected')).toBeTruthy();
});

test('a scan takes neither of two older products that share a barcode', async () => {
  await scan('012345678905');
  expect(screen.getByText(/^Balm and Toner both have the code/)).toBeTruthy();
  expect(screen.queryByText(/^Matches the/)).toBeNull();
});
