import { describeCredit, isNothing, overdraftOf, type Order } from '@direct-sales/domain';
import { Notice } from '@direct-sales/ui-kit';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import { useRead } from '../../../store';

const wasTakenBack = ({ status, lines, payments }: Order): boolean =>
  lines.some((line) => line.returnedQty > 0) ||
  payments.some((payment) => status === 'cancelled' || payment.status === 'voided');

/** On an order that has lowered its party's sales: the hosts who have spent more than they now have. */
export function OverdrawnHosts({ order }: { order: Order }): ReactNode {
  const navigation = useAppNavigation();
  const id = wasTakenBack(order) && order.partyId;
  const { data: party } = useRead('getParty', id ? { params: { id } } : null);
  if (!id || party?.status !== 'completed') return null;

  return party.hosts.map(({ contactId, name, balanceCents, balanceItems }) => {
    const over = overdraftOf({ amountCents: balanceCents, halfPriceItems: balanceItems });
    const message = `${name}’s host credit is overdrawn by ${describeCredit(over)}.`;
    const action = { label: 'See why', onPress: () => navigation.push('CreditLedger', { contactId }) };
    return !isNothing(over) && <Notice key={contactId} banner tone="warning" message={message} action={action} />;
  });
}
