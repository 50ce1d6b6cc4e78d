import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { spacing } from '../theme/themes';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  /** What is chosen, in words. */
  value: string | null | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  /** Offers a cross while something is chosen. */
  onClear?: () => void;
}

/** An outlined field that opens a picker of your own. It is a button named "Label, value". */
export function PickerField({
  value,
  onPress,
  placeholder = 'Choose',
  icon = 'chevron-right',
  onClear,
  ...field
}: PickerFieldProps): ReactNode {
  const clearable = onClear && Boolean(value) && !field.disabled;
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}, ${value || placeholder}`}
        disabled={field.disabled}
        onPress={onPress}
        style={styles.target}
      >
        <Text tone={value && !field.disabled ? undefined : 'neutral'} numberOfLines={2} style={styles.value}>
          {value || placeholder}
        </Text>
        {!clearable && <Icon name={icon} size={22} tone={field.disabled ? 'neutral' : 'primary'} />}
      </Touchable>
      {clearable && <IconButton icon="close" label={`Clear ${field.label}`} tone="neutral" onPress={onClear} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
  value: { flex: 1, minWidth: 0, fontSize: 16 },
});
