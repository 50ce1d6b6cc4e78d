import type { FollowUp, FollowUpOutcome } from '@direct-sales/contract';
import { shiftDay } from '@direct-sales/domain';
import { useActionSheet, useToast, type Action } from '@direct-sales/ui-kit';
import { useDates } from '../../components';
import { openCall, openMail, openText } from '../../device/reach-out';
import { useAppDispatch, useUser } from '../../store';
import { markFollowUp } from './waiting-marks';
import { draftOf } from './wording';

export interface FollowUpActions {
  /** Text, call and e-mail, as far as she has the details. Each marks it as done. */
  waysOf: (followUp: FollowUp) => Action[];
  /** Offers done, put off and skip. */
  showMenu: (followUp: FollowUp) => void;
  reopen: (followUp: FollowUp) => void;
}

const DELAYS = { 'a day': 1, 'a week': 7, 'a month': 30 };

/** Call it in the screen: a row is gone before its "Undo" is tapped. */
export function useFollowUpActions(): FollowUpActions {
  const [toast, showActions, dates, dispatch] = [useToast(), useActionSheet(), useDates(), useAppDispatch()];
  const { displayName } = useUser();
  const today = dates.today();

  function mark(followUp: FollowUp, body: FollowUpOutcome, outcome: string): void {
    const { name, status, putOffTo } = followUp;
    dispatch(markFollowUp(followUp, body));
    toast(`${name}: ${outcome}`, { onUndo: () => dispatch(markFollowUp(followUp, { status, putOffTo })) });
  }
  const finish = (followUp: FollowUp): void => mark(followUp, { status: 'done' }, 'done');

  function waysOf(followUp: FollowUp): Action[] {
    const { phone, email } = followUp;
    const { subject, text } = draftOf(followUp, displayName, today);
    const opened = (): void => finish(followUp);
    const noApp = (): void => toast('This device has no app for that.', { tone: 'danger' });
    const through = (open: () => Promise<void>) => (): void => void open().then(opened, noApp);

    const ways: Action[] = [];
    if (phone) {
      ways.push({ label: 'Text', icon: 'message-text-outline', onPress: through(() => openText(phone, text)) });
      ways.push({ label: 'Call', icon: 'phone-outline', onPress: through(() => openCall(phone)) });
    }
    if (email)
      ways.push({ label: 'E-mail', icon: 'email-outline', onPress: through(() => openMail(email, subject, text)) });
    return ways;
  }

  function showMenu(followUp: FollowUp): void {
    const { name, dueOn } = followUp;
    const delays = Object.entries(dueOn ? DELAYS : {}).map(([delay, days]): Action => {
      const putOffTo = shiftDay(dueOn && dueOn > today ? dueOn : today, days);
      const onPress = (): void => mark(followUp, { status: 'open', putOffTo }, `put off to ${dates.date(putOffTo)}`);
      return { label: `Put off for ${delay}`, icon: 'clock-outline', onPress };
    });
    showActions({
      title: name,
      actions: [
        { label: 'Mark as done', icon: 'check', onPress: () => finish(followUp) },
        ...delays,
        { label: 'Skip this one', icon: 'close', onPress: () => mark(followUp, { status: 'skipped' }, 'skipped') },
      ],
    });
  }

  // It is given a day of its own, since one that came by itself may have lapsed meanwhile.
  function reopen(followUp: FollowUp): void {
    const { dueOn } = followUp;
    mark(followUp, { status: 'open', putOffTo: dueOn && dueOn > today ? dueOn : today }, 'back on your list');
  }

  return { waysOf, showMenu, reopen };
}
