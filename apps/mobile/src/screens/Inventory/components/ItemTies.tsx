import type { InventoryItem } from '@direct-sales/contract';
import { Card, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePages } from '../../../store';
import { waitingName } from '../wording';

/** Who is waiting for an item, and which consultants have it or are owed it. */
export function ItemTies({ item: { productId, owed } }: { item: InventoryItem }): ReactElement {
  const navigation = useAppNavigation();
  const waiting = usePages('listOwedUnits', owed > 0 ? { query: { productId } } : null).data ?? [];
  const loans = (usePages('listLoans', { query: { productId, open: true } }).data ?? []).flatMap((loan) =>
    loan.stillOut.filter((line) => line.productId === productId).map(({ qty }) => ({ ...loan, qty })),
  );

  return (
    <>
      {waiting.length > 0 && (
        <Card flush title="Waiting for it">
          {waiting.map((units) => (
            <ListRow
              key={units.lineId}
              chevron
              title={waitingName(units)}
              subtitle={units.contactName && `Order #${units.orderNumber}`}
              figure={units.qty}
              onPress={() => navigation.push('OrderDetail', { orderId: units.orderId })}
            />
          ))}
        </Card>
      )}
      {loans.length > 0 && (
        <Card flush title="On loan">
          {loans.map(({ id, direction, consultant, qty }) => (
            <ListRow
              key={id}
              chevron
              title={`${direction === 'lent' ? 'Lent to' : 'Owed back to'} ${consultant}`}
              figure={qty}
              onPress={() => navigation.push('LoanDetail', { loanId: id })}
            />
          ))}
        </Card>
      )}
    </>
  );
}
