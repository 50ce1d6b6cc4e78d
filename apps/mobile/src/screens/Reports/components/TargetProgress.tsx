import { formatMoney } from '@direct-sales/domain';
import { ListRow, ProgressBar } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { useRead, useUser } from '../../../store';

interface Props {
  /** What the wholesale cart would add. */
  cartCents?: number;
  onPress?: () => void;
}

/** How far she has come toward her wholesale target. Nothing, if she has none. */
export function TargetProgress({ cartCents = 0, onPress }: Props): ReactElement | null {
  const dates = useDates();
  const target = useRead('getWholesaleTarget', useUser().wholesaleTarget && {}).data?.target;
  if (!target) return null;

  const { period, amountCents, orderedCents, to } = target;
  const lacking = amountCents - orderedCents - cartCents;
  const withCart = cartCents > 0 && orderedCents < amountCents;
  const reached = withCart ? 'This cart reaches it.' : 'Reached.';
  const rest = `${formatMoney(lacking)} to go${withCart ? ' after this cart,' : ''} by ${dates.date(to)}.`;
  return (
    <ListRow
      title={`This ${period}’s target: ${formatMoney(amountCents)}`}
      subtitle={`${formatMoney(orderedCents)} ordered. ${lacking > 0 ? rest : reached}`}
      chevron={onPress !== undefined}
      onPress={onPress}
    >
      <ProgressBar
        label="Toward your target"
        value={Math.min(1, (orderedCents + cartCents) / amountCents)}
        tone={lacking > 0 ? undefined : 'success'}
      />
    </ListRow>
  );
}
