import { exportNameSchema, importKindSchema, type fileRoutes, type ImportKind } from '@direct-sales/contract';
import { found } from '../errors';
import { ofOneMoment } from '../services/exports/moment';
import type { Handlers } from './handler';

type FileHandlers = Handlers<typeof fileRoutes>;

// The readers and writers of files are loaded on first use, which keeps the server's start fast.
const imports = () => import('../services/imports/imports');

function preview(kind: ImportKind): FileHandlers['previewProducts'] {
  return async ({ books, query, body, commit }) =>
    commit(await (await imports()).startImport(books, kind, query, body));
}

export const fileHandlers: FileHandlers = {
  previewProducts: preview('products'),
  previewContacts: preview('contacts'),
  previewCoupons: preview('coupons'),
  correctImport: async ({ books, params, body, commit }) =>
    commit(await (await imports()).correctImport(books, params.id, body)),
  applyImport: async ({ books, params, body, commit }) => (await imports()).applyImport(books, params.id, body, commit),
  getImportProgress: async ({ books, params }) => (await imports()).progressOf(books, params.id),
  async getImportReport({ books, params }) {
    return { filename: 'import-report.csv', content: await (await imports()).writeReport(books, params.id) };
  },
  async getImportTemplate({ params }) {
    const kind = found(importKindSchema.safeParse(params.kind).data, 'template');
    const { templateOf } = await import('../services/imports/templates');
    return { filename: `${kind}-template.csv`, content: templateOf(kind) };
  },
  async exportSheet({ books, params }) {
    const name = found(exportNameSchema.safeParse(params.name).data, 'export');
    const { SHEETS } = await import('../services/exports/sheets');
    return { filename: `${name}-${books.today}.csv`, content: await ofOneMoment(books, SHEETS[name]) };
  },
  async exportEverything({ books }) {
    const { zipEverything } = await import('../services/exports/everything');
    return { filename: `direct-sales-${books.today}.zip`, content: await ofOneMoment(books, zipEverything) };
  },
};
