export { saleTotal, selectSales, selectSalesToSee, selectUnrecordedSales, type Sale } from './sales';
export { saleWentAhead, tenderUsed } from './slice';
export type { Habits, Handed } from './stored';
export { dropUnsentSale, keepSale, makeSale, recordReadySales, type SaleToKeep } from './thunks';
export { undoSale } from './undo';
