import type { ExpenseInput } from '@direct-sales/contract';
import { createExpense } from '../expenses/expenses';
import type { SampleShop } from './sample-shop';

/** Her costs, trips and other income, two of them for the party that was held. */
export async function recordExpenses(shop: SampleShop, partyId: string): Promise<void> {
  const byDaysAgo: [number, Omit<ExpenseInput, 'on'>][] = [
    [21, { category: 'Party food', amountCents: 2460, partyId }],
    [21, { category: 'Parties', miles: 14, centsPerMile: 70, partyId }],
    [12, { kind: 'income', category: 'Commission', amountCents: 8640, note: 'Team sales' }],
    [8, { category: 'Booth fees', amountCents: 2500, note: 'Farmers’ market' }],
    [3, { category: 'Deliveries', miles: 9.5, centsPerMile: 70 }],
    [1, { category: 'Supplies', amountCents: 1275, note: 'Gift bags and tissue' }],
  ];
  for (const [days, expense] of byDaysAgo) {
    shop.daysAgo(days, '20:30');
    await shop.books.transact((tx) => createExpense(tx, { ...expense, on: tx.today }));
  }
}
