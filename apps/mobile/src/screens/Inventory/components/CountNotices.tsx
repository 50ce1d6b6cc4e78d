import { countOf } from '@direct-sales/domain';
import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { useAppDispatch, useAppSelector, useIsOffline } from '../../../store';
import { repliesDismissed } from '../../../store/count-queue/slice';

/** The counts that wait for a connection, and what the server said of one, until she dismisses it. */
export function CountNotices({ productId }: { productId?: string }): ReactElement {
  const dispatch = useAppDispatch();
  const dates = useDates();
  const offline = useIsOffline();
  const isHere = (count: { productId: string }): boolean => !productId || count.productId === productId;
  const waiting = useAppSelector(({ countQueue }) => countQueue.waiting.filter(isHere).length);
  const [reply, ...more] = useAppSelector(({ countQueue }) => countQueue.replies).filter(isHere);

  return (
    <>
      {(offline ? waiting > 0 : waiting > 1) && (
        <Notice banner icon="cloud-upload-outline" message={`${countOf(waiting, 'count')} waiting to be sent`} />
      )}
      {reply && (
        <Notice
          banner
          tone={reply.refused ? 'danger' : 'warning'}
          title={`${reply.name}: count of ${reply.counted} ${reply.refused ? 'not applied' : 'saved'}`}
          message={[
            reply.message,
            `Counted ${dates.dateTime(reply.countedAt)}.`,
            more.length > 0 ? `${countOf(more.length, 'more notice')} after this.` : '',
          ]
            .join(' ')
            .trim()}
          onDismiss={() => dispatch(repliesDismissed([reply.key]))}
        />
      )}
    </>
  );
}
