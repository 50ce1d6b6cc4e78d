import type { Expense, ExpenseInput } from '@direct-sales/contract';
import { InvalidInput, mileageCents, toTenths, type ExpenseKind } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import type { ExpenseRow } from '../../db/tables/expenses';
import { newId } from '../../ids';
import { loadParty } from '../parties/party-rows';
import { removeUpload, storeUpload } from '../uploads/uploads';
import { loadExpense, toExpense } from './expense-rows';

type Figures = Pick<ExpenseRow, 'amountCents' | 'tenthsOfMiles' | 'mileRate'>;

/** A trip keeps its rate, so that a new one changes no past year. */
function figuresOf(tx: Transaction, kind: ExpenseKind, change: Partial<ExpenseInput>, before?: Expense): Figures {
  if (kind !== 'mileage') {
    if (change.miles !== undefined) throw new InvalidInput('miles', 'Only mileage has miles.');
    const amountCents = change.amountCents ?? before?.amountCents;
    if (!amountCents) throw new InvalidInput('amountCents', 'Enter an amount, like 12.50.');
    return { amountCents, tenthsOfMiles: null, mileRate: null };
  }
  if (change.amountCents !== undefined) throw new InvalidInput('amountCents', 'Mileage takes miles, not an amount.');
  const miles = change.miles ?? before?.miles;
  const rate = change.centsPerMile ?? before?.centsPerMile ?? tx.account.settings.centsPerMile;
  if (!miles) throw new InvalidInput('miles', 'Enter the miles that you drove.');
  if (!rate) throw new InvalidInput('centsPerMile', 'Enter your rate, in cents a mile.');
  return { amountCents: mileageCents(miles, rate), tenthsOfMiles: toTenths(miles), mileRate: toTenths(rate) };
}

async function store(
  tx: Transaction,
  id: string,
  input: ExpenseInput,
  change: Partial<ExpenseInput>,
  before?: Expense,
) {
  const { on: day, category, partyId = null, note = null } = input;
  if (change.partyId) await loadParty(tx, change.partyId, { evenIfDeleted: true });
  const kind = input.kind ?? (input.miles ? 'mileage' : 'expense');
  const kept = { id, receiptUrl: before?.receiptUrl ?? null };
  const row = { ...kept, kind, day, category, partyId, note, ...figuresOf(tx, kind, change, before) };
  await tx.upsert('expenses', ['id'], [row]);
  return toExpense(row);
}

export function insertExpense(tx: Transaction, id: string, input: ExpenseInput): Promise<Expense> {
  return store(tx, id, input, input);
}

export async function createExpense(tx: Transaction, input: ExpenseInput): Promise<Expense> {
  const expense = await insertExpense(tx, newId(), input);
  const { centsPerMile } = expense;
  if (centsPerMile) await tx.updateAccount({ settings: { ...tx.account.settings, centsPerMile } });
  return expense;
}

export async function updateExpense(tx: Transaction, id: string, change: Partial<ExpenseInput>): Promise<Expense> {
  const before = await loadExpense(tx, id);
  const { kind, on, category, partyId, note } = before;
  return store(tx, id, { kind, on, category, partyId, note, ...change }, change, before);
}

export async function deleteExpense(tx: Transaction, id: string): Promise<void> {
  await removeUpload(tx, (await loadExpense(tx, id)).receiptUrl);
  await tx.delete('expenses').where('id', '=', id).execute();
}

/** Replaces the photo, or with null removes it. */
export async function setReceipt(tx: Transaction, id: string, picture: Buffer | null): Promise<Expense> {
  const before = await loadExpense(tx, id);
  await removeUpload(tx, before.receiptUrl);
  const receiptUrl = picture && (await storeUpload(tx, 'image/webp', picture, 'owner'));
  await tx.update('expenses').set({ receiptUrl }).where('id', '=', id).execute();
  return { ...before, receiptUrl };
}
