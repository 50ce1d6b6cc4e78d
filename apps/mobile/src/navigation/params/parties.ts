export type PartiesTabParams = { filter?: 'open' | 'today' | 'completed' } | undefined;

export type PartiesParams = {
  PartyDetail: { partyId: string };
  PartyEditor: { partyId?: string } | undefined;
  Credits: undefined;
  CreditLedger: { contactId: string };
};
