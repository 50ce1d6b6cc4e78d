/* A made-up candle and skin-care range, and made-up customers. */

/** By SKU: name, retail and wholesale cents, opening quantity, minimum and picture. */
export const SAMPLE_PRODUCTS = {
  'CAN-101': ['Fig & Cedar Candle', 2800, 1540, 12, 6, ['candle', '#6B3F5B']],
  'CAN-102': ['Lemon Verbena Candle', 2800, 1540, 10, 6, ['candle', '#B5A623']],
  'CAN-103': ['Vanilla Bean Candle', 2800, 1540, 12, 6, ['candle', '#C49A62']],
  'CAN-104': ['Winter Pine Candle', 3200, 1760, 3, 2, ['candle', '#2F6048']],
  'WAX-201': ['Lavender Wax Melts', 800, 440, 24, 10, ['melts', '#8B76B8']],
  'WAX-202': ['Apple Orchard Wax Melts', 800, 440, 18, 10, ['melts', '#C2473B']],
  'HOM-301': ['Ceramic Wax Warmer', 3600, 1980, 5, 3, ['warmer', '#7E9AA6']],
  'HOM-302': ['Sea Salt Reed Diffuser', 2400, 1320, 8, 3, ['diffuser', '#3F8FA8']],
  'SKN-401': ['Shea Hand Cream', 1400, 770, 16, 8, ['tube', '#D98E5F']],
  'SKN-402': ['Rosehip Face Serum', 4200, 2310, 7, 4, ['dropper', '#B8503F']],
  'SKN-403': ['Gentle Oat Cleanser', 2200, 1210, 8, 4, ['pump', '#B39B72']],
  'SKN-404': ['Crème Brûlée Lip Balm', 600, 330, 30, 12, ['stick', '#C98A3C']],
  'LIP-601': ['Tinted Lip Oil', 1600, 880, 6, 2, ['stick', '#D2738A']],
  'LIP-602': ['Tinted Lip Oil', 1600, 880, 4, 2, ['stick', '#7D3558']],
  'LIP-603': ['Tinted Lip Oil', 1600, 880, 5, 2, ['stick', '#EE7560']],
  'BTH-501': ['Eucalyptus Bath Soak', 1800, 990, 10, 4, ['jar', '#5E9683']],
  'BTH-502': ['Brown Sugar Scrub', 2000, 1100, 9, 4, ['jar', '#96623A']],
  'OWN-001': ['Gift Wrap and Card', 350, 120, 20, 5, ['gift', '#3E6C99']],
} as const;

export const SAMPLE_SHADES: Partial<Record<string, string>> = {
  'LIP-601': 'Rose',
  'LIP-602': 'Plum',
  'LIP-603': 'Coral',
};

/** By the letters that a SKU starts with. */
export const SAMPLE_CATEGORIES: Partial<Record<string, string>> = {
  CAN: 'Candles',
  WAX: 'Wax melts',
  HOM: 'Home',
  SKN: 'Skin care',
  LIP: 'Makeup',
  BTH: 'Bath',
  OWN: 'Gifts',
};

export const SAMPLE_BUNDLE = {
  sku: 'SET-001',
  name: 'Cozy Night Gift Set',
  category: 'Gifts',
  picture: ['gift', '#9C3548'],
  priceCents: 5400,
  parts: ['CAN-103', 'BTH-501', 'SKN-401', 'OWN-001'],
} as const;

export type SampleSku = keyof typeof SAMPLE_PRODUCTS | typeof SAMPLE_BUNDLE.sku;

export const SAMPLE_CUSTOMERS = [
  'Ana Ruiz',
  'Beth Olsen',
  'Carla Diaz',
  'Dana Kim',
  'Erin Walsh',
  'Faith Okoro',
  'Grace Liu',
  'Hana Novak',
  'Iris Patel',
  'June Carver',
] as const;

export type SampleCustomer = (typeof SAMPLE_CUSTOMERS)[number];
