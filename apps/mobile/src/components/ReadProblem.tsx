import type { ApiError } from '@direct-sales/api-client';
import { goneDetailsSchema } from '@direct-sales/contract';
import { EmptyState, ErrorState, Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { useIsOffline, type Read } from '../store';

/** Says what became of a record, and leads on to the contact whom one was merged into. */
function Missing({ error: { message, details } }: { error: ApiError }): ReactElement {
  const navigation = useAppNavigation();
  const gone = goneDetailsSchema.safeParse(details).data;
  if (!gone) return <EmptyState icon="file-search-outline" title="Not found" message={message} />;
  const kept = gone.mergedInto;
  if (!kept)
    return <EmptyState icon="delete-outline" title="Deleted" message={`${message} Past records keep the name.`} />;
  const open = (): void => navigation.replace('ContactDetail', { contactId: kept.id });
  return (
    <EmptyState
      icon="call-merge"
      title="Merged"
      message={message}
      action={{ label: `Open ${kept.name}`, onPress: open }}
    />
  );
}

/** In place of a read that has failed and has no saved copy. */
export function ReadFailure({ read: { error, refresh } }: { read: Read<unknown> }): ReactElement {
  const retry = (): void => void refresh();
  if (error?.status === 404) return <Missing error={error} />;
  if (error && !error.isOffline) return <ErrorState message={error.message} onRetry={retry} />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title="No copy on this phone"
      message="This will load by itself when the connection is back."
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}

/** Over an earlier answer that could not be refreshed, unless the offline banner already says so. */
export function StaleNotice({ read: { data, error, refresh } }: { read: Read<unknown> }): ReactElement | null {
  const offline = useIsOffline();
  if (!error || error.isOffline || offline) return null;
  const action = { label: 'Try again', onPress: () => void refresh() };
  const title = data === undefined ? 'This did not load' : 'This may be out of date';
  return <Notice banner tone="warning" title={title} message={error.message} action={action} />;
}
