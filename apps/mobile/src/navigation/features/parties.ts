import { CreditLedgerScreen } from '../../screens/Parties/CreditLedgerScreen';
import { CreditsScreen } from '../../screens/Parties/CreditsScreen';
import { PartyDetailScreen } from '../../screens/Parties/PartyDetailScreen';
import type { ScreenTable } from '../screen-table';

export type PartiesTabParams = { filter?: 'today' } | undefined;

export type PartiesParams = {
  PartyDetail: { partyId: string };
  Credits: undefined;
  CreditLedger: { contactId: string };
};

export const partiesScreens: ScreenTable<PartiesParams> = {
  PartyDetail: { component: PartyDetailScreen, path: 'parties/:partyId' },
  Credits: { component: CreditsScreen, path: 'credits' },
  CreditLedger: { component: CreditLedgerScreen, path: 'credits/:contactId' },
};
