import type { ReactNode } from 'react';

import { ActionMenu } from './ActionMenu';
import { ConfirmDialog } from './ConfirmDialog';
import { useShownInFront } from './shown';

/** Draws the question and the action sheet. Every modal has an outlet, because it covers the app's own. */
export function OverlayOutlet(): ReactNode {
  const menu = useShownInFront('menu');
  const question = useShownInFront('question');
  return (
    <>
      {menu && <ActionMenu {...menu} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
