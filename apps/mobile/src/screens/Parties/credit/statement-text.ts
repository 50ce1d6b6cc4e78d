import type { CreditStatement } from '@direct-sales/contract';
import { describeCredit, describeExpiring, formatMoney } from '@direct-sales/domain';

/** A host's ledger as a message, oldest entry first, so that she can follow it down to her balance. */
export function statementText(statement: CreditStatement, from: string, dateOf: (at: string) => string): string {
  const { name, balanceCents, halfPriceItems, lines } = statement;
  const entries = [...lines].reverse().map((line) => {
    const heading = [dateOf(line.at), line.partyTitle].filter(Boolean).join(', ');
    const change = `${line.amountCents > 0 ? '+' : ''}${describeCredit(line)}`;
    return `${heading}\n${line.reason}\n${change} (balance ${formatMoney(line.balanceCents)})`;
  });
  const balance = describeCredit({ amountCents: balanceCents, halfPriceItems });
  const closing = balanceCents < 0 ? `Overdrawn: ${balance}` : `Yours to spend: ${balance}`;
  return [
    `Host credit for ${name}, from ${from}`,
    ...entries,
    closing,
    ...statement.expiring.map(describeExpiring),
  ].join('\n\n');
}
