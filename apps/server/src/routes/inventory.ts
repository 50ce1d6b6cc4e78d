import type { inventoryRoutes } from '@direct-sales/contract';
import { count, setCountEntry } from '../services/stock/counts';
import { changeItem, listInventory, loadInventoryItem, setMinimums } from '../services/stock/inventory';
import { adjust, adjustMany, listMoves } from '../services/stock/moves';
import { listOwedUnits } from '../services/stock/owed-units';
import type { Handlers } from './handler';

export const inventoryHandlers: Handlers<typeof inventoryRoutes> = {
  listInventory: ({ books, query }) => listInventory(books, query),
  getInventoryItem: ({ books, params }) => loadInventoryItem(books, params.productId),
  setMinimum: ({ params, body, commit }) => commit((tx) => changeItem(tx, params.productId, body)),
  setMinimums: ({ body, commit }) => commit((tx) => setMinimums(tx, body.productIds, body.minQty)),
  listStockMoves: ({ books, query }) => listMoves(books, query),
  listOwedUnits: ({ books, query }) => listOwedUnits(books, query),
  setCountEntry: ({ params, body, commit }) => commit((tx) => setCountEntry(tx, params, body.entry)),
  adjustMany: ({ body, commit }) => commit(async (tx) => ({ moves: await adjustMany(tx, body) })),
  addStockMove: ({ body, commit }) =>
    commit(async (tx) => (body.kind === 'count' ? count(tx, body) : { notice: null, ...(await adjust(tx, body)) })),
};
