import type { partyRoutes } from '@direct-sales/contract';
import {
  addHostCredit,
  creditStatement,
  creditTotals,
  listCreditBalances,
  listHostCredits,
} from '../services/credits/credits';
import { loadDefaultRule } from '../services/credits/default-rule';
import { addGuest, addGuests, loadGuestList, removeGuest } from '../services/parties/guests';
import { createParty, updateParty } from '../services/parties/parties';
import { cancelParty, completeParty, deleteParty, reopenParty, startParty } from '../services/parties/stages';
import { loadParty } from '../services/parties/party-rows';
import { describeParty, listParties } from '../services/parties/reading';
import { remindGuests } from '../services/parties/reminders';
import type { Handlers } from './handler';

export const partyHandlers: Handlers<typeof partyRoutes> = {
  listParties: ({ books, query }) => listParties(books, query),
  createParty: ({ body, commit }) => commit((tx) => createParty(tx, body)),
  getParty: async ({ books, params }) => describeParty(books, await loadParty(books, params.id)),
  updateParty: ({ params, body, commit }) => commit((tx) => updateParty(tx, params.id, body)),
  deleteParty: ({ params, commit }) => commit((tx) => deleteParty(tx, params.id)),
  startParty: ({ params, commit }) => commit((tx) => startParty(tx, params.id)),
  completeParty: ({ params, commit }) => commit((tx) => completeParty(tx, params.id)),
  cancelParty: ({ params, commit }) => commit((tx) => cancelParty(tx, params.id)),
  reopenParty: ({ params, commit }) => commit((tx) => reopenParty(tx, params.id)),

  getGuestList: ({ books, params }) => loadGuestList(books, params.id),
  addGuest: ({ params, body, commit }) => commit((tx) => addGuest(tx, params.id, body)),
  addGuests: ({ params, body, commit }) => commit((tx) => addGuests(tx, params.id, body.contactIds, body.response)),
  removeGuest: ({ params, commit }) => commit((tx) => removeGuest(tx, params.id, params.contactId)),
  remindGuests: ({ params, body, commit }) => commit((tx) => remindGuests(tx, params.id, body.contactId)),

  listHostCredits: ({ books, query }) => listHostCredits(books, query),
  addHostCredit: ({ body, commit }) => commit((tx) => addHostCredit(tx, body)),
  listCreditBalances: ({ books, query }) => listCreditBalances(books, query),
  getCreditTotals: ({ books }) => creditTotals(books),
  getDefaultCreditRule: ({ books }) => loadDefaultRule(books),
  getCreditStatement: ({ books, params }) => creditStatement(books, params.id),
};
