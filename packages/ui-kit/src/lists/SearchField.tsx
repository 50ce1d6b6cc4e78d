import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { Icon } from '../basics/Icon';
import { IconButton, type IconButtonProps } from '../basics/IconButton';
import { Box } from '../elements';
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
    <Box style={[styles.box, focused && styles.focused]}>
      <Icon name="magnify" size={22} tone="neutral" />
      <TextInput
        {...inputProps}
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
      />
      {value !== '' && <IconButton icon="close" label="Clear search" tone="neutral" onPress={() => onChange('')} />}
      {action && <IconButton {...action} />}
    </Box>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.primary },
}));
