import { onePage, sampleChanges, sampleContact, sampleProduct, type FakeAnswers } from '@direct-sales/stand-ins';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ContactField, ProductPicker } from '.';
import { press, renderPart, renderScreen, type, wait } from '../test/render-app';

jest.mock('../device/Scanner', () => jest.requireActual('../device/Scanner.web'));

const balm = sampleProduct({ barcode: '0123' });
const creme = sampleProduct({ id: 'product-2', sku: 'CR-1', name: 'Night crème', available: 0 });
const answers: FakeAnswers = {
  listProducts: ({ query }) => (query?.code ? onePage(balm) : onePage(creme, balm)),
  listRecentProducts: onePage(balm),
};

function Cart() {
  const [cart, setCart] = useState<Record<string, number>>({});
  return (
    <ProductPicker
      visible
      onClose={jest.fn()}
      qtyOf={(id) => cart[id] ?? 0}
      onChangeQty={({ id }, qty) => setCart({ ...cart, [id]: qty })}
    />
  );
}

function Customer() {
  const [id, setId] = useState<string>();
  return (
    <ContactField label="Customer" noneLabel="Walk-up sale" value={id} onChange={(contact) => setId(contact?.id)} />
  );
}

test('recent products come first, and each tap adds a unit', async () => {
  await renderPart(Cart, { answers });
  expect(screen.getAllByText(/balm|crème/).map((name) => name.props.children)).toEqual([balm.name, creme.name]);
  await press(/^Rose lip balm/);
  await press('Increase Rose lip balm');
  expect(screen.getByRole('button', { name: 'Rose lip balm, 2' })).toBeTruthy();
});

test('offline, search and scanning use the phone’s copy', async () => {
  const api = await renderScreen('Home', {
    answers: { ...answers, listChanges: sampleChanges({ products: [balm, creme] }) },
  });
  screen.unmount();
  api.offline = true;
  await renderPart(Cart, { api });
  type('Search products', 'creme');
  await wait(200);
  await wait();
  expect(screen.getByText('Night crème')).toBeTruthy();
  expect(screen.queryByText('Rose lip balm')).toBeNull();

  await press('Scan a barcode');
  type('Barcode or SKU', '0123');
  await press('Look up');
  expect(screen.getByText('Added Rose lip balm')).toBeTruthy();
});

test('a contact is added in place, starting from the name she searched for', async () => {
  const maya = sampleContact();
  const api = await renderPart(Customer, { answers: { createContact: maya, getContact: maya } });
  await press('Customer, Walk-up sale');
  type('Search contacts', 'Maya Chen');
  await press(/^New contact/);
  await press('Add contact');
  expect(api.callsTo('createContact')[0]?.body).toEqual({ name: 'Maya Chen', phone: null, email: null });
  expect(screen.getByRole('button', { name: 'Customer, Maya Chen' })).toBeTruthy();
});
