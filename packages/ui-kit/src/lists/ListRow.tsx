import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Badge, type BadgeProps } from '../basics/Badge';
import { Icon, RoundIcon, type IconName } from '../basics/Icon';
import { Caption, Text, type TextTone } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { hasLargeText } from '../theme/largeText';
import type { Tone } from '../theme/themes';
import { makeStyles } from '../theme/useTheme';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Cuts short a subtitle that only sums up what the row opens. */
  subtitleLines?: number;
  icon?: IconName;
  iconTone?: Tone;
  /** In place of the round icon, such as a picture of about 40 points. */
  leading?: ReactNode;
  /** Statuses and tags under the subtitle. */
  badges?: readonly BadgeProps[];
  /** More under the subtitle, such as a `ProgressBar`. No buttons here: they go in `trailing` or `below`. */
  children?: ReactNode;
  figure?: string | number;
  figureTone?: TextTone;
  /** Under the figure. */
  caption?: string | null;
  captionTone?: TextTone;
  /** At the right, outside the row's own target, so it may hold buttons or a `Stepper`. */
  trailing?: ReactNode;
  /** A second line of controls, outside the row's own target. */
  below?: ReactNode;
  chevron?: boolean;
  /** Given at all, makes the row a checkbox, as in selection mode. */
  selected?: boolean;
  /** For a row that unfolds others. */
  expanded?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** By default the row is named by all its text. */
  accessibilityLabel?: string;
}

/** A dense row: round icon, bold title, subtitle, and a figure at the right, or beneath when text is large. */
export function ListRow({ onPress, onLongPress, ...shown }: ListRowProps): ReactNode {
  // A list gives every row new handlers each time that it is drawn, which alone is no reason to draw a row again.
  const press = useLatestCallback(() => onPress?.());
  const longPress = useLatestCallback(() => onLongPress?.());
  return <RowBody {...shown} onPress={onPress && press} onLongPress={onLongPress && longPress} />;
}

const RowBody = memo(function RowBody(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, badges, figure, caption, trailing, below, selected, disabled, onPress, onLongPress } =
    props;
  const styles = useStyles();
  const large = hasLargeText();
  const main = large ? [styles.main, styles.wide] : styles.main;
  const leading = props.leading ?? (icon && <RoundIcon name={icon} tone={disabled ? 'neutral' : props.iconTone} />);

  const figures = (figure !== undefined || Boolean(caption)) && (
    <View style={large ? styles.figuresBelow : styles.figures}>
      {figure !== undefined && (
        <Text variant="strong" tone={props.figureTone} align="right">
          {figure}
        </Text>
      )}
      <Caption tone={props.captionTone ?? 'secondary'} align="right">
        {caption}
      </Caption>
    </View>
  );

  const content = (
    <>
      {selected ? <RoundIcon name="check-bold" tone="success" /> : !large && leading}
      <View style={styles.words}>
        <Text variant="strong" tone={disabled ? 'neutral' : undefined} numberOfLines={large ? 6 : 3}>
          {title}
        </Text>
        <Caption numberOfLines={props.subtitleLines}>{subtitle}</Caption>
        {large && figures}
        {badges && badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge, index) => (
              <Badge key={index} {...badge} />
            ))}
          </View>
        )}
        {props.children}
      </View>
      {!large && figures}
      {props.chevron && <Icon name="chevron-right" size={20} tone="neutral" />}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <View style={large ? styles.wrappingLine : styles.line}>
        {onPress || onLongPress ? (
          <Touchable
            role={selected === undefined ? 'button' : 'checkbox'}
            aria-checked={selected}
            aria-expanded={props.expanded}
            instant={selected !== undefined}
            aria-label={props.accessibilityLabel}
            disabled={disabled}
            onPress={onPress}
            onLongPress={onLongPress}
            style={main}
          >
            {content}
          </Touchable>
        ) : (
          <View style={main}>{content}</View>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {below ? <View style={styles.below}>{below}</View> : null}
    </View>
  );
});

const useStyles = makeStyles(({ colors, tones, spacing }) => ({
  row: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  selected: { backgroundColor: tones.primary.soft },
  line: { flexDirection: 'row', alignItems: 'center' },
  // With large text, anything wider than an icon button drops beneath the words.
  wrappingLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', flexWrap: 'wrap' },
  wide: { minWidth: '72%' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
  figures: { maxWidth: '45%', gap: 2 },
  figuresBelow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm, paddingVertical: spacing.xs },
  below: { paddingLeft: spacing.md, paddingRight: spacing.sm, paddingBottom: spacing.sm },
}));
