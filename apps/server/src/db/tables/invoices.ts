export type InvoiceTables = Record<never, never>;
