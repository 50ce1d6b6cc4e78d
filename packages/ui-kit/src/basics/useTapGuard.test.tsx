import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';

import { FieldMessage } from '../fields/FieldFrame';
import { Stepper } from '../fields/Stepper';
import { KeypadSheet } from '../keypad/KeypadSheet';
import { KitProvider } from '../KitProvider';
import { Button } from './Button';

function tap(name: string, thenMs = 1000): void {
  const button = screen.getByRole('button', { name });
  fireEvent(button, 'pressIn');
  fireEvent.press(button);
  act(() => jest.advanceTimersByTime(thenMs));
}

function Steps({ as, onDone }: { as: 'new' | 'renamed'; onDone: () => void }): ReactNode {
  const [label, setLabel] = useState('First');
  return (
    <Button
      key={as === 'new' ? label : as}
      label={label}
      onPress={label === 'First' ? () => setLabel('Second') : onDone}
    />
  );
}

function Asking({ onSubmit, onBeneath }: { onSubmit?: (text: string) => void; onBeneath?: () => void }): ReactNode {
  const [open, setOpen] = useState(false);
  function submit(text: string): void {
    setOpen(false);
    onSubmit?.(text);
  }
  return (
    <>
      <Button label="Open" onPress={() => setOpen(true)} />
      <Button label="Beneath" onPress={() => onBeneath?.()} />
      <KeypadSheet visible={open} title="Units" onSubmit={submit} onClose={() => setOpen(false)} />
    </>
  );
}

describe.each([80, 350])('a second tap after %i ms', (gap) => {
  test.each(['new', 'renamed'] as const)('misses a %s button, which takes the next', (as) => {
    const onDone = jest.fn();
    render(<Steps as={as} onDone={onDone} />, { wrapper: KitProvider });
    tap('First', gap);
    tap('Second');
    expect(onDone).not.toHaveBeenCalled();
    tap('Second');
    expect(onDone).toHaveBeenCalledTimes(1);
  });

  test('misses what lies beneath an opening sheet, which is not drawn again for that', () => {
    const onBeneath = jest.fn();
    render(<Asking onBeneath={onBeneath} />, { wrapper: KitProvider });
    const beneath = screen.getByRole('button', { name: 'Beneath' });
    tap('Open', gap);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(beneath).toBeEnabled();
    fireEvent.press(beneath);
    act(() => jest.advanceTimersByTime(1000));
    expect(onBeneath).not.toHaveBeenCalled();
  });

  test('misses what a closing sheet uncovers', () => {
    const onBeneath = jest.fn();
    render(<Asking onBeneath={onBeneath} />, { wrapper: KitProvider });
    tap('Open');
    tap('Save', gap);
    tap('Beneath');
    expect(onBeneath).not.toHaveBeenCalled();
  });
});

test('quick taps all count on a keypad, its button, and a control that was already there', () => {
  const [onSubmit, onBeneath] = [jest.fn(), jest.fn()];
  render(<Asking onSubmit={onSubmit} onBeneath={onBeneath} />, { wrapper: KitProvider });
  for (const name of ['Beneath', 'Beneath', 'Open', '1', '1', '2']) tap(name, 80);
  tap('Save');
  expect(onBeneath).toHaveBeenCalledTimes(2);
  expect(onSubmit).toHaveBeenCalledWith('112');
});

test('a stepper takes quick taps, but not once its minus has become a bin', () => {
  const onRemove = jest.fn();
  function Units(): ReactNode {
    const [value, setValue] = useState(3);
    return <Stepper label="Rose" min={1} value={value} onChange={setValue} onRemove={onRemove} />;
  }
  render(<Units />, { wrapper: KitProvider });
  tap('Decrease Rose', 80);
  tap('Decrease Rose', 80);
  tap('Remove Rose');
  expect(onRemove).not.toHaveBeenCalled();
});

test('a double tap on Save does not answer the objection that its first half raised', () => {
  const onKeep = jest.fn();
  function Conflict(): ReactNode {
    const [error, setError] = useState<string>();
    return (
      <>
        <FieldMessage error={error} />
        <Button label="Save" onPress={error ? onKeep : () => setError('Save again to keep yours.')} />
      </>
    );
  }
  render(<Conflict />, { wrapper: KitProvider });
  tap('Save', 200);
  tap('Save');
  expect(onKeep).not.toHaveBeenCalled();
});
