import { settingsSchema } from '@direct-sales/contract';
import { Button, Chip, FieldMessage, Grow, Inline, Sheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormRefusal, FormTime, useAppForm, useFormField } from '../../../components';
import { useUser, useWrite } from '../../../store';
import { joinBlocks, WEEK } from '../chat-blocks';

/** The hours are checked as one block, and then given to each chosen day. An end at midnight closes the day. */
const schema = z
  .object({ days: z.array(z.number()), start: z.string(), end: z.string() })
  .transform((values) => ({ ...values, day: 0, end: values.end === '00:00' ? '24:00' : values.end }))
  .pipe(settingsSchema.shape.chatBlocks.element.safeExtend({ days: z.array(z.number()).min(1, 'Choose a day.') }));

export function ChatBlockSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { chatBlocks } = useUser();
  const update = useWrite('updateSettings');
  const form = useAppForm({
    schema,
    defaultValues: { days: [], start: '09:00', end: '17:00' },
    guard: false,
    async onSubmit({ days, start, end }) {
      const added = days.map((day) => ({ day, start, end }));
      await update.send({ body: { chatBlocks: joinBlocks([...chatBlocks, ...added]), was: { chatBlocks } } });
      onClose();
    },
  });
  const days = useFormField(form, 'days');
  const toggle = (day: number): void =>
    days.onChange(days.value.includes(day) ? days.value.filter((each) => each !== day) : [...days.value, day]);

  return (
    <Sheet visible title="Add hours" onClose={onClose}>
      <Inline wrap gap="xs">
        {WEEK.map(({ day, short }) => (
          <Chip key={day} label={short} selected={days.value.includes(day)} onPress={() => toggle(day)} />
        ))}
      </Inline>
      <FieldMessage error={days.error} />
      <Inline align="flex-start">
        <Grow>
          <FormTime form={form} name="start" label="From" />
        </Grow>
        <Grow>
          <FormTime form={form} name="end" label="Until" />
        </Grow>
      </Inline>
      <FormRefusal form={form} />
      <Button label="Save hours" loading={form.saving} onPress={form.submit} />
    </Sheet>
  );
}
