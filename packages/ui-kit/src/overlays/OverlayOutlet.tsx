import type { ReactNode } from 'react';

import { ActionMenu } from './ActionMenu';
import { ConfirmDialog } from './ConfirmDialog';
import { useShownOverlays } from './shown';
import { Toast } from './Toast';

/**
 * Draws the toast, the question and the action sheet, if its layer is the one in front. Every modal has an outlet,
 * because it covers the app's own, and because iOS presents a second modal only from inside the first.
 */
export function OverlayOutlet({ layer }: { layer?: string }): ReactNode {
  const { layers, toast, question, menu } = useShownOverlays();
  if (layers.at(-1) !== layer) return null;
  return (
    <>
      {toast && <Toast toast={toast} />}
      {menu && <ActionMenu {...menu} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
