import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { hasLargeText } from '../theme/largeText';
import { makeStyles, useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** Something she can do, offered by an empty state, a notice or a header. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export interface ButtonProps extends Action {
  variant?: 'primary' | 'outlined' | 'text' | 'danger';
  /** Colours an outlined or text button as one that deletes or cancels. */
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why beneath it. */
  disabledReason?: string | null;
  /** Narrower and lower, for use inside a row. */
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled button, as wide as its parent, that ignores presses while loading. Unlike Paper's, its label wraps. */
export function Button(props: ButtonProps): ReactNode {
  const { label, icon, variant = 'primary', loading = false, disabledReason, onPress } = props;
  const styles = useStyles();
  const { tones, colors } = useTheme();
  const disabled = props.disabled || Boolean(disabledReason);
  const filled = variant === 'primary' || variant === 'danger';
  const tone = tones[disabled ? 'neutral' : variant === 'danger' || props.destructive ? 'danger' : 'primary'];
  const ink = filled && !disabled ? tone.onColor : tone.color;
  return (
    <View style={[styles.frame, props.style]}>
      <Touchable
        aria-label={props.accessibilityLabel ?? label}
        aria-busy={loading}
        disabled={disabled || loading}
        meaning={label}
        ink={ink}
        onPress={onPress}
        style={[
          styles.button,
          !props.compact && variant !== 'text' && styles.roomy,
          filled && { backgroundColor: disabled ? tone.soft : tone.color },
          variant === 'outlined' && { borderWidth: 1, borderColor: ink, backgroundColor: colors.card },
          disabled && !filled && styles.dimmed,
        ]}
      >
        {loading ? (
          <ActivityIndicator aria-hidden size={20} color={ink} />
        ) : (
          icon && !hasLargeText() && <Icon name={icon} size={20} color={ink} />
        )}
        <Text variant="strong" align="center" style={[layout.shrink, { color: ink }]}>
          {label}
        </Text>
      </Touchable>
      <Caption align="center" maxFontSizeMultiplier={1.3}>
        {disabledReason}
      </Caption>
    </View>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  frame: { gap: spacing.xs, maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  roomy: { minHeight: 48, paddingHorizontal: spacing.lg },
  dimmed: { opacity: 0.6 },
}));
