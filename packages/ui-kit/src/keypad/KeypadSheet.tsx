import { useState, type ReactNode } from 'react';

import { Button } from '../basics/Button';
import { Sheet } from '../overlays/Sheet';
import { Keypad } from './Keypad';
import { KeypadDisplay } from './KeypadDisplay';
import type { NumberFormat } from './typing';

interface KeypadSheetProps extends NumberFormat {
  visible: boolean;
  title: string;
  subtitle?: string;
  initialValue?: string;
  prefix?: string;
  suffix?: string;
  /** Under the figure. A function can answer what is typed, as with change due. */
  hint?: string | ((text: string) => string | undefined);
  /** Returns what is wrong with the text, which is then shown and not submitted. */
  validate?: (text: string) => string | null | undefined;
  /** A refusal from elsewhere, such as the server. It shows for as long as the text is what was submitted. */
  error?: string | null;
  /** Said in place of submitting, where there was no `initialValue` and nothing is typed. */
  required?: string;
  submitLabel?: string;
  submitting?: boolean;
  /** Gets the text as shown, so "0" when nothing is typed. Closing the sheet is up to the caller. */
  onSubmit: (text: string) => void;
  onClose: () => void;
  /** Between the figure and the keys. A function can offer shortcuts that set the text. */
  children?: ReactNode | ((text: string, setText: (text: string) => void) => ReactNode);
}

function KeypadEntry(props: KeypadSheetProps): ReactNode {
  const { title, hint, children, submitting } = props;
  const [text, setText] = useState(props.initialValue ?? '');
  const [problem, setProblem] = useState<string | null>();
  const [submitted, setSubmitted] = useState(text);

  function change(next: string): void {
    setText(next);
    setProblem(null);
  }

  function submit(): void {
    if (submitting) return;
    const entered = text.replace(/\.$/, '') || '0';
    const isBlank = text === '' && props.initialValue === undefined;
    const found = (isBlank && props.required) || props.validate?.(entered);
    setSubmitted(text);
    setProblem(found);
    if (!found) props.onSubmit(entered);
  }

  return (
    <>
      <KeypadDisplay
        label={title}
        value={text}
        prefix={props.prefix}
        suffix={props.suffix}
        error={problem || (text === submitted ? props.error : null)}
        hint={typeof hint === 'function' ? hint(text) : hint}
      />
      {typeof children === 'function' ? children(text, change) : children}
      <Keypad value={text} onChange={change} onSubmit={submit} decimals={props.decimals} />
      <Button label={props.submitLabel ?? 'Save'} loading={submitting} onPress={submit} />
    </>
  );
}

/** A sheet that asks for one number. It starts from `initialValue` each time it opens. */
export function KeypadSheet(props: KeypadSheetProps): ReactNode {
  return (
    <Sheet visible={props.visible} title={props.title} subtitle={props.subtitle} onClose={props.onClose}>
      <KeypadEntry {...props} />
    </Sheet>
  );
}
