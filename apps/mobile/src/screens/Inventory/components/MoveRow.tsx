import type { ListedMove, StockMove } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { ListRow, useConfirm, type IconName, type Tone } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useWrite } from '../../../store';
import { CAUSE_LABELS, signed, unitsText } from '../wording';

const LOOKS: Record<StockMove['kind'], { label: string; icon: IconName; tone: Tone }> = {
  sale: { label: 'Sold', icon: 'cart-arrow-up', tone: 'accent' },
  putBack: { label: 'Put back', icon: 'keyboard-return', tone: 'info' },
  arrival: { label: 'Received', icon: 'package-down', tone: 'success' },
  count: { label: 'Counted', icon: 'clipboard-check-outline', tone: 'primary' },
  adjust: { label: 'Adjusted', icon: 'plus-minus-variant', tone: 'warning' },
  loan: { label: 'Loan', icon: 'swap-horizontal', tone: 'info' },
  cost: { label: 'Cost corrected', icon: 'currency-usd', tone: 'neutral' },
};

function titleOf({ kind, reason, cause, counted, delta, costCents, note }: StockMove): string {
  if (kind === 'loan' && note) return note;
  if (kind === 'cost') return `${LOOKS.cost.label} to ${formatMoney(costCents ?? 0)}`;
  if (kind === 'arrival' && delta < 0) return 'Delivery undone';
  if (cause) return CAUSE_LABELS[cause];
  if (kind === 'sale' && reason === 'party') return 'Sold at a party';
  return counted === null ? LOOKS[kind].label : `${LOOKS[kind].label} ${counted}`;
}

const COUNTED_AS = {
  opening: {
    words: 'Opening stock',
    question: 'Is this opening stock?',
    meaning:
      'If this count only puts your first one right, nothing was lost or found, and your profit should not change.',
  },
  count: {
    words: 'Lost or found',
    question: 'Were these lost or found?',
    meaning: 'Their cost then counts in your profit. Stock that you had from the start does not.',
  },
};

/** Asks whether a count's difference belongs on the other side: in her profit, or in her opening stock. */
function useMoveCount({ id, productId, entry }: StockMove): () => Promise<void> {
  const confirm = useConfirm();
  const change = useWrite('setCountEntry');
  return async () => {
    const other = entry === 'opening' ? 'count' : 'opening';
    const { question, meaning, words } = COUNTED_AS[other];
    if (await confirm({ title: question, message: meaning, confirmLabel: words }))
      change.run({ params: { productId, id }, body: { entry: other } });
  };
}

/** One move of an item's history, with the balance it left. It opens its order or loan, or asks about a count. */
export function MoveRow({ move }: { move: ListedMove }): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const { refId, loanId, orderNumber, balance } = move;
  const moveCount = useMoveCount(move);
  const isDifference = move.kind === 'count' && move.delta !== 0;
  const about = [
    isDifference && COUNTED_AS[move.entry === 'opening' ? 'opening' : 'count'].words,
    orderNumber && `Order #${orderNumber}`,
    move.contactName,
    !refId && move.partyTitle,
    !loanId && move.note,
  ];
  const openOrder = refId ? () => navigation.push('OrderDetail', { orderId: refId }) : undefined;
  const openLoan = loanId ? () => navigation.push('LoanDetail', { loanId }) : undefined;
  return (
    <ListRow
      icon={LOOKS[move.kind].icon}
      iconTone={LOOKS[move.kind].tone}
      title={titleOf(move)}
      subtitle={[dates.time(move.at), ...about].filter(Boolean).join(' · ')}
      figure={move.kind === 'cost' ? undefined : signed(move.delta)}
      caption={balance === null ? null : `balance ${unitsText(balance)}`}
      onPress={isDifference ? () => void moveCount() : (openOrder ?? openLoan)}
    />
  );
}
