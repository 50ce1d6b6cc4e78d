import { loanInputSchema } from '@direct-sales/contract';
import { useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormChoice, FormRefusal, FormText, GoodsField, Screen, SuggestedText, useAppForm } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { usePages, useWrite } from '../../store';
import { SettlementFields, settlementFields, toSettlement } from './components/SettlementFields';
import { loanTitle } from './wording';

const schema = loanInputSchema
  .omit({ direction: true, settlement: true })
  .extend({ kind: z.enum(['lent', 'borrowed', 'trade']), ...settlementFields.shape })
  .refine(({ kind, others, amountCents }) => kind !== 'trade' || others.length > 0 || Boolean(amountCents), {
    path: ['others'],
    error: 'Add what you get for it, or enter the money.',
  });

const KINDS = [
  { value: 'lent', label: 'Lend' },
  { value: 'borrowed', label: 'Borrow' },
  { value: 'trade', label: 'Trade' },
];
const TITLES = { lent: 'You lend', borrowed: 'You borrow', trade: 'You give' };

export function LoanEditorScreen(): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const create = useWrite('createLoan');
  const consultants = new Set(usePages('listLoans').data?.map(({ consultant }) => consultant));
  const form = useAppForm({
    schema,
    defaultValues: { kind: 'lent', consultant: '', lines: [], others: [], payer: 'her', note: '' },
    async onSubmit({ kind, consultant, lines, note, ...rest }) {
      const terms =
        kind === 'trade' ? { direction: 'lent' as const, settlement: toSettlement(rest) } : { direction: kind };
      const loan = await create.send(
        { body: { consultant, lines, note, ...terms } },
        { title: `A loan or trade with ${consultant}` },
      );
      toast(loanTitle(loan), { tone: 'success' });
      navigation.replace('LoanDetail', { loanId: loan.id });
    },
  });
  const kind = useWatch({ control: form.control, name: 'kind' });

  return (
    <Screen title="New loan or trade" onSave={form.submit} saving={form.saving}>
      <FormRefusal form={form} />
      <FormChoice form={form} name="kind" label="Kind" options={KINDS} />
      <SuggestedText form={form} name="consultant" label="Consultant" kind="name" suggestions={[...consultants]} />
      <GoodsField
        form={form}
        name="lines"
        title={TITLES[kind]}
        leaving={kind !== 'borrowed'}
        hint="Your stock changes, but this is neither a sale nor a cost."
      />
      {kind === 'trade' && <SettlementFields form={form} giving={false} />}
      <FormText form={form} name="note" label="Note" />
    </Screen>
  );
}
