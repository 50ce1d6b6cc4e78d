import { createContext, use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { View, type HostInstance, type ScrollView, type ScrollViewProps } from 'react-native';

import { noteSceneChange } from '../basics/useTapGuard';

type Reveal = (target: Pick<HostInstance, 'measureInWindow'>) => void;

/** Scrolls the page or sheet that a view is in, so that the view can be seen. */
export const RevealContext = createContext<Reveal>(() => undefined);

/** Gives a scroll view's `Reveal`. Pass `onScroll` to that scroll view. */
export function useReveal(scroller: RefObject<ScrollView | null>): {
  reveal: Reveal;
  onScroll: ScrollViewProps['onScroll'];
} {
  const offset = useRef(0);
  const taken = useRef(false);

  const reveal: Reveal = (target) => {
    // Of several that ask together, the first is the highest.
    if (taken.current) return;
    taken.current = true;
    queueMicrotask(() => (taken.current = false));
    scroller.current?.getNativeScrollRef()?.measureInWindow((_left, top, _across, room) =>
      target.measureInWindow((_x, y, _width, height) => {
        if (y >= top && y + height <= top + room) return;
        scroller.current?.scrollTo({ y: Math.max(0, offset.current + y - top - (room - height) / 2), animated: false });
      }),
    );
  };
  return { reveal, onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y) };
}

/** Scrolls into view when it appears, for a message that says why she cannot go on. */
export function Revealed({ children }: { children: ReactNode }): ReactNode {
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    // The second half of a double tap on Save must not pass for her answer to it.
    noteSceneChange();
    if (view.current) reveal(view.current);
  }, [reveal]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
