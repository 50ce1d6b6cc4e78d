import type { requestRoutes } from '@direct-sales/contract';
import {
  dismissReportedPayment,
  listReportedPayments,
  recordReportedPayment,
} from '../services/requests/reported-payments';
import { answerRequests, listRequests } from '../services/requests/requests';
import type { Handlers } from './handler';

export const requestHandlers: Handlers<typeof requestRoutes> = {
  listRequests: ({ books, query }) => listRequests(books, query),
  answerRequests: ({ books, body }) => answerRequests(books, body),
  listReportedPayments: ({ books, query }) => listReportedPayments(books, query),
  recordReportedPayment: ({ params, commit }) => commit((tx) => recordReportedPayment(tx, params.id)),
  dismissReportedPayment: ({ params, commit }) => commit((tx) => dismissReportedPayment(tx, params.id)),
};
