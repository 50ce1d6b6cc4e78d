import type { stockReportRoutes } from '@direct-sales/contract';
import { itemInsight } from '../services/stock-reports/item-insight';
import { shelfValue } from '../services/stock-reports/shelf-value';
import { unitsSold } from '../services/stock-reports/units-sold';
import type { Handlers } from './handler';

export const stockReportHandlers: Handlers<typeof stockReportRoutes> = {
  getItemInsight: ({ books, params }) => itemInsight(books, params.productId),
  getUnitsSold: ({ books }) => unitsSold(books),
  getShelfValue: ({ books, query }) => shelfValue(books, query.date ?? books.today),
};
