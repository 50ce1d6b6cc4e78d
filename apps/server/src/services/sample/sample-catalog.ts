/* A made-up candle and skin-care range, and made-up customers. */

/** By SKU: name, retail and wholesale cents, opening quantity and minimum. */
export const SAMPLE_PRODUCTS = {
  'CAN-101': ['Fig & Cedar Candle', 2800, 1540, 12, 6],
  'CAN-102': ['Lemon Verbena Candle', 2800, 1540, 10, 6],
  'CAN-103': ['Vanilla Bean Candle', 2800, 1540, 12, 6],
  'CAN-104': ['Winter Pine Candle', 3200, 1760, 3, 2],
  'WAX-201': ['Lavender Wax Melts', 800, 440, 24, 10],
  'WAX-202': ['Apple Orchard Wax Melts', 800, 440, 18, 10],
  'HOM-301': ['Ceramic Wax Warmer', 3600, 1980, 5, 3],
  'HOM-302': ['Sea Salt Reed Diffuser', 2400, 1320, 8, 3],
  'SKN-401': ['Shea Hand Cream', 1400, 770, 16, 8],
  'SKN-402': ['Rosehip Face Serum', 4200, 2310, 7, 4],
  'SKN-403': ['Gentle Oat Cleanser', 2200, 1210, 8, 4],
  'SKN-404': ['Crème Brûlée Lip Balm', 600, 330, 30, 12],
  'BTH-501': ['Eucalyptus Bath Soak', 1800, 990, 10, 4],
  'BTH-502': ['Brown Sugar Scrub', 2000, 1100, 9, 4],
  'OWN-001': ['Gift Wrap and Card', 350, 120, 20, 5],
} as const;

export const SAMPLE_BUNDLE = {
  sku: 'SET-001',
  name: 'Cozy Night Gift Set',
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
