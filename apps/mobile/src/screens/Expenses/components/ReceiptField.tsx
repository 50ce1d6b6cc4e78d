import { MAX_PICTURE_BYTES } from '@direct-sales/contract';
import { Button, FieldMessage, Inline, Touchable, useTheme } from '@direct-sales/ui-kit';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ModalScreen, useFormField, useShowError } from '../../../components';
import { files } from '../../../device/files';
import type { PickedFile } from '../../../device/types';
import { usePrivateImage } from '../../../store';
import type { ExpenseForm } from '../use-expense-form';

export function ReceiptField({ form, storedUrl }: { form: ExpenseForm; storedUrl?: string | null }): ReactElement {
  const showError = useShowError();
  const { colors, radius } = useTheme();
  const stored = usePrivateImage(storedUrl);
  const [viewing, setViewing] = useState(false);
  const { value, onChange, error } = useFormField(form, 'receipt');
  const shown = typeof value === 'object' ? value.uri : value === 'kept' ? stored : null;

  function take(file: PickedFile | null): void {
    if (!file) return;
    const message = `Choose a photo under ${MAX_PICTURE_BYTES / 2 ** 20} MB.`;
    if (file.size > MAX_PICTURE_BYTES) return form.setError('receipt', { message });
    form.clearErrors('receipt');
    onChange(file);
  }

  return (
    <>
      {shown ? (
        <Inline wrap>
          <Touchable role="button" aria-label="See the receipt" onPress={() => setViewing(true)}>
            <Image
              source={shown}
              cachePolicy="memory"
              accessibilityLabel=""
              style={[styles.small, { borderRadius: radius.card, backgroundColor: colors.band }]}
            />
          </Touchable>
          <Button variant="text" destructive label="Remove receipt" onPress={() => onChange('none')} />
          <ModalScreen visible={viewing} title="Receipt" body="plain" onClose={() => setViewing(false)}>
            <Image
              source={shown}
              cachePolicy="memory"
              accessibilityLabel="The receipt"
              contentFit="contain"
              style={styles.whole}
            />
          </ModalScreen>
        </Inline>
      ) : (
        <Inline wrap>
          <Button
            variant="outlined"
            icon="camera-outline"
            label="Snap the receipt"
            onPress={() => void files.takePhoto().then(take, showError)}
          />
          <Button
            variant="text"
            label="Choose a photo"
            onPress={() => void files.pickMedia('images').then(take, showError)}
          />
        </Inline>
      )}
      <FieldMessage error={error} />
    </>
  );
}

const styles = StyleSheet.create({ small: { width: 64, height: 64 }, whole: { flex: 1 } });
