import { CountModeScreen } from '../../screens/Inventory/CountModeScreen';
import { ItemDetailScreen } from '../../screens/Inventory/ItemDetailScreen';
import { ShelfValueScreen } from '../../screens/Inventory/ShelfValueScreen';
import type { InventoryParams } from '../params/inventory';
import type { ScreenTable } from '../screen-table';

export const inventoryScreens: ScreenTable<InventoryParams> = {
  ItemDetail: { component: ItemDetailScreen, path: 'inventory/:productId' },
  CountMode: { component: CountModeScreen, path: 'count' },
  ShelfValue: { component: ShelfValueScreen, path: 'shelf-value' },
};
