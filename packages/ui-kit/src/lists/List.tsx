import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { createContext, use, useCallback, useMemo, type ReactElement, type ReactNode } from 'react';

import { Held } from '../basics/Held';
import { EmptyState, ErrorState, LoadingState, type EmptyStateProps } from '../page/states';
import { SectionHeader } from './SectionHeader';

export interface ListProps<Item> {
  /** Left undefined until the first page has come. */
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement | null;
  /** Puts a grey header wherever this changes from one row to the next. */
  sectionOf?: (item: Item) => string;
  empty?: EmptyStateProps;
  loading?: boolean;
  /** Shown, with "Try again", in place of the rows when there are none. */
  error?: string | null;
  onRetry?: () => void;
  refreshing?: boolean;
  onRefresh?: () => void;
  onEndReached?: () => void;
  loadingMore?: boolean;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Starts at the last row and follows new ones, as a conversation does. */
  fromBottom?: boolean;
  onStartReached?: () => void;
}

type Entry<Item> = { kind: 'row'; key: string; item: Item } | { kind: 'section'; key: string; title: string };

/** The next page is asked for this far from the end, so that it is there before a fast scroll is. */
const SCREENS_AHEAD = 2;
/** FlashList would otherwise fill the first screen two rows at a time, measuring after each. */
const FIRST_SCREEN = { initialDrawBatchSize: 16 };
const STAY_AT_TOP = { disabled: true };
const FOLLOW_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function toEntries<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  sectionOf?: (item: Item) => string,
): Entry<Item>[] {
  const entries: Entry<Item>[] = [];
  let previous: string | undefined;
  for (const item of items) {
    const key = keyOf(item);
    const title = sectionOf?.(item);
    if (title && title !== previous) entries.push({ kind: 'section', key: `section:${key}`, title });
    entries.push({ kind: 'row', key, item });
    previous = title;
  }
  return entries;
}

const keyOfEntry = ({ key }: Entry<unknown>): string => key;
const kindOfEntry = ({ kind }: Entry<unknown>): string => kind;

/** True in a screen that another covers. Its lists stay as they are until it is back in view. */
export const CoveredContext = createContext(false);

/** A recycling list of any length, with its loading, empty and error states. It fills a `plain` page. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  const rows = useMemo(() => <Rows {...props} />, [props]);
  return <Held covered={use(CoveredContext)}>{rows}</Held>;
}

function Rows<Item>(props: ListProps<Item>): ReactNode {
  const { items, keyOf, sectionOf, renderItem, empty, error, onRefresh } = props;
  const entries = useMemo(() => toEntries(items ?? [], keyOf, sectionOf), [items, keyOf, sectionOf]);
  const renderEntry = useCallback(
    ({ item: entry }: ListRenderItemInfo<Entry<Item>>) =>
      entry.kind === 'row' ? renderItem(entry.item) : <SectionHeader title={entry.title} />,
    [renderItem],
  );

  function placeholder(): ReactElement | undefined {
    if (props.loading) return <LoadingState />;
    if (error) return <ErrorState message={error} onRetry={props.onRetry ?? onRefresh} />;
    if (!items) return <LoadingState />;
    return empty && <EmptyState {...empty} />;
  }

  return (
    <FlashList
      tabIndex={0}
      overrideProps={FIRST_SCREEN}
      data={entries}
      keyExtractor={keyOfEntry}
      getItemType={kindOfEntry}
      renderItem={renderEntry}
      ListHeaderComponent={props.header}
      ListEmptyComponent={placeholder()}
      ListFooterComponent={props.loadingMore ? <LoadingState label="Loading more" /> : props.footer}
      refreshing={props.refreshing ?? false}
      onRefresh={onRefresh}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={SCREENS_AHEAD}
      onStartReached={props.onStartReached}
      maintainVisibleContentPosition={props.fromBottom ? FOLLOW_BOTTOM : STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
    />
  );
}
