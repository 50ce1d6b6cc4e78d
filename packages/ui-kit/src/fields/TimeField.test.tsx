import { fireEvent, render, screen } from '@testing-library/react-native';

import { KitProvider } from '../KitProvider';
import { TimeField } from './TimeField';

test.each([
  [['12', 'AM'], '00:30'],
  [['12'], '12:30'],
  [['9', ':05'], '21:05'],
])('from 6:30 PM, choosing %j gives %s', (choices, expected) => {
  const onChange = jest.fn();
  render(<TimeField label="Starts" value="18:30" onChange={onChange} />, { wrapper: KitProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Starts, 6:30 PM' }));
  for (const name of choices) fireEvent.press(screen.getByRole('radio', { name }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange).toHaveBeenCalledWith(expected);
});
