import type { InventoryItem } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { Inline, spacing, StatusCard, ValueRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { ProductPicture } from '../../../components';
import { stockStatus, unitsText } from '../wording';
import { Figure } from './Figure';

interface Props {
  item: InventoryItem;
  onSetMinimum: () => void;
  onSetCost: () => void;
}

export function ItemSummary(props: Props): ReactElement {
  const { item } = props;
  const { label, tone } = stockStatus(item);
  const details = [
    { label: 'Owed to customers', value: item.owed },
    { label: 'Held for unpaid orders', value: item.held },
    { label: 'Set aside for paid orders', value: item.setAside },
    { label: 'Coming', value: item.incoming },
    { label: 'In the wholesale cart', value: item.inCart },
  ];

  return (
    <StatusCard
      title={item.name}
      status={label}
      tone={tone}
      leading={<ProductPicture product={item} size={48} />}
      lines={[
        [item.sku, item.category, item.discontinued && 'Discontinued'].filter(Boolean).join(' · '),
        `Sells at ${formatMoney(item.priceCents)}${item.packSize ? ` · packs of ${item.packSize}` : ''}`,
      ]}
    >
      <Inline wrap style={{ marginTop: spacing.xs }}>
        <Figure label="In stock" value={unitsText(item.qty)} />
        <Figure label="Minimum" value={item.minQty} onPress={props.onSetMinimum} />
        <Figure
          label="Cost"
          value={item.costCents === null ? 'Not set' : formatMoney(item.costCents)}
          onPress={props.onSetCost}
        />
      </Inline>
      {details.map((row) => row.value > 0 && <ValueRow key={row.label} {...row} />)}
    </StatusCard>
  );
}
