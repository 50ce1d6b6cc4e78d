import type { contactRoutes } from '@direct-sales/contract';
import { createContact, listContacts, loadContact, updateContact } from '../services/contacts/contacts';
import { deleteContact, deleteContacts, mergeContacts } from '../services/contacts/tidying';
import type { Handlers } from './handler';

export const contactHandlers: Handlers<typeof contactRoutes> = {
  listContacts: ({ books, query }) => listContacts(books, query),
  getContact: ({ books, params }) => loadContact(books, params.id),
  createContact: ({ body, commit }) => commit((tx) => createContact(tx, body)),
  updateContact: ({ params, body, commit }) => commit((tx) => updateContact(tx, params.id, body)),
  mergeContacts: ({ params, body, commit }) => commit((tx) => mergeContacts(tx, params.id, body.contactId)),
  deleteContact: ({ params, commit }) => commit((tx) => deleteContact(tx, params.id)),
  deleteContacts: ({ body, commit }) => commit((tx) => deleteContacts(tx, body.contactIds)),
};
