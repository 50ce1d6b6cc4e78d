import { Sheet } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { CodesInView } from '../device/codes-in-view';
import { Scanner } from '../device/Scanner';

interface Props {
  /** Steps aside for another sheet, and comes back still knowing which codes were in view. */
  paused?: boolean;
  onScan: (code: string) => void;
  onClose: () => void;
}

/** Reads barcodes until it is closed. */
export function ScanSheet({ visible, ...props }: Props & { visible: boolean }): ReactElement | null {
  return visible ? <OpenScanSheet {...props} /> : null;
}

function OpenScanSheet({ paused, onScan, onClose }: Props): ReactElement {
  const [codes] = useState(() => new CodesInView());
  return (
    <Sheet visible={!paused} title="Scan a barcode" onClose={onClose}>
      <Scanner codes={codes} onScan={onScan} />
    </Sheet>
  );
}
