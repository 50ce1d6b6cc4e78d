import { CountModeScreen } from '../../screens/Inventory/CountModeScreen';
import { ItemDetailScreen } from '../../screens/Inventory/ItemDetailScreen';
import { ShelfValueScreen } from '../../screens/Inventory/ShelfValueScreen';
import type { InventoryFilter } from '../../screens/Inventory/use-inventory';
import type { ScreenTable } from '../screen-table';

export type InventoryTabParams = { filter?: InventoryFilter } | undefined;

export type InventoryParams = {
  ItemDetail: { productId: string };
  CountMode: undefined;
  ShelfValue: undefined;
};

export const inventoryScreens: ScreenTable<InventoryParams> = {
  ItemDetail: { component: ItemDetailScreen, path: 'inventory/:productId' },
  CountMode: { component: CountModeScreen, path: 'count' },
  ShelfValue: { component: ShelfValueScreen, path: 'shelf-value' },
};
