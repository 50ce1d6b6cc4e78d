import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '../basics/layout';
import { Text } from '../basics/Text';
import { Revealed } from '../page/reveal';
import { radius, spacing } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

export interface FieldProps {
  label: string;
  error?: string | null;
  /** Under the field while it has no error. */
  hint?: string;
  disabled?: boolean;
}

interface FieldMessageProps extends Pick<FieldProps, 'error' | 'hint'> {
  id?: string;
  indented?: boolean;
}

export function FieldMessage({ error, hint, id, indented }: FieldMessageProps): ReactNode {
  if (!error && !hint) return null;
  const message = (
    <Text
      id={id}
      variant="caption"
      tone={error ? 'danger' : 'secondary'}
      role={error ? 'alert' : undefined}
      aria-live="polite"
      style={indented && styles.message}
    >
      {error || hint}
    </Text>
  );
  return error ? <Revealed>{message}</Revealed> : message;
}

/** A piece of the outline's top edge, which runs through the middle of the label's line. */
function TopEdge({ width, style }: { width?: number; style: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={width ? { width } : styles.rest}>
      <View style={layout.fill} />
      <View style={[layout.fill, style]} />
    </View>
  );
}

interface FieldFrameProps extends FieldProps {
  focused?: boolean;
  messageId?: string;
  children: ReactNode;
}

/** An outline with a real gap for its label, so that it sits on any ground and grows with the text. */
export function FieldFrame({ label, error, hint, disabled, focused, messageId, children }: FieldFrameProps): ReactNode {
  const { colors, tones } = useTheme();
  const resting = disabled ? colors.border : colors.outline;
  const borderColor = error ? tones.danger.color : focused ? colors.highlight : resting;
  const weight = focused ? 2 : 1;
  const fill = !disabled && { backgroundColor: colors.card };
  const top = { borderColor, borderTopWidth: weight };
  const sides = { borderColor, borderLeftWidth: weight, borderRightWidth: weight, borderBottomWidth: weight };
  return (
    <View>
      <View aria-hidden style={styles.top}>
        <View style={[styles.topFill, fill]} />
        <TopEdge width={spacing.sm + 1} style={[top, styles.leftCorner, { borderLeftWidth: weight }]} />
        <Text variant="caption" tone={error ? 'danger' : 'secondary'} style={styles.label}>
          {label}
        </Text>
        <TopEdge style={[top, styles.rightCorner, { borderRightWidth: weight }]} />
      </View>
      <View style={styles.body}>
        <View style={[StyleSheet.absoluteFill, sides, fill, styles.bottomCorners]} />
        <View style={styles.content}>{children}</View>
      </View>
      <FieldMessage error={error} hint={hint} id={messageId} indented />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row' },
  topFill: {
    position: 'absolute',
    top: '50%',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
  rest: { flexGrow: 1, minWidth: spacing.sm },
  leftCorner: { borderTopLeftRadius: radius.control },
  rightCorner: { borderTopRightRadius: radius.control },
  label: { flexShrink: 1, paddingHorizontal: 3 },
  body: { paddingBottom: 3 },
  bottomCorners: { borderBottomLeftRadius: radius.control, borderBottomRightRadius: radius.control },
  content: { flexDirection: 'row', alignItems: 'center', marginTop: -5 },
  message: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
