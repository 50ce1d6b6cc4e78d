import { MAX_FEATURED_PRODUCTS, type SalesPageInput } from '@direct-sales/contract';
import { formatMoney, type Product } from '@direct-sales/domain';
import { Card, IconButton, ListRow, Notice } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ProductPicker, ProductPicture, useFormField, type AppForm } from '../../../components';

interface Props {
  form: AppForm<SalesPageInput>;
  /** The products that the page was saved with. */
  saved: Product[];
}

export function FeaturedProducts({ form, saved }: Props): ReactElement {
  const { value: ids, onChange, error } = useFormField(form, 'featuredProductIds');
  const [picked, setPicked] = useState<Product[]>([]);
  const [picking, setPicking] = useState(false);
  const products = ids.flatMap((id) => [...saved, ...picked].find((product) => product.id === id) ?? []);

  function add(product: Product): void {
    setPicked([product, ...picked]);
    if (!ids.includes(product.id)) onChange([...ids, product.id]);
  }

  return (
    <Card title="Featured products" flush>
      {error && <Notice banner tone="danger" message={error} />}
      {products.map((product) => (
        <ListRow
          key={product.id}
          leading={<ProductPicture product={product} />}
          title={product.name}
          figure={formatMoney(product.priceCents)}
          trailing={
            <IconButton
              icon="close"
              tone="neutral"
              label={`Remove ${product.name}`}
              onPress={() => onChange(ids.filter((id) => id !== product.id))}
            />
          }
        />
      ))}
      {ids.length < MAX_FEATURED_PRODUCTS && (
        <ListRow icon="plus" iconTone="primary" title="Feature a product" onPress={() => setPicking(true)} />
      )}
      <ProductPicker visible={picking} onPick={add} onClose={() => setPicking(false)} />
    </Card>
  );
}
