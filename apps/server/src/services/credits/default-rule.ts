import type { CreditRule } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';

const FIRST_RULE: CreditRule = {
  auto: true,
  percent: 10,
  thresholdCents: 20_000,
  halfPriceItems: 0,
  tiers: [],
  bookingCents: 0,
  lifeDays: null,
};

export async function loadDefaultRule(books: Books): Promise<CreditRule> {
  const row = await books.select('defaultCreditRules').select('rule').executeTakeFirst();
  return row ? (JSON.parse(row.rule) as CreditRule) : FIRST_RULE;
}

export async function saveDefaultRule(tx: Transaction, rule: CreditRule): Promise<void> {
  await tx.delete('defaultCreditRules').execute();
  await tx.insert('defaultCreditRules', [{ rule: JSON.stringify(rule) }]);
}
