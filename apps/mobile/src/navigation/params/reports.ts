export type ReportsParams = {
  /** `month` is a day in the month to open at. */
  Takings: { partyId?: string; month?: string } | undefined;
  Balances: undefined;
};
