import { amountField, hostCreditInputSchema, unitsField, type CreditBalance, type Party } from '@direct-sales/contract';
import { describeCredit, formatMoney } from '@direct-sales/domain';
import { Button, Chip, Grow, Inline, Notice, Sheet, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormChoice, FormMoney, FormRefusal, FormText, FormWholeNumber, useAppForm } from '../../../components';
import { useWrite } from '../../../store';

const DIRECTIONS = [
  { value: 1, label: 'Add', icon: 'plus' },
  { value: -1, label: 'Take away', icon: 'minus' },
] as const;

const REASONS = { add: ['Booked a party', 'Thank-you', 'Referral'], take: ['Correction', 'Used elsewhere'] };

const formSchema = z
  .object({
    contactId: z.string(),
    partyId: z.string().optional(),
    sign: z.number(),
    amountCents: amountField.default(0),
    halfPriceItems: unitsField.default(0),
    reason: z.string(),
  })
  .transform(({ sign, amountCents, halfPriceItems, ...rest }): z.input<typeof hostCreditInputSchema> => ({
    ...rest,
    amountCents: sign * amountCents,
    halfPriceItems: sign * halfPriceItems,
  }))
  .pipe(hostCreditInputSchema);

interface CreditSheetProps {
  host: Pick<CreditBalance, 'id' | 'name' | 'balanceCents'>;
  party?: Party;
  onClose: () => void;
}

/** Adds credit or takes it away by hand, for a party or for none. */
export function CreditSheet({ host, party, onClose }: CreditSheetProps): ReactElement {
  const toast = useToast();
  const addHostCredit = useWrite('addHostCredit');
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { contactId: host.id, partyId: party?.id, sign: 1, reason: '' },
    async onSubmit(body) {
      toast(`${host.name}: ${describeCredit(await addHostCredit.send({ body }))} entered.`);
      onClose();
    },
  });
  const [sign, amountCents] = useWatch({ control: form.control, name: ['sign', 'amountCents'] });
  const adding = sign > 0;
  const leftCents = host.balanceCents - (amountCents ?? 0);
  const choose = (reason: string): void => form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true });

  return (
    <Sheet
      visible
      title={`Credit for ${host.name}`}
      subtitle={`Balance ${formatMoney(host.balanceCents)}${party ? ` · for ${party.title}` : ''}`}
      onClose={form.guarded(onClose)}
    >
      <FormChoice form={form} name="sign" label="Add or take away" hideLabel options={DIRECTIONS} />
      <Inline align="flex-start">
        <Grow>
          <FormMoney form={form} name="amountCents" label="Amount" autoFocus />
        </Grow>
        <Grow>
          <FormWholeNumber form={form} name="halfPriceItems" label="Half-price items" />
        </Grow>
      </Inline>
      <FormText form={form} name="reason" label="Reason" />
      <Inline wrap>
        {REASONS[adding ? 'add' : 'take'].map((reason) => (
          <Chip key={reason} label={reason} onPress={() => choose(reason)} />
        ))}
      </Inline>
      {!adding && leftCents < 0 && (
        <Notice tone="warning" message={`This leaves ${host.name} ${formatMoney(-leftCents)} overdrawn.`} />
      )}
      <FormRefusal form={form} />
      <Button label={adding ? 'Add credit' : 'Take credit away'} loading={form.saving} onPress={form.submit} />
    </Sheet>
  );
}
