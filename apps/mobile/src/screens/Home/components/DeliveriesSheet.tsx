import { countOf, dueQty, sumOf } from '@direct-sales/domain';
import { ListRow, Sheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Loaded, useDates } from '../../../components';
import { useRead } from '../../../store';

interface Props {
  onPick: (orderId: string) => void;
  onClose: () => void;
}

/** The wholesale orders that are still to come, oldest first. */
export function DeliveriesSheet({ onPick, onClose }: Props): ReactElement {
  const dates = useDates();
  const orders = useRead('listOrders', { query: { kind: 'wholesale', open: true, limit: 200 } });
  return (
    <Sheet visible flush title="Which order came?" onClose={onClose}>
      <Loaded read={orders}>
        {({ items }) =>
          [...items]
            .reverse()
            .map(({ id, number, confirmationNumber, createdAt, lines }) => (
              <ListRow
                key={id}
                chevron
                icon="truck-delivery"
                iconTone="primary"
                title={[`Order #${number}`, confirmationNumber].filter(Boolean).join(' · ')}
                subtitle={`Placed ${dates.date(createdAt)} · ${countOf(sumOf(lines, dueQty), 'unit')} to come`}
                onPress={() => onPick(id)}
              />
            ))
        }
      </Loaded>
    </Sheet>
  );
}
