import { productChoicesSchema } from '@direct-sales/contract';
import { Button, Sheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useCategories } from '../../store';
import { SuggestedText } from '../form/SuggestedText';
import { useAppForm } from '../form/use-app-form';

interface Props {
  subtitle: string;
  initial: string | null;
  onSave: (category: string | null) => Promise<unknown>;
  onClose: () => void;
}

export function CategorySheet({ subtitle, initial, onSave, onClose }: Props): ReactElement {
  const { names } = useCategories();
  const form = useAppForm({
    schema: productChoicesSchema.pick({ category: true }),
    defaultValues: { category: initial },
    onSubmit: ({ category = null }) => onSave(category),
  });
  return (
    <Sheet visible title="Category" subtitle={subtitle} onClose={form.guarded(onClose)}>
      <SuggestedText
        form={form}
        name="category"
        label="Category"
        hint="Leave it empty for none."
        suggestions={names}
        onSubmit={form.submit}
      />
      <Button label="Save" loading={form.saving} onPress={form.submit} />
    </Sheet>
  );
}
