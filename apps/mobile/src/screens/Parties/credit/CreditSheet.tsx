import {
  amountField,
  hostCreditInputSchema,
  unitsField,
  type CreditBalance,
  type CreditStatement,
  type Party,
  type StatementLine,
} from '@direct-sales/contract';
import { describeCredit, isNothing } from '@direct-sales/domain';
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

const NO_PARTY = 'none';

const formSchema = z
  .object({
    contactId: z.string(),
    partyId: z.string(),
    sign: z.number(),
    amountCents: amountField.default(0),
    halfPriceItems: unitsField.default(0),
    reason: z.string(),
  })
  .transform(({ sign, amountCents, halfPriceItems, partyId, ...rest }): z.input<typeof hostCreditInputSchema> => ({
    ...rest,
    partyId: partyId === NO_PARTY ? null : partyId,
    amountCents: sign * amountCents,
    halfPriceItems: sign * halfPriceItems,
  }))
  .pipe(hostCreditInputSchema);

/** It names the entry's own party, so that it comes off that entry and not off older credit. */
function reversalOf({
  partyId,
  amountCents,
  halfPriceItems,
}: StatementLine): Omit<z.input<typeof formSchema>, 'contactId'> {
  return {
    partyId: partyId ?? NO_PARTY,
    sign: (amountCents || halfPriceItems) > 0 ? -1 : 1,
    amountCents: Math.abs(amountCents) || undefined,
    halfPriceItems: Math.abs(halfPriceItems) || undefined,
    reason: 'Correction',
  };
}

interface CreditSheetProps {
  host: CreditBalance;
  /** Given, the entry is for this party. */
  party?: Party;
  /** Otherwise she can choose one of these. */
  hosted?: CreditStatement['parties'];
  /** An entry by hand that it starts out reversing. */
  reversing?: StatementLine;
  onClose: () => void;
}

/** Adds credit or takes it away by hand, for a party or for none. */
export function CreditSheet({ host, party, hosted = [], reversing, onClose }: CreditSheetProps): ReactElement {
  const toast = useToast();
  const addHostCredit = useWrite('addHostCredit');
  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      contactId: host.id,
      partyId: party?.id ?? NO_PARTY,
      sign: 1,
      reason: '',
      ...(reversing && reversalOf(reversing)),
    },
    async onSubmit(body) {
      toast(`${host.name}: ${describeCredit(await addHostCredit.send({ body }))} entered.`);
      onClose();
    },
  });
  const [sign, amountCents = 0, items = 0] = useWatch({
    control: form.control,
    name: ['sign', 'amountCents', 'halfPriceItems'],
  });
  const adding = sign > 0;
  const beyond = (taken: number, balance: number): number => (taken > 0 ? Math.max(0, taken - balance) : 0);
  const overdrawn = {
    amountCents: beyond(amountCents, host.balanceCents),
    halfPriceItems: beyond(items, host.halfPriceItems),
  };
  const balance = describeCredit({ amountCents: host.balanceCents, halfPriceItems: host.halfPriceItems });
  const titles = new Map([[NO_PARTY, 'No party'], ...hosted.map(({ id, title }) => [id, title] as const)]);
  if (reversing?.partyId) titles.set(reversing.partyId, reversing.partyTitle ?? '');
  const parties = [...titles].map(([value, label]) => ({ value, label }));
  const choose = (reason: string): void => form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true });

  return (
    <Sheet
      visible
      title={`Credit for ${host.name}`}
      subtitle={`Balance ${balance}${party ? ` · for ${party.title}` : ''}`}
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
      {parties.length > 1 && (
        <FormChoice form={form} name="partyId" as="select" label="For which party" options={parties} />
      )}
      <FormText form={form} name="reason" label="Reason" />
      <Inline wrap>
        {REASONS[adding ? 'add' : 'take'].map((reason) => (
          <Chip key={reason} label={reason} onPress={() => choose(reason)} />
        ))}
      </Inline>
      {!adding && !isNothing(overdrawn) && (
        <Notice tone="warning" message={`This leaves ${host.name} ${describeCredit(overdrawn)} overdrawn.`} />
      )}
      <FormRefusal form={form} />
      <Button label={adding ? 'Add credit' : 'Take credit away'} loading={form.saving} onPress={form.submit} />
    </Sheet>
  );
}
