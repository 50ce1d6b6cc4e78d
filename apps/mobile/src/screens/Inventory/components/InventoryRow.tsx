import type { InventoryItem } from '@direct-sales/contract';
import { isLow, sumOf } from '@direct-sales/domain';
import { ListRow, type BadgeProps } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FamilyRow, productHeading } from '../../../components/products/FamilyRow';
import type { Family } from '../../../components/products/use-families';
import { useIsCountWaiting } from '../use-counts';
import { stockStatus, unitsText } from '../wording';

interface RowProps {
  selected?: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

interface Props extends RowProps {
  item: InventoryItem;
  inFamily: boolean;
  /** More to say of it, after its SKU. */
  notes: (string | undefined)[];
}

export function InventoryRow({ item, inFamily, notes, ...row }: Props): ReactElement {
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
      {...productHeading(item, inFamily)}
      subtitle={[item.sku, item.discontinued && 'Discontinued', ...notes].filter(Boolean).join(' · ')}
      badges={badges}
      figure={unitsText(item.qty)}
      figureTone={needsHer ? status.tone : undefined}
      caption={item.discontinued ? null : `min ${item.minQty}`}
    />
  );
}

/** A product's shades or sizes, with what is on the shelf of them all, and how many of them need her. */
export function InventoryFamilyRow({ family, ...row }: RowProps & { family: Family<InventoryItem> }): ReactElement {
  const owed = sumOf(family.members, (item) => item.owed);
  const low = family.members.filter(isLow).length;
  const badges: BadgeProps[] = [];
  if (owed > 0) badges.push({ label: `${owed} owed`, tone: 'danger' });
  if (low > 0) badges.push({ label: `${low} low`, tone: 'warning' });
  const qty = sumOf(family.members, (item) => Math.max(0, item.qty));
  return <FamilyRow {...row} family={family} badges={badges} figure={qty} caption="in all" />;
}
