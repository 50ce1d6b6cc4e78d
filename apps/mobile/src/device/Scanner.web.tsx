import type { ReactElement } from 'react';
import { TypedCodeField } from './TypedCodeField';
import type { ScannerProps } from './types';

/** expo-camera would fetch its decoder from another host, so a browser takes typed codes only. */
export function Scanner({ onScan }: ScannerProps): ReactElement {
  return <TypedCodeField autoFocus onScan={onScan} />;
}
