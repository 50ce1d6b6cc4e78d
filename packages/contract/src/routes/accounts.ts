import { fulfillmentSchema, merchantStatusSchema } from '@direct-sales/domain';
import { z } from 'zod';
import {
  centsPerMileField,
  emailField,
  idField,
  optionalText,
  percentField,
  priceField,
  requiredText,
  text,
  wholeNumber,
} from '../fields';
import { defineRoutes } from '../route';

function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}

const timeZoneField = text(64).refine(isTimeZone, 'Enter a time zone, like America/Chicago.');
const displayNameField = requiredText(80, 'Enter your name.');
export const typedPasswordField = z.string('Enter your password.').min(1, 'Enter your password.').max(200);

const deviceKeyField = text(64)
  .optional()
  .describe('A secret that a phone makes up once. Guessers cannot use up the tries of a phone that has signed in');

export const newPasswordField = z
  .string('Choose a password.')
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

const clockField = z.string('Choose a time.').regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time, like 09:00.');
const followUpDaysField = wholeNumber(1, 365).nullable().describe('After a customer’s latest delivery. Null stops it');

export const firstStepSchema = z.enum(['products', 'count', 'discount', 'tax', 'waysToPay']);
export type FirstStep = z.infer<typeof firstStepSchema>;

const chatBlockSchema = z
  .object({
    day: wholeNumber(0, 6).describe('0 is Sunday'),
    start: clockField,
    end: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time, like 17:00.'),
  })
  .refine((block) => block.start !== block.end, { path: ['end'], error: 'The end must differ from the start.' })
  .describe('One that ends before it starts runs past midnight');

export const MAX_WAYS_TO_PAY = 8;

export const wayToPaySchema = z.object({
  name: requiredText(40, 'Enter a name, like Venmo.'),
  address: requiredText(300, 'Enter your link or handle.').describe('A link or handle. The server never calls it'),
});

export const wholesaleTargetSchema = z.object({
  period: z.enum(['month', 'quarter']),
  amountCents: priceField.min(1, 'Enter an amount above zero.'),
});

export const MAX_TAX_RATES = 50;

export const taxRateSchema = z.object({
  id: idField.describe('Yours to choose. Contacts, parties and orders name the rate by it'),
  name: requiredText(60, 'Name the place, like Cook County.'),
  percent: percentField,
});

export const settingsSchema = z
  .object({
    displayName: displayNameField,
    timeZone: timeZoneField,
    defaultOrderMode: fulfillmentSchema,
    fulfillmentOptions: z.array(fulfillmentSchema).min(1, 'Offer at least one way.').max(3),
    minShippingCents: priceField,
    shippingRateCents: priceField,
    taxPercent: percentField.describe('Her usual rate'),
    taxShipping: z.boolean(),
    taxRates: z
      .array(taxRateSchema)
      .max(MAX_TAX_RATES, `Keep at most ${MAX_TAX_RATES} rates.`)
      .refine((rates) => new Set(rates.map(({ id }) => id)).size === rates.length, 'Two rates have the same id.')
      .refine((rates) => new Set(rates.map(({ name }) => name)).size === rates.length, 'Two rates have the same name.'),
    wholesaleDiscountPercent: percentField.nullable().describe('Off the price of a corporate product that has no cost'),
    wholesaleTarget: wholesaleTargetSchema.nullable(),
    centsPerMile: centsPerMileField.nullable().describe('Her rate for the next trip'),
    paymentInstructions: optionalText(1000).unwrap(),
    waysToPay: z.array(wayToPaySchema).max(MAX_WAYS_TO_PAY, `List at most ${MAX_WAYS_TO_PAY} ways.`),
    chatBlocks: z.array(chatBlockSchema).max(70),
    biometricEnabled: z.boolean(),
    thankYouDays: followUpDaysField,
    checkInDays: followUpDaysField,
    reorderDays: followUpDaysField,
    remindersOn: z.boolean().describe('Her phone rings for follow-ups, parties and invoices that fall due'),
    reminderTime: clockField,
    dismissedSteps: z.array(firstStepSchema).max(firstStepSchema.options.length),
  })
  .meta({ id: 'Settings' });
export type Settings = z.infer<typeof settingsSchema>;

/** What a new account starts with. */
export const DEFAULT_SETTINGS: Settings = {
  displayName: '',
  timeZone: 'UTC',
  defaultOrderMode: 'inventory',
  fulfillmentOptions: ['inventory', 'dropship', 'openOrder'],
  minShippingCents: 0,
  shippingRateCents: 0,
  taxPercent: 0,
  taxShipping: false,
  taxRates: [],
  wholesaleDiscountPercent: null,
  wholesaleTarget: null,
  centsPerMile: null,
  paymentInstructions: null,
  waysToPay: [],
  chatBlocks: [],
  biometricEnabled: false,
  thankYouDays: 2,
  checkInDays: 14,
  reorderDays: 60,
  remindersOn: true,
  reminderTime: '09:00',
  dismissedSteps: [],
};

export const userSchema = settingsSchema
  .extend({
    id: z.string(),
    email: z.string(),
    emailConfirmed: z.boolean(),
    slug: z.string(),
    practice: z.boolean(),
    gatewayConnected: z.boolean(),
    merchantStatus: merchantStatusSchema,
    merchantAccountId: z.string().nullable(),
    expiresAt: z.iso.datetime().nullable().describe('When a sample-data account is removed'),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const accountRoutes = defineRoutes({
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Open an account',
    open: true,
    body: z.object({
      email: emailField,
      password: newPasswordField,
      displayName: displayNameField,
      timeZone: timeZoneField.default('UTC'),
      practice: z.boolean().default(false),
      deviceKey: deviceKeyField,
    }),
    response: sessionSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in',
    open: true,
    body: z.object({ email: emailField, password: typedPasswordField, deviceKey: deviceKeyField }),
    response: sessionSchema,
  },
  openSampleAccount: {
    method: 'POST',
    path: '/auth/sample',
    summary: 'Open a practice account that holds a month of sample business, and expires',
    open: true,
    body: z.object({ timeZone: timeZoneField.default('UTC') }),
    response: sessionSchema,
  },
  signOut: { method: 'POST', path: '/auth/signout', summary: 'End this session' },
  revokeSession: {
    method: 'POST',
    path: '/auth/revoke',
    summary: 'End a session by its token’s hash, so that a phone which signed out offline need not keep the token',
    open: true,
    body: z.object({ tokenSha256: z.string().regex(/^[0-9a-f]{64}$/, 'Give the token’s SHA-256 in hexadecimal.') }),
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    summary: 'Change the password and end every other session',
    body: z.object({ password: typedPasswordField, newPassword: newPasswordField }),
  },
  moveToRealAccount: {
    method: 'POST',
    path: '/auth/real-account',
    summary: 'Replace a practice account by an empty real one with the same address, password and settings',
    body: z.object({ password: typedPasswordField, deviceKey: deviceKeyField }),
    response: sessionSchema,
  },
  getAccount: { method: 'GET', path: '/account', summary: 'The signed-in user', response: userSchema },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account and all its data. A sample-data account needs no password',
    body: z.object({ password: typedPasswordField.optional() }),
  },
  getSettings: { method: 'GET', path: '/settings', summary: 'Her settings', response: settingsSchema },
  updateSettings: {
    method: 'PATCH',
    path: '/settings',
    summary: 'Change some settings',
    body: settingsSchema.partial().extend({
      discountWasWrong: z
        .boolean()
        .optional()
        .describe(
          'The new `wholesaleDiscountPercent` also replaces the costs that the old one gave stock and past sales',
        ),
    }),
    response: settingsSchema,
  },
  getHome: {
    method: 'GET',
    path: '/home',
    summary: 'The counts and figures on Home',
    response: z.object({
      ordersToFulfill: z.int(),
      lowStock: z.int(),
      unpaidInvoices: z.int(),
      todaysParties: z.int(),
      unreadChats: z.int(),
      wholesaleCartProducts: z.int(),
      wholesaleOrdersDue: z.int(),
      firstWholesaleOrderDueId: z.string().nullable(),
      messagesToSend: z.int(),
      requests: z.int(),
      reportedPayments: z.int(),
      unreadNotifications: z.int(),
      followUpsDue: z.int(),
      salesTodayCents: z.int().describe('Total sales, as `/reports/sales` has them'),
      salesThisMonthCents: z.int(),
      firstSteps: z.array(firstStepSchema).describe('The steps of setting up that are neither done nor dismissed'),
    }),
  },
});
