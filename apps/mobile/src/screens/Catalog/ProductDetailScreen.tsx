import type { ProductDetail } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { Button, Card, ListRow, Stack, StatusCard, Text, ValueRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded, ProductPicture, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { AddToCartSheet } from '../Wholesale/components/AddToCartSheet';
import { availability } from '../../components/products/availability';
import { useProductActions } from '../../components/products/use-product-actions';

const KINDS = { corporate: 'Corporate', custom: 'Custom', bundle: 'Bundle' };

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>): ReactElement {
  const product = useRead('getProduct', { params: { id: route.params.productId } });
  return (
    <Loaded read={product} screenTitle="Product">
      {(data) => <Product product={data} />}
    </Loaded>
  );
}

function Product({ product }: { product: ProductDetail }): ReactElement {
  const navigation = useAppNavigation();
  const [ordering, setOrdering] = useState(false);
  const { id: productId, name, sku, barcode, priceCents, wholesaleCents, discontinued, parts } = product;
  const isBundle = product.source === 'bundle';
  const { actions, sheet } = useProductActions([product]);
  const addShade = {
    icon: 'palette-outline',
    label: 'Add a shade or size',
    onPress: () => navigation.push('ProductEditor', { likeId: productId }),
  } as const;
  const edit = {
    icon: 'pencil-outline',
    label: 'Edit',
    onPress: () => navigation.navigate('ProductEditor', { productId }),
  } as const;

  return (
    <Screen
      title={isBundle ? 'Bundle' : 'Product'}
      actions={product.shared ? [] : [edit]}
      menu={isBundle ? actions : [addShade, ...actions]}
      footer={
        <>
          <Button
            icon="cart-plus"
            label="Add to customer cart"
            onPress={() => navigation.navigate('OrderBuilder', { productId })}
          />
          <Button
            variant="outlined"
            icon="cart-arrow-down"
            label="Add to wholesale cart"
            disabledReason={discontinued ? 'It is discontinued, so it cannot be ordered.' : null}
            onPress={() => setOrdering(true)}
          />
        </>
      }
    >
      {product.imageUrl && (
        <Stack align="center">
          <ProductPicture product={product} size={200} />
        </Stack>
      )}
      <StatusCard
        title={name}
        status={discontinued ? 'Discontinued' : KINDS[product.source]}
        tone={discontinued ? 'warning' : 'primary'}
        lines={[product.category, sku && `SKU ${sku}`, barcode && `Barcode ${barcode}`]}
      >
        {product.description ? <Text>{product.description}</Text> : null}
      </StatusCard>
      <Card>
        <ValueRow strong label="Price" value={formatMoney(priceCents)} />
        <ValueRow
          label={product.costFromDiscount ? 'Cost at your discount' : 'Wholesale cost'}
          value={wholesaleCents === null ? 'Not entered' : formatMoney(wholesaleCents)}
        />
        {product.packSize !== null && <ValueRow label="Units in a pack" value={product.packSize} />}
        {wholesaleCents !== null && <ValueRow label="You make" value={formatMoney(priceCents - wholesaleCents)} />}
      </Card>
      <Card flush title={isBundle ? `In this bundle · ${availability(product).toLowerCase()}` : undefined}>
        {isBundle ? (
          parts.map((part) => (
            <ListRow
              key={part.productId}
              chevron
              title={`${part.qty} × ${part.name}`}
              subtitle={part.sku}
              caption={availability({ source: 'custom', available: part.available })}
              captionTone={part.available < part.qty ? 'warning' : undefined}
              onPress={() => navigation.push('ItemDetail', { productId: part.productId })}
            />
          ))
        ) : (
          <ListRow
            chevron
            icon="archive-outline"
            title="Stock and minimum"
            subtitle={availability(product)}
            onPress={() => navigation.navigate('ItemDetail', { productId })}
          />
        )}
      </Card>
      {sheet}
      {ordering && <AddToCartSheet productId={productId} name={name} offerCart onClose={() => setOrdering(false)} />}
    </Screen>
  );
}
