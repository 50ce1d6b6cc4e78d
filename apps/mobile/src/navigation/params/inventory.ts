export type InventoryFilter = 'kept' | 'low' | 'owed' | 'out';
export type InventoryTabParams = { filter?: InventoryFilter } | undefined;

export type InventoryParams = {
  ItemDetail: { productId: string };
  CountMode: undefined;
  ShelfValue: undefined;
};
