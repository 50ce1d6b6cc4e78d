import { List, type EmptyStateProps, type ListProps } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useIsOffline, type Pages } from '../store';
import { ReadFailure, StaleNotice } from './ReadProblem';

interface PagedListProps<Row> extends Pick<
  ListProps<Row>,
  'keyOf' | 'renderItem' | 'sectionOf' | 'header' | 'footer' | 'round'
> {
  pages: Pages<Row>;
  /** For a list that has no rows at all: what it is for, and the button that creates the first. */
  empty: EmptyStateProps;
  /** A search or filter is on, so an empty list says "Nothing matches" in place of `empty`. */
  filtered?: boolean;
}

const NO_MATCH: EmptyStateProps = {
  icon: 'magnify',
  title: 'Nothing matches',
  message: 'Try another search or filter.',
};

/** A list from `usePages`, with paging, pull to refresh, and its loading, empty, error and offline states. */
export function PagedList<Row>({ pages, empty, filtered, footer, ...list }: PagedListProps<Row>): ReactElement {
  const offline = useIsOffline();
  const [pulled, setPulled] = useState(false);
  const failed = pages.data === undefined && (offline || pages.error !== undefined);

  function refresh(): void {
    setPulled(true);
    void pages.refresh().finally(() => setPulled(false));
  }

  return (
    <>
      {pages.data && <StaleNotice read={pages} />}
      <List
        {...list}
        items={failed ? [] : pages.data}
        loading={pages.lagging && pages.data?.length === 0}
        empty={failed ? undefined : filtered ? NO_MATCH : empty}
        footer={failed ? <ReadFailure read={pages} /> : footer}
        refreshing={pulled}
        onRefresh={refresh}
        onEndReached={pages.loadMore}
        loadingMore={pages.hasMore && pages.fetching && !pages.lagging}
      />
    </>
  );
}
