import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { IconButton, type IconButtonProps } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { spacing } from '../theme/themes';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useInputLook } from './useInputLook';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  password: VERBATIM,
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends
    FieldProps,
    Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'autoComplete' | 'maxLength' | 'multiline' | 'enterKeyHint'> {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  onSubmit?: () => void;
  /** Chooses the keyboard. A `password` is hidden, with a button that shows it. */
  kind?: keyof typeof KINDS;
  prefix?: string;
  suffix?: string;
  action?: IconButtonProps;
  ref?: Ref<TextInput>;
}

/** An outlined text field with its label, and its error beneath it. */
export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    error,
    hint,
    disabled,
    onChange,
    onBlur,
    onSubmit,
    kind = 'text',
    prefix,
    suffix,
    action,
    ...input
  } = props;
  const { focused, inputProps } = useInputLook(onBlur);
  const [revealed, setRevealed] = useState(false);
  const messageId = useId();
  const validity = { 'aria-invalid': Boolean(error), 'aria-describedby': error || hint ? messageId : undefined };
  return (
    <FieldFrame label={label} error={error} hint={hint} disabled={disabled} focused={focused} messageId={messageId}>
      {prefix ? (
        <Text tone="secondary" style={styles.prefix}>
          {prefix}
        </Text>
      ) : null}
      <TextInput
        {...inputProps}
        {...KINDS[kind]}
        {...input}
        {...validity}
        aria-label={label}
        readOnly={disabled}
        secureTextEntry={kind === 'password' && !revealed}
        onChangeText={onChange}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        style={[inputProps.style, input.multiline && !action && styles.multiline]}
      />
      {suffix ? (
        <Text tone="secondary" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {kind === 'password' && (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={revealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {action && <IconButton {...action} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  prefix: { paddingLeft: spacing.md, marginRight: -spacing.sm, fontSize: 16 },
  suffix: { paddingRight: spacing.md, fontSize: 16 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
