import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../basics/Text';
import { FieldMessage, type FieldProps } from '../fields/FieldFrame';
import { makeStyles } from '../theme/useTheme';

interface KeypadDisplayProps extends Omit<FieldProps, 'disabled'> {
  value: string;
  prefix?: string;
  suffix?: string;
}

const inThousands = (text: string): string => text.replace(/\d+/, (whole) => Number(whole).toLocaleString('en-US'));

/** The large figure that a `Keypad` edits, with its hint or error. */
export function KeypadDisplay({ label, value, prefix = '', suffix = '', error, hint }: KeypadDisplayProps): ReactNode {
  const styles = useStyles();
  const figure = `${prefix}${inThousands(value || '0')}${suffix}`;
  return (
    <View style={styles.display}>
      <Text
        variant="display"
        role="status"
        aria-label={`${label}, ${figure}`}
        aria-live="polite"
        tone={value ? undefined : 'neutral'}
      >
        {figure}
      </Text>
      <View style={styles.message}>
        <FieldMessage error={error} hint={hint} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(() => ({ display: { alignItems: 'center' }, message: { minHeight: 22 } }));
