export type InventoryFilter = 'kept' | 'low' | 'owed' | 'out' | 'needsCost';
export type InventoryTabParams = { filter?: InventoryFilter } | undefined;

export type InventoryParams = {
  ItemDetail: { productId: string };
  CountMode: undefined;
  ShelfValue: undefined;
};
