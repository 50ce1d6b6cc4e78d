import { settingsSchema } from '@direct-sales/contract';
import type { ReactElement } from 'react';
import { FormRefusal, FormText, Screen, useAppForm, useFormField } from '../../components';
import { useUser } from '../../store';
import { TimeZoneField } from './components/TimeZoneField';
import { useSaveSettings } from './use-save-settings';

const schema = settingsSchema.pick({ displayName: true, timeZone: true });

export function ProfileScreen(): ReactElement {
  const { displayName, timeZone } = useUser();
  const form = useAppForm({ schema, defaultValues: { displayName, timeZone }, onSubmit: useSaveSettings() });
  const zone = useFormField(form, 'timeZone');
  return (
    <Screen title="Name and time zone" onSave={form.submit} saving={form.saving}>
      <FormRefusal form={form} />
      <FormText form={form} name="displayName" label="Your name" kind="name" hint="The name that customers see." />
      <TimeZoneField value={zone.value} error={zone.error} onChange={zone.onChange} />
    </Screen>
  );
}
