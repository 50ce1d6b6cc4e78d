import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { KitProvider } from '../KitProvider';
import { Sheet } from './Sheet';

const IOS = Platform.OS === 'ios';
const modals = (): number => screen.UNSAFE_queryAllByType(Modal).length;

function sheet(title: string, children?: ReactNode): ReactElement {
  return (
    <Sheet key={title} visible title={title} onClose={jest.fn()}>
      {children}
    </Sheet>
  );
}

test('a sheet over a sheet shares its modal on iOS, and hides it from the screen reader', () => {
  render(sheet('Outer'), { wrapper: KitProvider });
  screen.rerender(sheet('Outer', sheet('Inner')));
  expect(screen.getByText('Inner')).toBeOnTheScreen();
  expect(modals()).toBe(IOS ? 1 : 2);
  expect(screen.queryAllByText('Outer')).toHaveLength(IOS ? 0 : 1);
});

test('a sheet that replaces another waits on iOS until that one has gone', () => {
  render(sheet('First'), { wrapper: KitProvider });
  screen.rerender(sheet('Second'));
  expect(modals()).toBe(IOS ? 0 : 1);
  act(() => jest.advanceTimersByTime(50));
  expect(screen.getByText('Second')).toBeOnTheScreen();
});
