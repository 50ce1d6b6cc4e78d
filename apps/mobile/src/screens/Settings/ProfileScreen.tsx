import { settingsSchema } from '@direct-sales/contract';
import type { ReactElement } from 'react';
import { FormChoice, FormRefusal, FormText, Screen, useAppForm } from '../../components';
import { useUser } from '../../store';
import { timeZoneChoices } from './time-zones';
import { useSaveSettings } from './use-save-settings';

const schema = settingsSchema.pick({ displayName: true, timeZone: true });

export function ProfileScreen(): ReactElement {
  const { displayName, timeZone } = useUser();
  const form = useAppForm({ schema, defaultValues: { displayName, timeZone }, onSubmit: useSaveSettings() });
  return (
    <Screen title="Name and time zone" onSave={form.submit} saving={form.saving}>
      <FormRefusal form={form} />
      <FormText form={form} name="displayName" label="Your name" kind="name" hint="The name that customers see." />
      <FormChoice
        form={form}
        name="timeZone"
        as="select"
        label="Time zone"
        options={timeZoneChoices(timeZone)}
        hint="It decides when your day ends: for takings, due dates, coupons and chat hours."
      />
    </Screen>
  );
}
