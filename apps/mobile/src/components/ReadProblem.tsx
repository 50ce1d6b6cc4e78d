import { EmptyState, ErrorState, Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useIsOffline, type Read } from '../store';

/** In place of a read that has failed and has no saved copy. */
export function ReadFailure({ read: { error, refresh } }: { read: Read<unknown> }): ReactElement {
  const retry = (): void => void refresh();
  if (error?.status === 404) return <EmptyState icon="file-search-outline" title="Not found" message={error.message} />;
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
