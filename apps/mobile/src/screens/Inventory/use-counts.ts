import { countOf } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useAppDispatch, useAppSelector } from '../../store';
import { countSubject } from '../../store/counts/entry';
import type { Count } from '../../store/counts/slice';
import { saveCounts } from '../../store/counts/thunks';

/** The item's figures already take such a count in. */
export function useIsCountWaiting(productId: string): boolean {
  const subject = countSubject(productId);
  return useAppSelector(({ outbox }) =>
    outbox.entries.some((each) => each.subject === subject && each.state === 'waiting'),
  );
}

/** Saves counts, and says where they have got to. */
export function useSaveCounts(): (counts: Count[]) => void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return (counts) =>
    void dispatch(saveCounts(counts)).then((whereabouts) => {
      const what = counts.length === 1 ? 'Count' : countOf(counts.length, 'count');
      if (whereabouts === 'onServer') toast(`${what} saved`, { tone: 'success' });
      if (whereabouts === 'onPhone') toast(`${what} saved on this phone, and not sent yet`, { tone: 'info' });
      if (whereabouts === 'inMemory')
        toast('This phone’s storage is full. Keep the app open until the count is sent.', { tone: 'danger' });
    });
}
