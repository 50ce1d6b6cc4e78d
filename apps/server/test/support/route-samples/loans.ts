import type { Shop } from '../shop';
import { byId, lines, type Samples } from './records';

const loanBody = async (shop: Shop) => ({ consultant: 'Dana', direction: 'lent' as const, lines: await lines(shop) });
const loan = async (shop: Shop) => shop.call('createLoan', { body: await loanBody(shop) });

export const loanSamples: Samples = {
  listLoans: async () => ({ query: { open: true } }),
  getLoan: async (shop) => byId(await loan(shop)),
  createLoan: async (shop) => ({ body: await loanBody(shop) }),
  async returnLoan(shop) {
    const lent = await loan(shop);
    return { ...byId(lent), body: { lines: [{ productId: lent.stillOut[0]!.productId, qty: 1 }] } };
  },
  settleLoan: async (shop) => ({ ...byId(await loan(shop)), body: { lines: await lines(shop), moneyCents: 500 } }),
  undoLoanStep: async (shop) => byId(await loan(shop)),
};
