import { fold, groupBy, type ExpenseKind } from '@direct-sales/domain';
import type { ReactElement } from 'react';
import { SuggestedText } from '../../../components/form/SuggestedText';
import { useRead } from '../../../store';
import { KINDS } from '../kinds';
import type { ExpenseForm } from '../use-expense-form';

/** One tap for a category that she has used or a usual one. She can type any other. */
export function CategoryField({ form, kind }: { form: ExpenseForm; kind: ExpenseKind }): ReactElement {
  const used = useRead('getExpenseCategories').data?.categories.filter((each) => each.kind === kind) ?? [];
  const names = groupBy([...used.map(({ category }) => category), ...KINDS[kind].categories], fold);
  const suggestions = [...names.values()].map(([name]) => name);
  return <SuggestedText form={form} name="category" label="Category" suggestions={suggestions} />;
}
