import type { ReactNode } from 'react';

import { Text } from '../basics/Text';
import { Box } from '../elements';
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
    <Box style={styles.display}>
      <Text
        variant="display"
        role="status"
        aria-label={`${label}, ${figure}`}
        aria-live="polite"
        tone={value ? undefined : 'neutral'}
      >
        {figure}
      </Text>
      <Box style={styles.message}>
        <FieldMessage error={error} hint={hint} />
      </Box>
    </Box>
  );
}

const useStyles = makeStyles(() => ({ display: { alignItems: 'center' }, message: { minHeight: 22 } }));
