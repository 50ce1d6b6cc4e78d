export type InventoryFilter = 'kept' | 'low' | 'owed' | 'out' | 'clearance' | 'needsCost';
export type InventoryTabParams = { filter?: InventoryFilter } | undefined;

export type InventoryParams = {
  ItemDetail: { productId: string };
  CountMode: undefined;
  ShelfValue: undefined;
  TakeOff: { productIds?: string[] } | undefined;
  Loans: undefined;
  LoanDetail: { loanId: string };
  LoanEditor: undefined;
  SettleLoan: { loanId: string };
};
