import { settingsSchema } from '@direct-sales/contract';
import { Card, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FormRefusal, FormSwitch, FormTime, FormWholeNumber, Screen, useAppForm, useFormField } from '../../components';
import { useUser } from '../../store';
import { useSaveSettings } from '../Settings/use-save-settings';

const schema = settingsSchema.pick({
  thankYouDays: true,
  checkInDays: true,
  reorderDays: true,
  remindersOn: true,
  reminderTime: true,
});

export function FollowUpSettingsScreen(): ReactElement {
  const form = useAppForm({ schema, defaultValues: schema.parse(useUser()), onSubmit: useSaveSettings() });
  const remindersOn = useFormField(form, 'remindersOn').value;

  return (
    <Screen title="Follow-up settings" onSave={form.submit} saving={form.saving}>
      <FormRefusal form={form} />
      <Card title="Days after a delivery">
        <Text>Counted from each customer’s latest delivery. Leave one empty to stop it.</Text>
        <FormWholeNumber form={form} name="thankYouDays" label="Say thanks" suffix="days" />
        <FormWholeNumber form={form} name="checkInDays" label="Check in" suffix="days" />
        <FormWholeNumber form={form} name="reorderDays" label="Offer a reorder" suffix="days" />
      </Card>
      <Card title="Reminders">
        <FormSwitch
          form={form}
          name="remindersOn"
          label="Remind me"
          hint="Of follow-ups, of invoices on their due date, and of parties 2 hours before. They ring in the phone app, even when it is closed, but not in a browser."
        />
        {remindersOn && <FormTime form={form} name="reminderTime" label="Time for follow-ups and invoices" />}
      </Card>
    </Screen>
  );
}
