import { useConfirm } from '@direct-sales/ui-kit';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/** How long leaving waits for a save's outcome before she is asked. */
const PATIENCE_MS = 1000;

/** Says whether what she typed may be left. `saving` is a save under way, which resolves to whether it worked. */
export function useMayLeave(): (saving?: Promise<boolean>) => Promise<boolean> {
  const confirm = useConfirm();
  return async (saving) => {
    if (!saving) {
      return confirm({
        title: 'Discard your changes?',
        message: 'What you typed has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      });
    }
    const saved = await Promise.race([saving, new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS))]);
    return (
      saved ??
      confirm({
        title: 'Still saving',
        message: 'If you leave now and the save fails, what you typed is lost.',
        confirmLabel: 'Leave',
        cancelLabel: 'Wait',
        answeredBy: saving,
      })
    );
  };
}

/** Asks before the screen closes with unsaved changes. During a save it closes once that has worked. */
export function useLeaveGuard(unsaved: boolean, saving?: () => Promise<boolean> | undefined): void {
  const navigation = useNavigation();
  const mayLeave = useMayLeave();
  // Her Back and the save's own may both be waiting.
  const left = useRef(false);
  usePreventRemove(unsaved, async ({ data: { action } }) => {
    if (!(await mayLeave(saving?.())) || left.current) return;
    left.current = true;
    navigation.dispatch(action);
  });
}
