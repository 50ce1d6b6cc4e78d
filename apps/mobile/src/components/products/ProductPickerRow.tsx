import type { CatalogItem } from '@direct-sales/contract';
import { formatMoney, MAX_QTY } from '@direct-sales/domain';
import { ListRow, Stepper, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { availability } from './availability';
import { productHeading } from './FamilyRow';

interface Props {
  product: CatalogItem;
  inFamily: boolean;
  priceCents: number | null;
  /** Above zero, the row shows a stepper. */
  qty: number;
  onPress: () => void;
  onChangeQty: (qty: number) => void;
  onTypeQty: () => void;
}

export function ProductPickerRow(props: Props): ReactElement {
  const { product, priceCents, qty, onPress, onChangeQty, onTypeQty } = props;
  const { name, sku, available, discontinued } = product;
  const price = priceCents === null ? 'No cost yet' : formatMoney(priceCents);
  const stock = availability(product);
  const stockTone = available > 0 && available >= qty ? 'secondary' : 'warning';
  const row = { ...productHeading(product, props.inFamily), onPress };

  if (qty === 0) {
    const subtitle = [sku, discontinued && 'Discontinued'].filter(Boolean).join(' · ');
    return <ListRow {...row} subtitle={subtitle} figure={price} caption={stock} captionTone={stockTone} />;
  }
  return (
    <ListRow
      {...row}
      trailing={<Stepper label={name} value={qty} max={MAX_QTY} onChange={onChangeQty} onPressValue={onTypeQty} />}
    >
      <Text variant="caption" tone={stockTone}>
        {price} · {stock}
      </Text>
    </ListRow>
  );
}
