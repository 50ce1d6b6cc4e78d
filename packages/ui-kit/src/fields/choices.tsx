import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../basics/Chip';
import type { IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { spacing } from '../theme/themes';
import { FieldMessage, type FieldProps } from './FieldFrame';
import { MarkRow } from './toggles';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Shown by `RadioList` and `SelectField`. */
  hint?: string;
  /** Shown by `ChoiceChips`. */
  icon?: IconName;
  /** Disables the option, and says why. */
  disabledReason?: string | null;
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
}

function ChoiceGroup({
  label,
  hideLabel,
  error,
  hint,
  children,
}: FieldProps & { hideLabel?: boolean; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {!hideLabel && (
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

/** One of a few short options, as chips: flowing, or in equal `columns`. */
export function ChoiceChips<Value extends string | number>({
  options,
  value,
  onChange,
  columns,
  ...field
}: ChoiceProps<Value> & { columns?: number }): ReactNode {
  const reasons = new Set(options.map((option) => option.disabledReason).filter(Boolean));
  return (
    <ChoiceGroup {...field} hint={[field.hint, ...reasons].filter(Boolean).join('\n')}>
      <View style={[styles.chips, columns ? styles.grid : styles.flowing]}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            style={columns ? [styles.cell, { minWidth: `${99.9 / columns}%` }] : null}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            disabled={field.disabled || Boolean(option.disabledReason)}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ChoiceGroup>
  );
}

/** One of a few options that each need a line of explanation. */
export function RadioList<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>): ReactNode {
  return (
    <ChoiceGroup {...field}>
      {options.map((option) => (
        <MarkRow
          key={option.value}
          role="radio"
          label={option.label}
          hint={option.disabledReason || option.hint}
          value={option.value === value}
          disabled={field.disabled || Boolean(option.disabledReason)}
          onChange={() => onChange(option.value)}
        />
      ))}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
  flowing: { columnGap: spacing.sm },
  grid: { marginHorizontal: -2 },
  cell: { paddingHorizontal: 2 },
});
