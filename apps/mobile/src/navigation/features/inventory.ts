import { ItemDetailScreen } from '../../screens/Inventory/ItemDetailScreen';
import type { ScreenTable } from '../screen-table';

export type InventoryTabParams = { filter?: 'low' | 'owed' | 'out' } | undefined;

export type InventoryParams = {
  ItemDetail: { productId: string };
};

export const inventoryScreens: ScreenTable<InventoryParams> = {
  ItemDetail: { component: ItemDetailScreen, path: 'inventory/:productId' },
};
