export interface PartyTables {
  parties: { accountId: string; id: string; type: 'inPerson' | 'virtual'; status: 'upcoming' | 'active' | 'completed' };
}
