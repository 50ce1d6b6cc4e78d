import { TextField } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import type { ScannerProps } from './types';

/** The next code must find the focus still here. The web and the phone each have their own word for that. */
const KEEP_FOCUS = { blurOnSubmit: false, submitBehavior: 'submit' };

/** Takes a code that she types, or that a scanner acting as a keyboard types and ends with Enter. */
export function TypedCodeField({
  onScan,
  autoFocus,
}: Pick<ScannerProps, 'onScan'> & { autoFocus?: boolean }): ReactElement {
  const [code, setCode] = useState('');

  function submit(): void {
    if (code.trim()) onScan(code.trim());
    setCode('');
  }

  return (
    <TextField
      {...KEEP_FOCUS}
      label="Barcode or SKU"
      kind="code"
      maxLength={64}
      autoFocus={autoFocus}
      value={code}
      onChange={setCode}
      onSubmit={submit}
      action={{ icon: 'arrow-right', label: 'Look up', onPress: submit }}
    />
  );
}
