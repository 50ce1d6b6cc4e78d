import { formatMoney, MAX_ORDER_CENTS, MAX_PRICE_CENTS, MAX_QTY, toTenths } from '@direct-sales/domain';
import { z } from 'zod';

/* Each input's rules, declared once for the app's forms and the server. The messages are the ones that she reads. */

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const STORABLE = /^(?:[^\0\ud800-\udfff]|[\ud800-\udbff][\udc00-\udfff])*$/;

export function text(max: number): z.ZodString {
  return z
    .string('Enter some text.')
    .trim()
    .max(max, { error: `Keep this to ${max} characters.`, abort: true })
    .refine((value) => STORABLE.test(value), 'This holds a character that cannot be stored.');
}

export function requiredText(max: number, message: string): z.ZodString {
  return text(max).min(1, message);
}

/** Text that can be left out, and that an empty string or null clears. */
export function optionalText(max: number): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return text(max)
    .nullable()
    .overwrite((value) => value || null)
    .optional();
}

export const idField = z.string('Choose one.').regex(/^[\w-]{1,64}$/, 'That is not an id.');

export const emailField = text(254).toLowerCase().check(z.email('Enter an e-mail address, like name@example.com.'));

export const phoneField = text(40).regex(
  /^\+?(?:[\s().-]*\d){7,15}[\s().-]*(?:(?:x|ext\.?)\s*\d+)?$/i,
  'Enter a phone number.',
);

export const httpsUrlField = text(2000).check(
  z.url({ protocol: /^https$/, error: 'Enter an address that starts with https://.' }),
);

export function wholeNumber(min: number, max = MAX_QTY): z.ZodInt {
  return z
    .int('Enter a whole number.')
    .min(min, `Enter ${min} or more.`)
    .max(max, `Enter ${max.toLocaleString('en-US')} or less.`);
}

export const qtyField = wholeNumber(1);
export const unitsField = wholeNumber(0);

function cents(max: number): z.ZodInt {
  return z
    .int('Enter an amount, like 12.50.')
    .min(0, 'The amount cannot be negative.')
    .max(max, `Enter ${formatMoney(max)} or less.`);
}

export const priceField = cents(MAX_PRICE_CENTS);
export const amountField = cents(MAX_ORDER_CENTS);

export const percentField = z
  .number('Enter a percentage from 0 to 100.')
  .min(0, 'Enter a percentage from 0 to 100.')
  .max(100, 'Enter a percentage from 0 to 100.')
  .refine((value) => Math.round(value * 1000) / 1000 === value, 'Use at most three decimals.');

function tenths(max: number, message: string): z.ZodNumber {
  return z
    .number(message)
    .positive(message)
    .max(max, `Enter ${max.toLocaleString('en-US')} or less.`)
    .refine((value) => toTenths(value) / 10 === value, 'Use at most one decimal.');
}

export const milesField = tenths(100_000, 'Enter the miles that you drove.');
export const centsPerMileField = tenths(1000, 'Enter your rate, in cents a mile.');

const isRecent = (value: string): boolean => value >= '1970' && value < '2200';

export const dateField = z.iso.date('Enter a date.').refine(isRecent, 'Check the year.');
export const timeField = z.iso
  .datetime({ offset: true, error: 'Enter a date and time.' })
  .refine(isRecent, 'Check the year.');

/** A true or false in a query string. */
export const flagField = z.union([z.boolean(), z.stringbool()]);

/** The `value` of a discount or coupon is cents or a percentage, as its `type` says. */
export function checkReduction(reduction: { type?: string; value?: number }, context: z.RefinementCtx): void {
  const issue = (reduction.type === 'percent' ? percentField : amountField).safeParse(reduction.value).error?.issues[0];
  if (issue) context.addIssue({ code: 'custom', path: ['value'], message: issue.message });
}
