import { Sheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Scanner } from '../device/Scanner';
import type { ScannerProps } from '../device/types';

/** Reads barcodes until it is closed. */
export function ScanSheet({
  onScan,
  ...sheet
}: ScannerProps & { visible: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet title="Scan a barcode" {...sheet}>
      <Scanner onScan={onScan} />
    </Sheet>
  );
}
