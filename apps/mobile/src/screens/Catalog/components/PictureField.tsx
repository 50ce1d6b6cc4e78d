import { MAX_PICTURE_BYTES } from '@direct-sales/contract';
import { Button, FieldMessage, Inline } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { ProductPicture, useFormField, useShowError } from '../../../components';
import { files } from '../../../device/files';
import type { ProductForm } from '../use-product-form';

const TOO_LARGE = `Choose a picture under ${MAX_PICTURE_BYTES / 2 ** 20} MB.`;

export function PictureField({ form, imageUrl }: { form: ProductForm; imageUrl: string | null }): ReactElement {
  const showError = useShowError();
  const { value, onChange, error } = useFormField(form, 'picture');
  const shown = typeof value === 'object' ? value.uri : value === 'kept' ? imageUrl : null;

  async function pick(): Promise<void> {
    const file = await files.pickMedia('images');
    if (!file) return;
    if (file.size > MAX_PICTURE_BYTES) return form.setError('picture', { message: TOO_LARGE });
    form.clearErrors('picture');
    onChange(file);
  }

  return (
    <>
      <Inline wrap>
        {shown && <ProductPicture product={{ imageUrl: shown }} size={64} />}
        <Button
          variant="outlined"
          icon="image-outline"
          label={shown ? 'Change picture' : 'Add a picture'}
          onPress={() => void pick().catch(showError)}
        />
        {shown && (
          <Button
            variant="text"
            destructive
            label="Remove"
            accessibilityLabel="Remove picture"
            onPress={() => onChange('none')}
          />
        )}
      </Inline>
      <FieldMessage error={error} />
    </>
  );
}
