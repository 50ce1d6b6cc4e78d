import type { InventoryItem } from '@direct-sales/contract';
import { ListRow, type BadgeProps } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { ProductPicture } from '../../../components';
import { useIsCountWaiting } from '../use-counts';
import { stockStatus, unitsText } from '../wording';

interface Props {
  item: InventoryItem;
  selected?: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function InventoryRow({ item, ...row }: Props): ReactElement {
  const waiting = useIsCountWaiting(item.productId);
  const status = stockStatus(item);
  const needsHer = status.tone === 'danger' || status.tone === 'warning';
  const badges: BadgeProps[] = needsHer ? [status] : [];
  if (item.incoming > 0) badges.push({ label: `${item.incoming} coming`, tone: 'info', icon: 'truck-outline' });
  if (item.inCart > 0) badges.push({ label: `${item.inCart} in cart`, icon: 'cart-outline' });
  if (waiting) badges.push({ label: 'Count waiting', icon: 'cloud-upload-outline' });

  return (
    <ListRow
      {...row}
      leading={<ProductPicture product={item} />}
      title={item.name}
      subtitle={[item.sku, item.discontinued && 'Discontinued'].filter(Boolean).join(' · ')}
      badges={badges}
      figure={unitsText(item.qty)}
      figureTone={needsHer ? status.tone : undefined}
      caption={`min ${item.minQty}`}
    />
  );
}
