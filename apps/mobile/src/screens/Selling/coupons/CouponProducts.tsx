import { Card, FieldMessage, IconButton, ListRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ProductPicker } from '../../../components';
import { useCurrentProducts } from '../../../components/cart';

interface Props {
  ids: string[];
  /** Left out, the list is read-only. */
  onChange?: (ids: string[]) => void;
  hint?: string;
  error?: string;
}

/** The products that a coupon applies to. */
export function CouponProducts({ ids, onChange, hint, error }: Props): ReactElement {
  const products = useCurrentProducts(ids);
  const [picking, setPicking] = useState(false);
  const nameOf = (id: string): string => products.get(id)?.name ?? (products.has(id) ? 'A deleted product' : '…');
  const removal = (id: string) =>
    onChange && (
      <IconButton
        icon="close"
        label={`Remove ${nameOf(id)}`}
        tone="neutral"
        onPress={() => onChange(ids.filter((each) => each !== id))}
      />
    );

  return (
    <>
      <Card flush title="Applies to">
        {ids.map((id) => (
          <ListRow key={id} icon="tag-outline" title={nameOf(id)} trailing={removal(id)} />
        ))}
        {onChange && (
          <ListRow
            icon="plus"
            iconTone="primary"
            title="Add a product"
            subtitle={hint}
            onPress={() => setPicking(true)}
          />
        )}
      </Card>
      <FieldMessage error={error} />
      <ProductPicker
        visible={picking}
        onPick={({ id }) => onChange?.([...new Set([...ids, id])])}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
