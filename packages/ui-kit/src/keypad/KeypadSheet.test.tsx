import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { KitProvider } from '../KitProvider';
import { KeypadSheet } from './KeypadSheet';

function open(props: Partial<ComponentProps<typeof KeypadSheet>>): jest.Mock {
  const onSubmit = jest.fn();
  render(<KeypadSheet visible title="Amount" onSubmit={onSubmit} onClose={jest.fn()} {...props} />, {
    wrapper: KitProvider,
  });
  return onSubmit;
}

function press(...names: string[]): void {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

test.each([
  ['the first digit replaces a prefilled value', { initialValue: '38.50', decimals: 2 }, ['4', '0'], '40'],
  ['backspace edits a prefilled value', { initialValue: '125' }, ['Backspace', '9'], '129'],
  [
    'money takes one point and two decimals',
    { decimals: 2 },
    ['Decimal point', '1', 'Decimal point', '2', '3'],
    '0.12',
  ],
  ['a trailing point is dropped', { decimals: 2 }, ['7', 'Decimal point'], '7'],
  ['leading zeros are dropped', {}, ['0', '0', '5'], '5'],
  ['a cleared value is zero', { initialValue: '3' }, ['Clear'], '0'],
])('%s', (_, props, keys, expected) => {
  const onSubmit = open(props);
  press(...keys, 'Save');
  expect(onSubmit).toHaveBeenCalledWith(expected);
});

test('a refused value is explained and not submitted', () => {
  const onSubmit = open({ validate: (text) => (text === '0' ? 'Enter at least 1' : null) });
  press('Save');
  expect(screen.getByText('Enter at least 1')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();

  press('2', 'Save');
  expect(onSubmit).toHaveBeenCalledWith('2');
});

test('thousands are set apart on the display, and not in what is submitted', () => {
  const onSubmit = open({ initialValue: '14795.05', decimals: 2, prefix: '$' });
  expect(screen.getByText('$14,795.05')).toBeOnTheScreen();
  press('Save');
  expect(onSubmit).toHaveBeenCalledWith('14795.05');
});
