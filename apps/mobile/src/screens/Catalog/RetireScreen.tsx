import { countOf } from '@direct-sales/domain';
import { Button, ListRow, Stack, Text } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, Screen, useShowError } from '../../components';
import { availability } from '../../components/products/availability';
import { useChangeProducts } from '../../components/products/use-change-products';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { usePages } from '../../store';

/** The products that a new price list no longer has. All are ticked, and one tap discontinues them. */
export function RetireScreen({ route }: ScreenProps<'Retire'>): ReactElement {
  const { productIds } = route.params;
  const navigation = useAppNavigation();
  const showError = useShowError();
  const { setDiscontinued, busy } = useChangeProducts();
  const products = usePages('listProducts', { query: { ids: productIds.join(',') } });
  const [kept, setKept] = useState<string[]>([]);
  const ticked = productIds.filter((id) => !kept.includes(id));

  return (
    <Screen
      title="Not on the new list"
      body="plain"
      footer={
        <Button
          icon="archive-off-outline"
          label={`Discontinue ${countOf(ticked.length, 'product')}`}
          disabled={ticked.length === 0}
          loading={busy}
          onPress={() => void setDiscontinued(ticked, true).then(navigation.goBack, showError)}
        />
      }
    >
      <PagedList
        pages={products}
        header={
          <Stack padding="md">
            <Text tone="secondary">
              Tap any that you can still order. The rest stop refilling, and what you have of them is listed under
              Clearance in Inventory.
            </Text>
          </Stack>
        }
        keyOf={({ id }) => id}
        renderItem={({ id, name, sku, ...product }) => (
          <ListRow
            icon="cart-check"
            iconTone="neutral"
            title={name}
            subtitle={[sku, kept.includes(id) && 'Keep ordering'].filter(Boolean).join(' · ')}
            caption={availability(product)}
            selected={!kept.includes(id)}
            onPress={() => setKept(kept.includes(id) ? kept.filter((each) => each !== id) : [...kept, id])}
          />
        )}
        empty={{ icon: 'check-circle-outline', tone: 'success', title: 'These are no longer in your catalog' }}
      />
    </Screen>
  );
}
