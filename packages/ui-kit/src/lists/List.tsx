import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { EmptyState, LoadingState, type EmptyStateProps } from '../page/states';
import { toEntries, type Entry } from './entries';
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
  refreshing?: boolean;
  onRefresh?: () => void;
  onEndReached?: () => void;
  loadingMore?: boolean;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** The list goes back to its top when this changes. */
  round?: string;
}

/** The next page is asked for this far from the end, so that it is there before a fast scroll is. */
const SCREENS_AHEAD = 2;
/** Rows are drawn this far past each edge. It is the library's figure for a phone; in a browser it would draw twice as far. */
const DRAW_DISTANCE = 250;

/** A cell's size can be reported after it has been recycled, when its old index may be past the list's end. */
function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  return <View {...props} onLayout={useLatestCallback((event: LayoutChangeEvent) => onLayout?.(event))} />;
}

/** A recycling list of any length, with its loading and empty states. It fills a `plain` page. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  const { items, keyOf, sectionOf, renderItem, empty, loading, round } = props;
  const list = useRef<FlashListRef<Entry<Item>>>(null);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop();
  }, [round]);
  return (
    <FlashList
      ref={list}
      tabIndex={0}
      drawDistance={DRAW_DISTANCE}
      data={toEntries(items ?? [], keyOf, sectionOf)}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={({ item: entry }) =>
        entry.kind === 'row' ? renderItem(entry.item) : <SectionHeader title={entry.title} />
      }
      CellRendererComponent={Cell}
      ListHeaderComponent={props.header}
      ListEmptyComponent={loading || !items ? <LoadingState /> : empty && <EmptyState {...empty} />}
      ListFooterComponent={props.loadingMore ? <LoadingState label="Loading more" /> : props.footer}
      refreshing={props.refreshing ?? false}
      onRefresh={props.onRefresh}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={SCREENS_AHEAD}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
