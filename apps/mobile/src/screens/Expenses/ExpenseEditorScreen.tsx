import type { Expense } from '@direct-sales/contract';
import { expenseKindSchema, formatMoney } from '@direct-sales/domain';
import { Button, useConfirm, useToast } from '@direct-sales/ui-kit';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice, FormDate, FormMoney, FormText, Loaded, Screen } from '../../components';
import { FormParty } from '../../components/links/FormParty';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead, useWrite } from '../../store';
import { CategoryField } from './components/CategoryField';
import { ReceiptField } from './components/ReceiptField';
import { TripFields } from './components/TripFields';
import { KINDS } from './kinds';
import { useExpenseForm } from './use-expense-form';

const KIND_OPTIONS = expenseKindSchema.options.map((value) => ({ value, label: KINDS[value].label }));

export function ExpenseEditorScreen({ route }: ScreenProps<'ExpenseEditor'>): ReactElement {
  const { id, kind, partyId } = route.params ?? {};
  const expense = useRead('getExpense', id ? { params: { id } } : null);
  if (!id) return <Editor start={{ kind: expenseKindSchema.safeParse(kind).data, partyId }} />;
  return (
    <Loaded read={expense} screenTitle="Edit expense">
      {(data) => <Editor expense={data} start={{}} />}
    </Loaded>
  );
}

interface EditorProps {
  expense?: Expense;
  start: Parameters<typeof useExpenseForm>[0]['start'];
}

function Editor({ expense, start }: EditorProps): ReactElement {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const remove = useWrite('deleteExpense');
  const [deleted, setDeleted] = useState(false);
  const form = useExpenseForm({ expense, start, guard: !deleted });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { noun } = KINDS[kind];

  // After a render, so that the form has stopped guarding its unsaved text.
  useEffect(() => {
    if (deleted) navigation.goBack();
  }, [navigation, deleted]);

  async function askToDelete({ id, category, amountCents, receiptUrl }: Expense): Promise<void> {
    const message = `${category}, ${formatMoney(amountCents)}.${receiptUrl ? ' Its receipt is deleted too.' : ''}`;
    if (!(await confirm({ title: `Delete this ${noun}?`, message, confirmLabel: 'Delete', destructive: true }))) return;
    remove.run({ params: { id } }, () => {
      toast(`${category} deleted`);
      setDeleted(true);
    });
  }

  return (
    <Screen title={`${expense ? 'Edit' : 'New'} ${noun}`} onSave={form.submit} saving={form.saving}>
      <FormChoice form={form} name="kind" label="Kind" hideLabel options={KIND_OPTIONS} />
      {kind === 'mileage' ? (
        <TripFields form={form} />
      ) : (
        <FormMoney form={form} name="amountCents" label="Amount" autoFocus={!expense} />
      )}
      <CategoryField form={form} kind={kind} />
      <FormDate form={form} name="on" label="Date" />
      <FormParty form={form} name="partyId" />
      <FormText form={form} name="note" label="Note" />
      <ReceiptField form={form} storedUrl={expense?.receiptUrl} />
      {expense && (
        <Button
          variant="outlined"
          destructive
          label={`Delete ${noun}`}
          loading={remove.busy}
          onPress={() => void askToDelete(expense)}
        />
      )}
    </Screen>
  );
}
