import type { Layout } from './layout';

const NUMBER = '(no|num|nbr|nr|number|code|id)';
const QUANTITY = '(qty|quantity|stock|count|level|units)';
const COMMITTED = `(${QUANTITY} )?(committed|reserved|allocated)( ${QUANTITY}| not editable)?`;
const EACH = '( each| ea| per (item|unit))?';

/** Headings that name an item in some sheets and number it in others. */
export const NAME_OR_SKU = 'items?|products?|article|style';

const shopify: Layout = {
  name: 'Shopify',
  marks: ['(url )?handle', 'title'],
  columns: {
    handle: ['(url )?handle'],
    sku: ['(variant )?sku'],
    name: ['title'],
    variant: ['option [123] value'],
    price: ['(variant )?price'],
    cost: ['cost per item', 'variant cost'],
    qty: ['variant inventory qty', 'inventory quantity', 'available( not editable)?', 'on hand( current)?'],
    committed: [COMMITTED],
    location: ['location'],
    category: ['(product )?type', 'product category'],
    barcode: ['(variant )?barcodes?'],
    description: ['body html', 'description'],
    status: ['status'],
  },
  several: ['variant'],
  skip: [{ field: 'status', value: /^archived$/i, reason: 'It is archived in Shopify.' }],
  blanks: { variant: /^default$/i },
  isShop: true,
};

const square: Layout = {
  name: 'Square',
  marks: ['item name', 'token|reference handle|variation name', 'token|current quantity.*|variation name'],
  columns: {
    sku: ['sku'],
    name: ['item name'],
    variant: ['variation name', 'option value \\d'],
    price: ['price', 'price .+'],
    cost: ['default unit cost'],
    qty: ['current quantity.*'],
    minQty: ['stock alert count.*'],
    category: ['category', 'reporting category', 'categories'],
    barcode: ['gtin'],
    description: ['description'],
    status: ['archived'],
  },
  several: ['qty'],
  skip: [{ field: 'status', value: /^(y|yes|true)$/i, reason: 'It is archived in Square.' }],
  blanks: { variant: /^regular$/i },
  isShop: true,
};

const wooCommerce: Layout = {
  name: 'WooCommerce',
  marks: ['regular price', 'type', 'name', 'parent|published|id'],
  columns: {
    sku: ['sku'],
    name: ['name'],
    variant: ['attribute \\d+ value s'],
    price: ['regular price'],
    cost: ['cost of goods( value)?', 'meta wc cog cost'],
    qty: ['stock'],
    minQty: ['low stock amount'],
    barcode: ['gtin upc ean or isbn'],
    description: ['short description', 'description'],
    category: ['categories'],
    rowId: ['id'],
    parent: ['parent'],
    type: ['type'],
  },
  several: ['variant'],
  skip: [{ field: 'type', value: /\bgrouped\b/i, reason: 'It only groups other rows, which are the products.' }],
  isShop: true,
};

const ownSheet: Layout = {
  name: null,
  marks: [],
  columns: {
    sku: [
      `((item|product|variant) )?skus?( ${NUMBER})?`,
      `(item|product|prod|part|stock|catalog|catalogue|cat|style|article|model) ${NUMBER}`,
      'code|ref|reference|part',
    ],
    name: ['(product|item) (name|title)', 'name|title', NAME_OR_SKU, '((item|product) )?(description|desc)'],
    variant: [
      '(variant|variation|shade|colou?r|scent|flavou?r|size)( name|s)?|options?( \\d)?',
      '(product )?option( \\d)? (values?|description)( \\d)?',
    ],
    category: ['((product|item) )?(category|categories)', 'collections?|department|product (line|type|group)'],
    price: [
      `((suggested|sugg|sug|unit) )?retail( price| value| cost)?${EACH}`,
      '(customer|selling|sell|sales|list|regular|catalog|catalogue) price|msrp|srp|rrp',
      `((unit|item) )?price${EACH}|price retail`,
      'sale price|sells? for',
    ],
    cost: [
      `((my|your|our|unit|item) )?cost( price)?${EACH}`,
      `(wholesale|whsl|consultant|distributor|member|rep)( price| cost)?${EACH}|price wholesale`,
      '(purchase|buy|buying|my|your) (price|cost)|paid|price paid',
    ],
    qty: [
      `(${QUANTITY} )?available( ${QUANTITY})?`,
      `(${QUANTITY} |no )?(on hand|in stock)( ${QUANTITY})?|qoh`,
      `((current|stock|inventory) )?${QUANTITY}|inventory|counted`,
      'how many|have',
    ],
    minQty: [
      `(min|minimum)( ${QUANTITY}){0,2}( on hand)?`,
      're order (at|point|level|when|below|threshold)|re order',
      'par( level)?|low stock( alert| amount| level| threshold)?|keep( at least| on hand)?|safety stock',
      'stock alert( count)?',
    ],
    barcode: [`(bar code|upc|ean|gtin|isbn)( ${NUMBER}| a| 13| ean)?`],
    description: ['((item|product|long) )?(description|desc)', 'details'],
    discontinued: ['discontinued|retired'],
    packSize: ['(pack|case) (size|qty|quantity)|case pack|(units |qty )?per (pack|case)'],
    items: ['bundle (items|contents)'],
    source: ['product source'],
    handle: ['(url )?handle( id)?'],
    parent: ['parent sku'],
    type: ['(field|row|record) type'],
    surcharge: ['surcharge|upcharge|price (adjustment|difference)'],
    committed: [COMMITTED],
    tracked: ['(track|manage) (stock|inventory|quantity)'],
    location: ['location|warehouse'],
  },
  several: ['variant'],
  numbers: ['price', 'cost', 'qty', 'minQty', 'committed'],
};

const ourExport: Layout = {
  ...ownSheet,
  name: 'Direct Sales Manager',
  marks: ['product source|check code', 'average cost|product id'],
  columns: {
    id: ['product id'],
    checkCode: ['check code'],
    averageCost: ['average cost'],
    ...ownSheet.columns,
    unused: ['owed|incoming|value at (cost|retail)'],
  },
  several: ['variant', 'unused'],
  isOurs: true,
};

export const PRODUCT_LAYOUTS: Layout[] = [ourExport, shopify, square, wooCommerce, ownSheet];
