import {
  createContext,
  Fragment,
  startTransition,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Held } from '../basics/Held';
import { Later } from '../basics/Later';
import { EmptyState, LoadingState, type EmptyStateProps } from '../page/states';
import { toEntries, type Entry } from './entries';
import { Recycler } from './Recycler';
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
}

/** The rows that fill a phone's screen. They are laid out in one go, with nothing measured, and never recycled. */
const FIRST_ROWS = { alone: 11, underHeader: 4 };

/** True in a screen that another covers. Its lists stay as they are until it is back in view. */
export const CoveredContext = createContext(false);

/** A recycling list of any length, with its loading and empty states. It fills a `plain` page. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  const rows = useMemo(() => <Rows {...props} />, [props]);
  // A tab that is loaded ahead of need takes its first rows under cover, so that it is ready to show.
  const [filled, setFilled] = useState(false);
  const hasItems = props.items !== undefined;
  useEffect(() => startTransition(() => setFilled(hasItems)), [hasItems]);
  return <Held covered={use(CoveredContext) && filled}>{rows}</Held>;
}

function Rows<Item>(props: ListProps<Item>): ReactNode {
  const { items, keyOf, sectionOf, renderItem, header, empty, onRefresh, onEndReached } = props;
  const first = header ? FIRST_ROWS.underHeader : FIRST_ROWS.alone;
  const entries = useMemo(() => toEntries(items ?? [], keyOf, sectionOf), [items, keyOf, sectionOf]);
  const byKey = useMemo(() => new Map(entries.map((entry) => [entry.key, entry])), [entries]);
  const rest = useMemo(() => entries.slice(first), [entries, first]);

  const isShort = entries.length > 0 && rest.length === 0;
  useEffect(() => {
    if (isShort) onEndReached?.();
  }, [isShort, onEndReached]);

  function draw(entry: Entry<Item> | undefined): ReactNode {
    return entry && (entry.kind === 'row' ? renderItem(entry.item) : <SectionHeader title={entry.title} />);
  }

  function placeholder(): ReactNode {
    if (props.loading || !items) return <LoadingState />;
    return empty && <EmptyState {...empty} />;
  }

  return (
    <Recycler
      head={
        <>
          {header}
          {entries.slice(0, first).map((entry) => (
            <Fragment key={entry.key}>{draw(entry)}</Fragment>
          ))}
          {entries.length === 0 && placeholder()}
        </>
      }
      slots={rest}
      draw={(key) => draw(byKey.get(key))}
      foot={<Later>{props.loadingMore ? <LoadingState label="Loading more" /> : props.footer}</Later>}
      refreshing={props.refreshing ?? false}
      onRefresh={onRefresh}
      onEndReached={onEndReached}
    />
  );
}
