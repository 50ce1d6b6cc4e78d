import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';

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

test('a sheet over a sheet presents no view controller on iOS', () => {
  render(sheet('Outer'), { wrapper: KitProvider });
  screen.rerender(sheet('Outer', sheet('Inner')));
  expect(screen.getByText('Inner')).toBeOnTheScreen();
  expect(modals()).toBe(IOS ? 0 : 2);
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(IOS ? 2 : 0);
});

test('a sheet that replaces another shows at once', () => {
  render(sheet('First'), { wrapper: KitProvider });
  screen.rerender(sheet('Second'));
  expect(modals()).toBe(IOS ? 0 : 1);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('when the keyboard shortens a sheet, it scrolls to the focused field', () => {
  const at = (y: number, height: number) => ({
    measureInWindow: (measured: (...box: number[]) => void) => measured(0, y, 300, height),
  });
  jest.spyOn(KeyboardController, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(at(600, 44) as never);
  render(sheet('Long form'), { wrapper: KitProvider });
  const scroller = screen.UNSAFE_getByType(ScrollView);
  scroller.instance.getNativeScrollRef.mockReturnValue(at(100, 300));
  fireEvent(scroller, 'layout');
  expect(scroller.instance.scrollTo).toHaveBeenCalledWith({ y: 372, animated: false });
});
