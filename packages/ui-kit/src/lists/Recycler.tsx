import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { createContext, startTransition, use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Held } from '../basics/Held';
import { steady } from '../basics/steady';

interface Slot {
  key: string;
  /** A row is recycled only for another of its kind. */
  kind: string;
}

interface Scrolling {
  refreshing: boolean;
  onRefresh?: () => void;
  onEndReached?: () => void;
}

interface Content {
  /** Above and below the recycled rows. */
  head: ReactNode;
  foot: ReactNode;
  /** Gives undefined for a row that has gone. */
  draw: (key: string) => ReactNode;
}

/** The next page is asked for this far from the end, so that it is there before a fast scroll is. */
const SCREENS_AHEAD = 2;
const DRAW_DISTANCE = 300;
const STAY_AT_TOP = { disabled: true };

const ContentContext = createContext<Content>({ head: null, foot: null, draw: () => null });

const Head = (): ReactNode => use(ContentContext).head;
const Foot = (): ReactNode => use(ContentContext).foot;

/** A row that has gone stays as it was until FlashList is told, since rows of no height would have it draw them all. */
function Cell({ id }: { id: string }): ReactNode {
  const row = use(ContentContext).draw(id);
  return <Held covered={row === undefined}>{row}</Held>;
}

const drawCell = ({ item }: ListRenderItemInfo<Slot>) => <Cell id={item.key} />;
const keyOf = ({ key }: Slot): string => key;
const kindOf = ({ kind }: Slot): string => kind;

const Scroller = steady(function Scroller({ slots, ...scrolling }: Scrolling & { slots: readonly Slot[] }): ReactNode {
  // FlashList measures its header only when it is drawn itself.
  const [, setHeadHeight] = useState(0);
  return (
    <FlashList
      {...scrolling}
      tabIndex={0}
      data={slots}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={drawCell}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => slots.length > 0 && setHeadHeight(nativeEvent.layout.height)}>
          <Head />
        </View>
      }
      ListFooterComponent={Foot}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={SCREENS_AHEAD}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
    />
  );
});

/**
 * A FlashList that stays out of a tap's way. FlashList measures every row whenever it is drawn, so it is told only which
 * rows there are, and that once the tap is answered. What the rows show reaches them past it, at once.
 */
export function Recycler({
  slots,
  head,
  foot,
  draw,
  ...scrolling
}: Scrolling & Content & { slots: readonly Slot[] }): ReactNode {
  const [told, setTold] = useState<readonly Slot[]>([]);
  const isCurrent = slots.length === told.length && slots.every(({ key }, at) => key === told[at]?.key);
  useEffect(() => {
    if (!isCurrent) startTransition(() => setTold(slots.map(({ key, kind }) => ({ key, kind }))));
  }, [isCurrent, slots]);

  return (
    <ContentContext value={{ head, foot, draw }}>
      <Scroller {...scrolling} slots={told} />
    </ContentContext>
  );
}
