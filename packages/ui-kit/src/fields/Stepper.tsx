import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { makeStyles } from '../theme/useTheme';

interface StepperProps {
  /** Names its buttons: "Decrease …" and "Increase …". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  disabled?: boolean;
  /** Makes the number a button, to open a keypad. */
  onPressValue?: () => void;
  /** At the minimum, turns the minus into a bin named "Remove …". */
  onRemove?: () => void;
}

/** A whole number between a minus and a plus. */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  disabled,
  onPressValue,
  onRemove,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const figure = (
    <Text variant="heading" aria-live="polite" maxFontSizeMultiplier={1.5}>
      {value}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      <View style={styles.pill} />
      {onRemove && value <= min ? (
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${label}`}
          tone="danger"
          disabled={disabled}
          onPress={onRemove}
        />
      ) : (
        <IconButton
          instant
          icon="minus"
          label={`Decrease ${label}`}
          disabled={disabled || value <= min}
          onPress={() => onChange(value - 1)}
        />
      )}
      {onPressValue ? (
        <Touchable aria-label={`${label}, ${value}`} disabled={disabled} onPress={onPressValue} style={styles.value}>
          {figure}
        </Touchable>
      ) : (
        <View style={[styles.value, styles.narrow]}>{figure}</View>
      )}
      <IconButton
        instant
        icon="plus"
        label={`Increase ${label}`}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start' },
  pill: {
    position: 'absolute',
    pointerEvents: 'none',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  value: { alignItems: 'center', justifyContent: 'center' },
  narrow: { minWidth: 24 },
}));
