import type { Loan } from '@direct-sales/contract';
import { formatMoney, type LoanGoods, type LoanStep } from '@direct-sales/domain';
import type { Tone } from '@direct-sales/ui-kit';

export function goodsText(goods: LoanGoods): string {
  return goods.map(({ qty, name }) => `${qty} × ${name}`).join(', ');
}

export function loanTitle({ consultant, direction, isTrade }: Loan): string {
  return `${isTrade ? 'Trade with' : direction === 'lent' ? 'Lent to' : 'Borrowed from'} ${consultant}`;
}

export function loanStatus({ status, direction, isTrade }: Loan): { label: string; tone: Tone } {
  if (status === 'open')
    return direction === 'lent' ? { label: 'She has it', tone: 'info' } : { label: 'You owe it back', tone: 'warning' };
  if (status === 'undone') return { label: 'Undone', tone: 'neutral' };
  return { label: status === 'returned' ? 'Returned' : isTrade ? 'Traded' : 'Settled', tone: 'success' };
}

export function stepTitle({ direction, isTrade }: Loan, { kind, lines }: LoanStep): string {
  if (kind === 'settled' && lines.length === 0) return 'Settled';
  if (isTrade) return (kind === 'handedOver') === (direction === 'lent') ? 'You gave' : 'You got';
  if (kind === 'settled') return direction === 'lent' ? 'Settled: you got' : 'Settled: you gave';
  const titles = { lent: ['Lent', 'Came back'], borrowed: ['Borrowed', 'Given back'] } as const;
  return titles[direction][kind === 'handedOver' ? 0 : 1];
}

export function stepText({ lines, moneyCents }: LoanStep): string {
  const money =
    moneyCents !== 0 && `${moneyCents > 0 ? 'She paid you' : 'You paid her'} ${formatMoney(Math.abs(moneyCents))}`;
  return [goodsText(lines), money].filter(Boolean).join('. ') || 'Nothing';
}
