import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';

const NEAR_END = 80;

/** Stays at its end as content comes and as the keyboard opens, unless she has scrolled up to read. */
export function BottomScroll({ children }: { children: ReactNode }): ReactElement {
  const view = useRef<ScrollView>(null);
  const place = useRef({ offset: 0, following: true });

  function follow(): void {
    if (place.current.following) view.current?.scrollToEnd({ animated: false });
  }

  function note({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const { offset, following } = place.current;
    // A burst of messages also moves the end away, so only scrolling up lets go of it.
    const atEnd = contentSize.height - layoutMeasurement.height - y < NEAR_END;
    place.current = { offset: y, following: atEnd || (following && y >= offset) };
  }

  return (
    <ScrollView
      ref={view}
      tabIndex={0}
      contentContainerStyle={styles.content}
      onLayout={follow}
      onContentSizeChange={follow}
      onScroll={({ nativeEvent }) => note(nativeEvent)}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'flex-end' } });
