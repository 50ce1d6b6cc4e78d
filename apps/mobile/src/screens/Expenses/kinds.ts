import type { ExpenseKind } from '@direct-sales/domain';
import type { IconName } from '@direct-sales/ui-kit';

interface KindWords {
  label: string;
  /** What one is called in a title. */
  noun: string;
  icon: IconName;
  /** Offered after those that she has used. */
  categories: string[];
}

export const KINDS: Record<ExpenseKind, KindWords> = {
  expense: {
    label: 'Expense',
    noun: 'expense',
    icon: 'receipt-text',
    categories: ['Supplies', 'Postage', 'Booth fees', 'Advertising', 'Party food', 'Card fees', 'Website', 'Training'],
  },
  mileage: { label: 'Mileage', noun: 'trip', icon: 'car', categories: ['Deliveries', 'Parties', 'Events', 'Errands'] },
  income: { label: 'Income', noun: 'income', icon: 'cash-plus', categories: ['Commission', 'Bonus', 'Prize'] },
};
