import { wayToPaySchema } from '@direct-sales/contract';
import type { WayToPay } from '@direct-sales/domain';
import { Button, Chip, Inline, Sheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FormRefusal, FormText, useAppForm, useFormField } from '../../../components';
import { useUser, useWrite } from '../../../store';

const HINTS: Record<string, string> = {
  Venmo: 'Your handle, like @dana-reyes.',
  PayPal: 'Your PayPal.Me link, like paypal.me/dana.',
  'Cash App': 'Your $cashtag.',
  Zelle: 'The e-mail address or phone number that you use with it.',
};

export function WaySheet({ way, onClose }: { way?: WayToPay; onClose: () => void }): ReactElement {
  const { waysToPay } = useUser();
  const update = useWrite('updateSettings');
  const isEdited = (each: WayToPay): boolean => each.name === way?.name;
  const isNewName = ({ name }: WayToPay): boolean => waysToPay.every((each) => isEdited(each) || each.name !== name);
  const form = useAppForm({
    schema: wayToPaySchema.refine(isNewName, { path: ['name'], error: 'You already have a way with this name.' }),
    defaultValues: way ?? { name: '', address: '' },
    async onSubmit(entered) {
      const changed = way ? waysToPay.map((each) => (isEdited(each) ? entered : each)) : [...waysToPay, entered];
      await update.send({ body: { waysToPay: changed, was: { waysToPay } } });
      onClose();
    },
  });
  const name = useFormField(form, 'name');

  return (
    <Sheet visible title={way ? `Change ${way.name}` : 'Add a way to be paid'} onClose={form.guarded(onClose)}>
      <Inline wrap gap="xs">
        {Object.keys(HINTS).map((label) => (
          <Chip key={label} label={label} selected={name.value === label} onPress={() => name.onChange(label)} />
        ))}
      </Inline>
      <FormText form={form} name="name" label="Name" />
      <FormText
        form={form}
        name="address"
        label="Link or handle"
        kind="email"
        hint={HINTS[name.value] ?? 'Your customers will see it.'}
      />
      <FormRefusal form={form} />
      <Button label="Save" loading={form.saving} onPress={form.submit} />
    </Sheet>
  );
}
