import type { ReactNode } from 'react';
import { Searchbar } from 'react-native-paper';

import { IconButton, type IconButtonProps } from '../basics/IconButton';
import { useInputLook } from '../fields/useInputLook';
import { makeStyles } from '../theme/useTheme';

interface SearchFieldProps {
  value: string;
  onChange: (text: string) => void;
  /** Its accessible name, and its placeholder unless another is given. */
  label?: string;
  placeholder?: string;
  autoFocus?: boolean;
  onSubmit?: () => void;
  /** At the right, such as a barcode scanner. */
  action?: IconButtonProps;
}

/** A search box with a button that clears it. */
export function SearchField({
  value,
  onChange,
  label = 'Search',
  placeholder,
  autoFocus,
  onSubmit,
  action,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { focused, inputProps } = useInputLook();
  return (
    <Searchbar
      {...inputProps}
      style={[styles.box, focused && styles.focused]}
      inputStyle={[inputProps.style, styles.input]}
      icon="magnify"
      searchAccessibilityLabel="Magnifier"

      role="searchbox"
      aria-label={label}
      placeholder={placeholder ?? label}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit && (() => onSubmit())}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={1.4}
      right={() => (
        <>
          {value !== '' && <IconButton icon="close" label="Clear search" tone="neutral" onPress={() => onChange('')} />}
          {action && <IconButton {...action} />}
        </>
      )}
    />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  box: { height: 48, borderWidth: 1, borderColor: colors.border, borderRadius: radius.control },
  input: { paddingLeft: 0 },
  focused: { borderColor: colors.primary },
}));
