import { CreditLedgerScreen } from '../../screens/Parties/CreditLedgerScreen';
import { CreditsScreen } from '../../screens/Parties/CreditsScreen';
import { PartyDetailScreen } from '../../screens/Parties/PartyDetailScreen';
import { PartyEditorScreen } from '../../screens/Parties/PartyEditorScreen';
import type { PartiesParams } from '../params/parties';
import type { ScreenTable } from '../screen-table';

export const partiesScreens: ScreenTable<PartiesParams> = {
  PartyDetail: { component: PartyDetailScreen, path: 'parties/:partyId' },
  PartyEditor: { component: PartyEditorScreen, path: 'party-editor' },
  Credits: { component: CreditsScreen, path: 'credits' },
  CreditLedger: { component: CreditLedgerScreen, path: 'credits/:contactId' },
};
