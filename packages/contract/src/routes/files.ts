import { z } from 'zod';
import { text, wholeNumber } from '../fields';
import { defineRoutes } from '../route';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;

export const importKindSchema = z.enum(['products', 'contacts', 'coupons']);
export type ImportKind = z.infer<typeof importKindSchema>;

/** What a column can be read as, with the label that she sees. */
export const IMPORT_FIELDS = {
  products: {
    sku: 'SKU',
    name: 'Name',
    variant: 'Variant',
    price: 'Price',
    cost: 'Cost',
    qty: 'On hand',
    minQty: 'Minimum',
    barcode: 'Barcode',
    description: 'Description',
    category: 'Category',
    packSize: 'Pack size',
    items: 'Bundle items',
    discontinued: 'Discontinued',
  },
  contacts: {
    name: 'Name',
    firstName: 'First name',
    lastName: 'Last name',
    email: 'E-mail',
    phone: 'Phone',
    address: 'Address',
    birthday: 'Birthday',
    tags: 'Tags',
    note: 'Note',
    status: 'Status',
    id: 'Contact ID',
    checkCode: 'Check code',
  },
  coupons: {
    code: 'Code',
    value: 'Discount',
    type: 'Type',
    skus: 'SKUs',
    minSpend: 'Minimum order',
    maxUses: 'Most uses',
    startsAt: 'First day',
    endsAt: 'Last day',
    active: 'Active',
  },
} as const satisfies Record<ImportKind, Record<string, string>>;

const columnRef = z.union([wholeNumber(0), text(500)]);

const rowChoiceSchema = z.enum(['separate', 'join', 'leaveOut']);
export type RowChoice = z.infer<typeof rowChoiceSchema>;

export const importChoicesSchema = z.object({
  mapping: z
    .record(text(40), z.union([columnRef, z.array(columnRef).max(50), z.null()]))
    .optional()
    .describe('Per field, its column by index (from 0) or heading, or null for none. Other fields keep their guess'),
  sheet: text(100).optional().describe('The name of a workbook’s sheet'),
  headerRow: wholeNumber(0).optional().describe('The row of the headings, or 0 where there are none'),
  decimalMark: z.enum(['point', 'comma']).optional().describe('Settles numbers such as 1,250'),
  dateOrder: z.enum(['monthFirst', 'dayFirst']).optional().describe('Settles dates such as 3/4/2027'),
  everyCell: z.boolean().optional().describe('Also use the cells that are as they were exported or last imported'),
  lookAlikes: rowChoiceSchema
    .exclude(['leaveOut'])
    .optional()
    .describe('For rows that have a known product’s name with another SKU, shade or size'),
  rows: z
    .record(z.string().regex(/^\d{1,7}$/), rowChoiceSchema)
    .optional()
    .describe('By row: add it as a `separate` contact or product, `join` it to its match, or `leaveOut`'),
});
export type ImportChoices = z.output<typeof importChoicesSchema>;

const importRowSchema = z.object({
  row: z.int().describe('As a spreadsheet numbers it; in a vCard file, the card’s number'),
  action: z.enum(['create', 'update', 'unchanged', 'skip', 'problem']),
  name: z.string(),
  detail: z.string().describe('What will be stored or changed, or why nothing will'),
  warning: z.string().optional().describe('What is left out of a row that is imported'),
  match: z
    .object({ name: z.string(), joined: z.boolean() })
    .optional()
    .describe('The contact, product or earlier row that this is or may be, and whether it is taken as that'),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importCountsSchema = z.object({
  created: z.int(),
  updated: z.int(),
  skipped: z.int().describe('Every other row, those counted in `unchanged` and `failed` included'),
  unchanged: z.int(),
  failed: z.int().describe('Rows with a problem'),
});
export type ImportCounts = z.infer<typeof importCountsSchema>;

const importResultSchema = importCountsSchema.extend({
  missingIds: z.array(z.string()).describe('The company’s products of hers that a price list no longer has'),
});
export type ImportResult = z.infer<typeof importResultSchema>;

const importPreviewSchema = z.object({
  id: z.string(),
  kind: importKindSchema,
  filename: z.string(),
  layout: z.string().nullable().describe('The program that the file was recognised as coming from'),
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  headerRow: z.int(),
  firstRows: z.array(z.object({ row: z.int(), text: z.string() })).describe('Those that may hold the headings'),
  columns: z.array(
    z.object({
      heading: z.string(),
      example: z.string(),
      unread: z.boolean().describe('It holds something that the import does not use'),
    }),
  ),
  mapping: z.record(z.string(), z.array(z.int())),
  questions: z
    .array(z.enum(['decimalMark', 'dateOrder', 'lookAlikes', 'everyCell']))
    .describe('The choices that would change the outcome'),
  notes: z.array(z.string()),
  counts: importCountsSchema.extend({ warned: z.int() }),
  rows: z.array(importRowSchema).describe('The first 200 of each action, and the first 200 with a warning'),
  problems: z.array(z.object({ row: z.int(), message: z.string() })).describe('The first 200'),
  missingCount: z.int().describe('The company’s products of hers that a price list no longer has'),
  expiresAt: z.iso.datetime(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const uploadQuery = z.object({
  filename: text(255).default('file'),
  source: z.enum(['corporate', 'custom']).default('corporate').describe('Of the products that the file adds'),
});
export type ImportUpload = z.output<typeof uploadQuery>;

export const exportNameSchema = z.enum([
  'inventory',
  'stock-moves',
  'orders',
  'payments',
  'expenses',
  'host-credits',
  'contacts',
]);
export type ExportName = z.infer<typeof exportNameSchema>;

const upload = {
  method: 'POST',
  query: uploadQuery,
  uploadBytes: MAX_IMPORT_BYTES,
  response: importPreviewSchema,
} as const;

export const fileRoutes = defineRoutes({
  previewProducts: { ...upload, path: '/imports/products', summary: 'Preview a CSV, TSV or .xlsx file of products' },
  previewContacts: { ...upload, path: '/imports/contacts', summary: 'Preview a sheet or vCard file of contacts' },
  previewCoupons: { ...upload, path: '/imports/coupons', summary: 'Preview a sheet of corporate coupons' },
  correctImport: {
    method: 'PUT',
    path: '/imports/:id/choices',
    summary: 'Replace the corrections to how the file is read, and preview it again',
    body: importChoicesSchema,
    response: importPreviewSchema,
  },
  getImportReport: {
    method: 'GET',
    path: '/imports/:id/report',
    summary: 'Every row of a preview, with what will happen to it',
    download: 'text/csv',
  },
  applyImport: {
    method: 'POST',
    path: '/imports/:id/apply',
    summary: 'Apply a preview in one transaction. Rows with a problem are left out',
    body: importChoicesSchema,
    response: importResultSchema,
  },
  getImportProgress: {
    method: 'GET',
    path: '/imports/:id/progress',
    summary: 'How far the applying has come, from 0 to 1',
    response: z.object({ fraction: z.number() }),
  },
  getImportTemplate: {
    method: 'GET',
    path: '/import-templates/:kind',
    summary: 'A sheet to fill in, for products, contacts or coupons',
    download: 'text/csv',
  },
  exportSheet: {
    method: 'GET',
    path: '/exports/csv/:name',
    summary: `One of her books as a spreadsheet: ${exportNameSchema.options.join(', ')}`,
    download: 'text/csv',
  },
  exportEverything: {
    method: 'GET',
    path: '/exports/everything',
    summary: 'Everything in her account, as a zip archive',
    download: 'application/zip',
  },
});
