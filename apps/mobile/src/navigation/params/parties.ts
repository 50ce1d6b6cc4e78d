export type PartiesTabParams = { filter?: 'open' | 'today' | 'completed' | 'cancelled' } | undefined;

export type PartiesParams = {
  PartyDetail: { partyId: string };
  /** A booking names the party that it was made at, and the guest who will host it. */
  PartyEditor: { partyId?: string; bookedFromId?: string; hostId?: string; hostName?: string } | undefined;
  Credits: undefined;
  CreditLedger: { contactId: string };
};
