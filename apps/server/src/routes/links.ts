import type { linkRoutes } from '@direct-sales/contract';
import { createLink, deleteLink, listLinks, loadLink, updateLink } from '../services/links/links';
import type { Handlers } from './handler';

export const linkHandlers: Handlers<typeof linkRoutes> = {
  listLinks: ({ books, query }) => listLinks(books, query),
  createLink: ({ body, commit }) => commit((tx) => createLink(tx, body)),
  getLink: ({ books, params }) => loadLink(books, params.id),
  updateLink: ({ params, body, commit }) => commit((tx) => updateLink(tx, params.id, body)),
  deleteLink: ({ params, commit }) => commit((tx) => deleteLink(tx, params.id)),
};
