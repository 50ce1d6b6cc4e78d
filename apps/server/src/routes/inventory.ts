import type { inventoryRoutes } from '@direct-sales/contract';
import { count } from '../services/stock/counts';
import { changeItem, listInventory, loadInventoryItem, setMinimums } from '../services/stock/inventory';
import { adjust, listMoves } from '../services/stock/moves';
import type { Handlers } from './handler';

export const inventoryHandlers: Handlers<typeof inventoryRoutes> = {
  listInventory: ({ books, query }) => listInventory(books, query),
  getInventoryItem: ({ books, params }) => loadInventoryItem(books, params.productId),
  setMinimum: ({ params, body, commit }) => commit((tx) => changeItem(tx, params.productId, body)),
  setMinimums: ({ body, commit }) => commit((tx) => setMinimums(tx, body.productIds, body.minQty)),
  listStockMoves: ({ books, query }) => listMoves(books, query),
  addStockMove: ({ body, commit }) =>
    commit(async (tx) => (body.kind === 'count' ? count(tx, body) : { ...(await adjust(tx, body)), notice: null })),
};
