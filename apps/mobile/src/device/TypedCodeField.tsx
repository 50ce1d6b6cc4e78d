import { TextField } from '@direct-sales/ui-kit';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { ScannerProps } from './types';

/** Takes a code that she types, or that a scanner acting as a keyboard types and ends with Enter. */
export function TypedCodeField({ onScan, autoFocus }: ScannerProps & { autoFocus?: boolean }): ReactElement {
  const [code, setCode] = useState('');
  const input = useRef<TextInput>(null);

  function submit(): void {
    if (code.trim()) onScan(code.trim());
    setCode('');
    // Enter takes the focus away just after this, and the next code must find it here again.
    setTimeout(() => input.current?.focus());
  }

  return (
    <TextField
      ref={input}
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
