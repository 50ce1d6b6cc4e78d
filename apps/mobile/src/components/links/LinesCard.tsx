import { formatMoney, type OrderLine } from '@direct-sales/domain';
import { Card, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FULFILLMENT_LABELS } from '../cart';
import { ProductPicture } from '../products/ProductPicture';

/** The lines of an invoice or a link, to read. */
export function LinesCard({ lines }: { lines: readonly OrderLine[] }): ReactElement {
  return (
    <Card flush>
      {lines.map(({ id, name, source, qty, unitCents, fulfillment, totalCents, discountCents }) => (
        <ListRow
          key={id}
          leading={<ProductPicture product={{ imageUrl: null, source }} />}
          title={name}
          subtitle={`${qty} × ${formatMoney(unitCents)} · ${FULFILLMENT_LABELS[fulfillment]}`}
          figure={formatMoney(totalCents)}
          caption={discountCents > 0 ? `${formatMoney(discountCents)} off` : null}
        />
      ))}
    </Card>
  );
}
