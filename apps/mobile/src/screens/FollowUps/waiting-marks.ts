import type { FollowUp, FollowUpOutcome } from '@direct-sales/contract';
import { useDates } from '../../components';
import { entriesPut, useOutbox } from '../../store';
import { MARKS_GROUP, newEntry } from '../../store/outbox/entries';
import { sendWaiting } from '../../store/outbox/sending';
import type { AppThunk } from '../../store/thunk';

/** Puts what she did with a follow-up in the outbox, which sends it now or when there is a connection. */
export function markFollowUp({ id, name, status, dueOn }: FollowUp, body: FollowUpOutcome): AppThunk {
  return (dispatch) => {
    const options = { group: MARKS_GROUP, title: `Follow-up with ${name}`, memo: { status, dueOn } };
    dispatch(entriesPut([newEntry('markFollowUp', { params: { id }, body }, options)]));
    void dispatch(sendWaiting());
  };
}

type Standing = Pick<FollowUp, 'status' | 'dueOn'>;

interface WaitingMarks {
  /** A follow-up as it will stand once they are sent. */
  marked: (followUp: FollowUp) => FollowUp;
  isDue: (followUp: Standing) => boolean;
  /** How many more are due than the server knows of. */
  dueChange: number;
}

export function useWaitingMarks(): WaitingMarks {
  const today = useDates().today();
  const entries = useOutbox<'markFollowUp', Standing>('markFollowUp').filter(({ state }) => state === 'waiting');
  const isDue = ({ status, dueOn }: Standing): boolean => status === 'open' && dueOn !== null && dueOn <= today;

  const marks = new Map<string, { was: Standing; now: Standing }>();
  for (const { request, memo } of entries) {
    const was = marks.get(request.params.id)?.was ?? memo;
    const { status, putOffTo } = request.body;
    marks.set(request.params.id, { was, now: { status, dueOn: memo.dueOn && (putOffTo ?? memo.dueOn) } });
  }
  return {
    marked: (followUp) => ({ ...followUp, ...marks.get(followUp.id)?.now }),
    isDue,
    dueChange: [...marks.values()].reduce((sum, { was, now }) => sum + Number(isDue(now)) - Number(isDue(was)), 0),
  };
}
