import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Icon, type IconName } from '../basics/Icon';
import { layout } from '../basics/layout';
import { Caption, Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { radius, spacing, TOUCH_TARGET } from '../theme/themes';
import { FieldMessage, type FieldProps } from './FieldFrame';

export interface ToggleProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

function Words({ label, hint, disabled }: FieldProps): ReactNode {
  return (
    <View style={layout.fill}>
      <Text tone={disabled ? 'neutral' : undefined} style={styles.label}>
        {label}
      </Text>
      <Caption>{hint}</Caption>
    </View>
  );
}

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} satisfies Record<string, Record<'on' | 'off', IconName>>;

export function MarkRow({ role, value, onChange, ...field }: ToggleProps & { role: keyof typeof MARKS }): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={field.label}
      accessibilityHint={field.hint}
      aria-checked={value}
      disabled={field.disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={field.disabled && styles.dimmed}>
        <Icon name={MARKS[role][value ? 'on' : 'off']} />
      </View>
      <Words {...field} />
    </Touchable>
  );
}

/** A checkbox with its label and hint. The whole row can be pressed. */
export function CheckboxRow(props: ToggleProps): ReactNode {
  return (
    <View>
      <MarkRow {...props} role="checkbox" />
      <FieldMessage error={props.error} />
    </View>
  );
}

/** A setting that is on or off. The whole row can be pressed. */
export function SwitchRow({ value, onChange, ...field }: ToggleProps): ReactNode {
  return (
    <View>
      <View>
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={field.disabled}
          onPress={() => onChange(!value)}
          style={[styles.row, styles.underSwitch]}
        >
          <Words {...field} />
        </Pressable>
        <View style={styles.switch}>
          <Switch aria-label={field.label} value={value} disabled={field.disabled} onValueChange={onChange} />
        </View>
      </View>
      <FieldMessage error={field.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The row runs on under the switch, so a tap that just misses it still counts.
  underSwitch: { paddingRight: 76 },
  switch: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center', pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { fontSize: 16 },
  dimmed: { opacity: 0.4 },
});
