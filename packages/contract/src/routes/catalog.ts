import { cleanSku, componentSchema, productSchema, productSourceSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { flagField, idField, optionalText, priceField, qtyField, requiredText, text, wholeNumber } from '../fields';
import { pageOf, searchQuery } from '../paging';
import { defineRoutes } from '../route';

export const MAX_PICTURE_BYTES = 15 * 1024 * 1024;

export const MAX_NAME_LENGTH = 200;
/** The products that one request can change. */
export const MAX_PRODUCTS_AT_ONCE = 1000;

export const productIdsField = z
  .array(idField)
  .min(1, 'Choose some items.')
  .max(MAX_PRODUCTS_AT_ONCE, 'Choose at most 1,000 items at a time.');

export const packSizeField = wholeNumber(1, 10_000);

/** What she can say of any product, the operator's too. */
export const productChoicesSchema = z.object({
  category: optionalText(80),
  packSize: packSizeField.nullish(),
  discontinued: z.boolean().optional(),
});
export type ProductChoices = z.output<typeof productChoicesSchema>;

export const productInputSchema = z.object({
  source: productSourceSchema.default('custom'),
  sku: text(64).overwrite(cleanSku).nullish().describe('Left out or empty, one is made'),
  name: requiredText(MAX_NAME_LENGTH, 'Enter a name.'),
  variant: optionalText(100).describe('A shade or size, which is added to the name unless that ends in it'),
  ...productChoicesSchema.shape,
  description: optionalText(2000),
  barcode: optionalText(64),
  priceCents: priceField,
  wholesaleCents: priceField.nullish().describe('Unknown unless given'),
  components: z
    .array(z.object({ productId: idField, qty: qtyField }))
    .max(50, 'A bundle holds at most 50 items.')
    .optional(),
});
export type ProductInput = z.output<typeof productInputSchema>;

const productChangeSchema = productInputSchema.extend({ source: productSourceSchema }).partial();
export type ProductChange = z.output<typeof productChangeSchema>;

const catalogItemSchema = productSchema
  .extend({ available: z.int().describe('Units free to sell; for a bundle, how many can be made') })
  .meta({ id: 'CatalogItem' });
export type CatalogItem = z.infer<typeof catalogItemSchema>;

const productDetailSchema = catalogItemSchema.extend({
  parts: z.array(componentSchema.extend({ name: z.string(), sku: z.string(), available: z.int() })),
});
export type ProductDetail = z.infer<typeof productDetailSchema>;

const productQuery = searchQuery.extend({
  source: productSourceSchema.optional(),
  category: text(80).optional().describe('Whatever its case'),
  uncategorized: flagField.optional(),
  stocked: flagField.optional().describe('Leave bundles out'),
  code: text(64).optional().describe('An exact barcode or SKU'),
  ids: text(20_000).optional().describe('Ids, separated by commas'),
});
export type ProductQuery = z.output<typeof productQuery>;

export const catalogRoutes = defineRoutes({
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'Search the catalog by name, SKU or barcode',
    query: productQuery,
    response: pageOf(catalogItemSchema),
  },
  listRecentProducts: {
    method: 'GET',
    path: '/recent-products',
    summary: 'The products on her latest customer orders',
    query: z.object({ limit: z.coerce.number<number>().pipe(wholeNumber(1, 50)).default(8) }),
    response: pageOf(catalogItemSchema),
  },
  getProduct: { method: 'GET', path: '/products/:id', summary: 'One product', response: productDetailSchema },
  createProduct: {
    method: 'POST',
    path: '/products',
    summary: 'Add a product or bundle',
    body: productInputSchema,
    response: productSchema,
  },
  updateProduct: {
    method: 'PATCH',
    path: '/products/:id',
    summary: 'Change a product. Of the operator’s, only the category, the pack size and `discontinued`',
    body: productChangeSchema,
    response: productSchema,
  },
  updateProducts: {
    method: 'PATCH',
    path: '/products',
    summary: 'Set the category or pack size of many products, discontinue them or bring them back',
    body: productChoicesSchema.extend({ productIds: productIdsField }),
    response: z.object({ changedIds: z.array(z.string()).describe('Those that were not so already') }),
  },
  deleteProduct: { method: 'DELETE', path: '/products/:id', summary: 'Delete a product that nothing open uses' },
  setProductPicture: {
    method: 'PUT',
    path: '/products/:id/picture',
    summary: 'Upload a picture, which is resized and stripped of its metadata',
    uploadBytes: MAX_PICTURE_BYTES,
    response: productSchema,
  },
  removeProductPicture: {
    method: 'DELETE',
    path: '/products/:id/picture',
    summary: 'Remove the picture',
    response: productSchema,
  },
});
