import { ApiError } from '@direct-sales/api-client';
import { routes, type Expense, type ExpenseInput } from '@direct-sales/contract';
import { describeMiles, formatMoney, type ExpenseKind } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useRef } from 'react';
import { z } from 'zod';
import { useAppForm, useDates, type AppForm } from '../../components';
import type { PickedFile } from '../../device/types';
import { useAppNavigation } from '../../navigation/hooks';
import { messageOf, useAppDispatch, useIsOffline, useUser, useWrite } from '../../store';
import { sendWhenOnline } from '../../store/outbox/writes';
import { NOT_STORED } from '../Selling/till/use-till';

type Receipt = PickedFile | 'kept' | 'none';

const { amountCents, miles, centsPerMile, ...shared } = routes.createExpense.body.shape;
const common = z.object({ ...shared, receipt: z.custom<Receipt>() });
const schema = z.discriminatedUnion('kind', [
  common.extend({ kind: z.enum(['expense', 'income']), amountCents: amountCents.unwrap() }),
  common.extend({ kind: z.literal('mileage'), miles: miles.unwrap(), centsPerMile: centsPerMile.unwrap() }),
]);

export type ExpenseForm = AppForm<z.input<typeof schema>>;

interface Options {
  expense: Expense | undefined;
  /** What a new one starts with. */
  start: { kind?: ExpenseKind; partyId?: string };
  guard: boolean;
}

const titleOf = ({ category, amountCents, miles }: ExpenseInput): string =>
  `${category}, ${miles ? describeMiles(miles) : formatMoney(amountCents ?? 0)}`;

const refusePhoto = (message: string): ApiError =>
  new ApiError(422, { code: 'receipt', message, fields: { receipt: message } });

/** Saves the expense, and then its receipt. */
export function useExpenseForm({ expense, start, guard }: Options): ExpenseForm {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const toast = useToast();
  const today = useDates().today();
  const herRate = useUser().centsPerMile;
  const create = useWrite('createExpense');
  const update = useWrite('updateExpense');
  const setReceipt = useWrite('setExpenseReceipt');
  const removeReceipt = useWrite('removeExpenseReceipt');
  // Where the photo fails, the form stays open, and saving again must not add a second expense.
  const addedId = useRef<string>(undefined);

  async function saveNew(body: ExpenseInput): Promise<Expense> {
    const id = addedId.current;
    const saved = await (id ? update.send({ params: { id }, body }) : create.send({ body }, { title: titleOf(body) }));
    addedId.current = saved.id;
    return saved;
  }

  async function saveReceipt({ id, receiptUrl }: Expense, receipt: Receipt): Promise<void> {
    try {
      if (typeof receipt === 'object') await setReceipt.send({ params: { id }, body: receipt.body });
      else if (receipt === 'none' && receiptUrl) await removeReceipt.send({ params: { id } });
    } catch (error) {
      throw refusePhoto(`All but the photo is saved. ${messageOf(error)}`);
    }
  }

  async function keepForLater(body: ExpenseInput, receipt: Receipt): Promise<void> {
    if (typeof receipt === 'object')
      throw refusePhoto('A photo needs a connection. Remove it to save the rest now, and add it later.');
    const title = titleOf(body);
    if (await dispatch(sendWhenOnline('createExpense', { body }, { title })))
      toast(`${title} is kept on this phone, and is sent when you are back online.`);
    else toast(NOT_STORED, { tone: 'danger' });
    navigation.goBack();
  }

  const blank = { kind: start.kind ?? 'expense', on: today, category: '', partyId: start.partyId ?? null, note: '' };
  const defaultValues = { ...(expense ?? blank), centsPerMile: expense?.centsPerMile ?? herRate, receipt: 'kept' };
  return useAppForm({
    schema,
    guard,
    defaultValues: defaultValues as z.input<typeof schema>,
    record: expense,
    async onSubmit({ receipt, ...body }, sendChanges) {
      if (offline && !expense && !addedId.current) return keepForLater(body, receipt);
      const saved = await (expense
        ? sendChanges(body, (changes) => update.send({ params: { id: expense.id }, body: changes }))
        : saveNew(body));
      await saveReceipt(saved, receipt);
      toast(`${saved.category}: ${formatMoney(saved.amountCents)} saved`, { tone: 'success' });
      navigation.goBack();
    },
  });
}
