import { CreditLedgerScreen } from '../../screens/Parties/CreditLedgerScreen';
import { CreditsScreen } from '../../screens/Parties/CreditsScreen';
import { PartyDetailScreen } from '../../screens/Parties/PartyDetailScreen';
import { PartyEditorScreen } from '../../screens/Parties/PartyEditorScreen';
import type { ScreenTable } from '../screen-table';

export type PartiesTabParams = { filter?: 'open' | 'today' | 'completed' } | undefined;

export type PartiesParams = {
  PartyDetail: { partyId: string };
  PartyEditor: { partyId?: string } | undefined;
  Credits: undefined;
  CreditLedger: { contactId: string };
};

export const partiesScreens: ScreenTable<PartiesParams> = {
  PartyDetail: { component: PartyDetailScreen, path: 'parties/:partyId' },
  PartyEditor: { component: PartyEditorScreen, path: 'party-editor' },
  Credits: { component: CreditsScreen, path: 'credits' },
  CreditLedger: { component: CreditLedgerScreen, path: 'credits/:contactId' },
};
