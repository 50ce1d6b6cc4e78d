import { useConfirm } from '@direct-sales/ui-kit';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Resolves to true when she agrees to lose what she typed. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
}

/** Asks before the screen closes with unsaved changes, unless `mayLeave` says at that moment that they are saved. */
export function useLeaveGuard(unsaved: boolean, mayLeave?: () => boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(unsaved, async ({ data: { action } }) => {
    if (mayLeave?.() || (await confirmDiscard())) navigation.dispatch(action);
  });
}
