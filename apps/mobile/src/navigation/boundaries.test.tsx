import { onePage, sampleProduct } from '@direct-sales/stand-ins';
import { KitProvider, Text } from '@direct-sales/ui-kit';
import { render, screen } from '@testing-library/react-native';
import { press, renderScreen } from '../test/render-app';
import { AppBoundary } from './boundaries';

let mockBroken = false;

function MockFragile() {
  'use no memo';
  if (mockBroken) throw new Error('Cannot draw');
  return <Text>Whole</Text>;
}

// The cart draws these rows once it has a line.
jest.mock('../screens/Selling/builder/DetailRows', () => ({ DetailRows: () => <MockFragile /> }));

beforeEach(() => {
  mockBroken = true;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

async function breakASale(): Promise<void> {
  const balm = sampleProduct();
  await renderScreen('OrderBuilder', { answers: { listProducts: onePage(balm), listCoupons: onePage<never>() } });
  await press(new RegExp(balm.name));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  mockBroken = false;
}

test('a sale that fails to draw comes back with its cart', async () => {
  await breakASale();
  await press('Try again');
  expect(screen.getByRole('button', { name: 'Total $20.00' })).toBeOnTheScreen();
});

test('she can leave a screen that fails, and its draft waits for her', async () => {
  await breakASale();
  await press('Go back');
  await press('New sale');
  expect(screen.getByRole('button', { name: /^(Total \$20.00|Resume: 1 draft)$/ })).toBeOnTheScreen();
});

test('a failure outside any screen can be tried again', async () => {
  render(
    <AppBoundary>
      <MockFragile />
    </AppBoundary>,
    { wrapper: KitProvider },
  );
  mockBroken = false;
  await press('Try again');
  expect(screen.getByText('Whole')).toBeOnTheScreen();
});
