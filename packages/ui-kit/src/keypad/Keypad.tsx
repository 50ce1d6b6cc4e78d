import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { makeStyles } from '../theme/useTheme';
import { typeKey, type NumberFormat } from './typing';
import { useHardwareKeys } from './useHardwareKeys';

interface KeypadProps extends NumberFormat {
  value: string;
  onChange: (text: string) => void;
  /** Called by the Enter key of a hardware keyboard. */
  onSubmit?: () => void;
}

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];
const NAMES: Record<string, string> = { '.': 'Decimal point', Delete: 'Clear' };
const FACES: Record<string, string> = { Delete: 'C' };

function PadKey({ code, onKey }: { code: string; onKey: (key: string) => void }): ReactNode {
  const styles = useStyles();
  const erases = code === 'Backspace';
  return (
    <Touchable
      instant
      aria-label={NAMES[code] ?? code}
      onPress={() => onKey(code)}
      onLongPress={erases ? () => onKey('Delete') : undefined}
      style={styles.key}
    >
      {erases ? (
        <Icon name="backspace-outline" />
      ) : (
        <Text variant="title" maxFontSizeMultiplier={1.4} style={styles.face}>
          {FACES[code] ?? code}
        </Text>
      )}
    </Touchable>
  );
}

/** Number keys that edit a text. The first digit replaces a value that the keypad did not type itself. */
export function Keypad({ value, onChange, onSubmit, decimals }: KeypadProps): ReactNode {
  const styles = useStyles();
  const pad = useRef<View>(null);
  const typed = useRef<string>(undefined);

  function onKey(key: string): void {
    if (key === 'Enter') return onSubmit?.();
    const replaces = value !== typed.current && (/\d/.test(key) || (key === '.' && Boolean(decimals)));
    typed.current = typeKey(replaces ? '' : value, key, { decimals });
    onChange(typed.current);
  }
  useHardwareKeys(pad, onKey);

  const corner = decimals ? '.' : 'Delete';
  return (
    <View ref={pad} role="group" aria-label="Keypad" tabIndex={-1} style={styles.pad}>
      {[...DIGITS, corner, '0', 'Backspace'].map((code) => (
        <PadKey key={code} code={code} onKey={onKey} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  pad: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, outlineStyle: 'solid', outlineWidth: 0 },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  face: { fontSize: 22, fontWeight: '500' },
}));
