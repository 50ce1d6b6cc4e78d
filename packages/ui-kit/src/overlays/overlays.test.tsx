import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { Button } from '../basics/Button';
import { KitProvider } from '../KitProvider';
import { Page } from '../page/Page';
import { useConfirm, useToast } from './requests';
import { Sheet } from './Sheet';

const QUESTION = { title: 'Delete this?', confirmLabel: 'Delete' };
const press = (name: string): void => fireEvent.press(screen.getByRole('button', { name }));

const OnPage = ({ children }: { children: ReactNode }): ReactNode => (
  <KitProvider>
    <Page>{children}</Page>
  </KitProvider>
);

function Asker({ onAnswer }: { onAnswer: (agreed: boolean) => void }): ReactNode {
  const confirm = useConfirm();
  return (
    <Sheet visible title="Edit" onClose={jest.fn()}>
      <Button label="Ask" onPress={() => confirm(QUESTION).then(onAnswer)} />
    </Sheet>
  );
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('over a sheet, %s answers the question with %s', async (button, expected) => {
  const onAnswer = jest.fn();
  render(<Asker onAnswer={onAnswer} />, { wrapper: KitProvider });
  press('Ask');
  await act(async () => press(button));
  expect(onAnswer).toHaveBeenCalledWith(expected);
  expect(screen.queryByText(QUESTION.title, { includeHiddenElements: true })).toBeNull();
});

test('a toast offers undo once, and leaves by itself', () => {
  const onUndo = jest.fn();
  const { result } = renderHook(useToast, { wrapper: OnPage });
  act(() => result.current('Removed', { onUndo }));
  press('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();

  act(() => result.current('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(10_000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test.each([
  ['success', 0],
  ['danger', 1],
] as const)('after a touch elsewhere, a %s toast shows %i times', (tone, times) => {
  function Saver(): ReactNode {
    const toast = useToast();
    return <Button label="Save" onPress={() => toast('Outcome', { tone })} />;
  }
  render(<Saver />, { wrapper: OnPage });
  press('Save');
  expect(screen.getByText('Outcome')).toBeOnTheScreen();
  fireEvent(screen.getByText('Save'), 'touchStart');
  expect(screen.queryAllByText('Outcome')).toHaveLength(times);
});
