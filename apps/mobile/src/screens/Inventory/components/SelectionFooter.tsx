import type { InventoryItem } from '@direct-sales/contract';
import { MAX_ORDER_LINES } from '@direct-sales/domain';
import { Button, Grow, Inline, useActionSheet, type MenuAction } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useProductActions } from '../../../components/products/use-product-actions';
import { useAppNavigation } from '../../../navigation/hooks';
import { MinimumSheet } from './MinimumSheet';

/** What she can do with the items that she has selected. */
export function SelectionFooter({ items, onDone }: { items: InventoryItem[]; onDone: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const showActions = useActionSheet();
  const [settingMinimum, setSettingMinimum] = useState(false);
  const { actions, sheet } = useProductActions(
    items.map((item) => ({ ...item, id: item.productId })),
    onDone,
  );
  const takeOff: MenuAction = {
    icon: 'tray-arrow-up',
    label: 'Take off the shelf',
    disabledReason: items.length > MAX_ORDER_LINES ? `Choose at most ${MAX_ORDER_LINES} items.` : null,
    onPress() {
      navigation.navigate('TakeOff', { productIds: items.map(({ productId }) => productId) });
      onDone();
    },
  };

  const disabled = items.length === 0;
  return (
    <>
      <Inline>
        <Grow>
          <Button
            variant="outlined"
            label="Other changes"
            disabled={disabled}
            onPress={() => showActions({ actions: [...actions, takeOff] })}
          />
        </Grow>
        <Grow>
          <Button label="Set minimum" disabled={disabled} onPress={() => setSettingMinimum(true)} />
        </Grow>
      </Inline>
      {sheet}
      {settingMinimum && <MinimumSheet items={items} onSaved={onDone} onClose={() => setSettingMinimum(false)} />}
    </>
  );
}
