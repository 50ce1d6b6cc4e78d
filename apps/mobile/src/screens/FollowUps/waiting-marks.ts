import type { FollowUp, FollowUpOutcome } from '@direct-sales/contract';
import { useDates } from '../../components';
import { useOutbox } from '../../store';
import { newEntry } from '../../store/outbox/entries';
import type { Entry } from '../../store/outbox/stored';

const GROUP = 'followUps';

/** What she did with a follow-up while she had no signal. It is sent by itself. */
export function markEntry(followUp: FollowUp, body: FollowUpOutcome): Entry {
  const { id, status, dueOn } = followUp;
  return newEntry('markFollowUp', { params: { id }, body }, { group: GROUP, memo: { status, dueOn } });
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
  const entries = useOutbox<'markFollowUp', Standing>('markFollowUp').filter(({ group }) => group === GROUP);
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
