import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { makeStyles } from '../theme/useTheme';

interface SegmentedFilterProps<Value extends string> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Read by screen readers; not shown. */
  label?: string;
}

const ROOM_BEFORE_SELECTED = 120;

/** Joined tabs that choose what a list shows. They scroll sideways when they do not fit. */
export function SegmentedFilter<Value extends string>({
  options,
  value,
  onChange,
  label = 'Filter',
}: SegmentedFilterProps<Value>): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const width = useRef(0);
  const share = options.findIndex((option) => option.value === value) / options.length;

  const reveal = useCallback(
    (contentWidth: number) => {
      width.current = contentWidth;
      if (contentWidth > 0) scroller.current?.scrollTo({ x: Math.max(0, share * contentWidth - ROOM_BEFORE_SELECTED) });
    },
    [share],
  );
  useEffect(() => reveal(width.current), [reveal]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      onContentSizeChange={reveal}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={styles.segments}>
        {options.map((option, index) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={selected}
              instant
              onPress={() => onChange(option.value)}
              style={[styles.segment, index > 0 && styles.divided, selected && styles.selected]}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={1.5}
                style={[styles.label, selected && styles.selectedLabel]}
              >
                {option.count === undefined ? option.label : `${option.label} (${option.count})`}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, tones, spacing, radius }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  segments: {
    flexGrow: 1,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  segment: { flexGrow: 1, minWidth: 48, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm },
  divided: { borderLeftWidth: 1, borderColor: colors.outline },
  selected: { backgroundColor: colors.primary },
  label: { fontSize: 14 },
  selectedLabel: { color: tones.primary.onColor },
}));
