import { act, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Screen } from '../components';
import { renderPart } from '../test/render-app';

function Selecting(): ReactElement {
  const [count, setCount] = useState(2);
  return <Screen title="Items" selection={count ? { count, actions: [], onClear: () => setCount(0) } : undefined} />;
}

test('on Android, the back button clears a selection before it leaves the screen', async () => {
  const listeners: (() => unknown)[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    const listener = handler as () => unknown;
    listeners.unshift(listener);
    return { remove: () => void listeners.splice(listeners.indexOf(listener), 1) };
  });
  const pressBack = (): boolean => listeners.some((listener) => listener());
  await renderPart(Selecting);

  act(() => void pressBack());
  expect(screen.getByText(Platform.OS === 'android' ? 'Items' : '2 selected')).toBeOnTheScreen();
  expect(pressBack()).toBe(false);
});
