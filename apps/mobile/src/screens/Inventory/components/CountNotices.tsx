import { countOf } from '@direct-sales/domain';
import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { entriesDropped, useAppDispatch, useIsOffline, useOutbox } from '../../../store';
import { countIn } from '../../../store/counts/entry';
import { noticeOf } from '../../../store/outbox/entries';

/** The counts that wait to be sent, and what the server said of one, until she dismisses it. */
export function CountNotices({ productId }: { productId?: string }): ReactElement {
  const dispatch = useAppDispatch();
  const dates = useDates();
  const offline = useIsOffline();
  const counts = useOutbox('addStockMove').filter(
    (entry) => entry.group === 'counts' && (!productId || countIn(entry).productId === productId),
  );
  const waiting = counts.filter(({ state }) => state === 'waiting');
  const serverFailed = !offline && waiting.some(({ problem }) => (problem?.status ?? 0) >= 500);
  const [reply, ...more] = counts.filter(noticeOf);

  return (
    <>
      {waiting.length > (offline || serverFailed ? 0 : 1) && (
        <Notice
          banner
          tone={serverFailed ? 'warning' : 'info'}
          icon="cloud-upload-outline"
          message={`${countOf(waiting.length, 'count')} waiting to be sent${serverFailed ? '. The server failed, and is asked again by itself.' : ''}`}
        />
      )}
      {reply && (
        <Notice
          banner
          tone={reply.state === 'refused' ? 'danger' : 'warning'}
          title={`${reply.title} ${reply.state === 'refused' ? 'not applied' : 'saved'}`}
          message={[
            noticeOf(reply),
            `Counted ${dates.dateTime(countIn(reply).countedAt)}.`,
            more.length > 0 ? `${countOf(more.length, 'more notice')} after this.` : '',
          ]
            .join(' ')
            .trim()}
          onDismiss={() => dispatch(entriesDropped([reply.key]))}
        />
      )}
    </>
  );
}
