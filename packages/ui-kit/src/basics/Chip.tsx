import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, useTheme } from '../theme/useTheme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  /** Given at all, makes the chip a checkbox. */
  selected?: boolean;
  disabled?: boolean;
  /** Shows a cross, for a chip whose press removes it. Its name becomes "Remove …". */
  removable?: boolean;
  role?: 'radio';
  style?: StyleProp<ViewStyle>;
}

/** A small pressable pill: a shortcut, a toggle, or something chosen that can be removed. */
export function Chip({ label, icon, onPress, selected, disabled, removable, role, style }: ChipProps): ReactNode {
  const styles = useStyles();
  const { primary } = useTheme().tones;
  const ink = selected ? primary.onColor : primary.color;
  return (
    <Touchable
      instant={selected !== undefined}
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      aria-label={removable ? `Remove ${label}` : label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, disabled && styles.dimmed, style]}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant="label" style={[layout.shrink, styles.label, { color: ink }]}>
          {label}
        </Text>
        {removable && <Icon name="close" size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  target: { justifyContent: 'center', paddingVertical: 2, maxWidth: '100%', borderRadius: 22 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { fontSize: 14 },
  dimmed: { opacity: 0.45 },
}));
