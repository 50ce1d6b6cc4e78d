export { notePayment, selectNotedPayments, selectReadyToSee, type NotedPayment } from './noted-payments';
export { saleTotal, selectSales, selectUnrecordedSales, type Sale } from './sales';
export { saleWentAhead, tenderUsed } from './slice';
export type { Habits, Handed } from './stored';
export { dropUnsent, keepSale, makeSale, recordReadySales, type SaleToKeep } from './thunks';
export { undoSale } from './undo';
