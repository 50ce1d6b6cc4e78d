import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  allocate,
  dayOf,
  dayStart,
  fold,
  formatDecimal,
  formatMoney,
  parseMoney,
  parsePercent,
  parseWholeNumber,
  percentOf,
  shiftDay,
  sumOf,
} from '.';

test.each([
  [750, 8.2, 62],
  [1005, 10, 101],
  [3150, 8.25, 260],
  [100, 0.499, 0],
  [100, 0.5, 1],
  [1_000_000_000, 99.999, 999_990_000],
])('%i cents at %d%% is %i', (cents, percent, expected) => {
  expect(percentOf(cents, percent)).toBe(expected);
});

test('shares add up to the whole, each within a cent of its exact part', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(fc.nat(1e9), weights, (cents, parts) => {
      const shares = allocate(cents, parts);
      const whole = sumOf(parts, (part) => part);
      expect(sumOf(shares, (share) => share)).toBe(cents);
      shares.forEach((share, index) => expect(Math.abs(share - (cents * parts[index]!) / whole)).toBeLessThan(1.001));
    }),
    { seed: 1 },
  );
});

test.each([
  ['12', 1200],
  ['$12', 1200],
  [' $ 12.5 ', 1250],
  ['12,50', 1250],
  ['12,50 $', 1250],
  ['.5', 50],
  ['12.', 1200],
  ['1,250', 125_000],
  ['$1,250.00', 125_000],
  ['1.250,00', 125_000],
  ['1.250', null],
  ['0,125', null],
  ['12.345', null],
  ['1,2,3', null],
  ['-5', null],
  ['1e3', null],
  ['$', null],
  ['', null],
])('the amount %j is read as %s', (typed, cents) => {
  expect(parseMoney(typed)).toBe(cents);
});

test('percentages and units are read as typed', () => {
  expect(['8.25', '8,25 %', '0.001', '1.2345', 'ten'].map(parsePercent)).toEqual([8.25, 8.25, 0.001, null, null]);
  expect(['12', '1,200', '1.5', '1,5', ''].map(parseWholeNumber)).toEqual([12, 1200, null, null, null]);
});

test('an amount is read back as it is written', () => {
  expect([formatMoney(-125_000), formatMoney(5), formatDecimal(-3850)]).toEqual(['−$1,250.00', '$0.05', '-38.50']);
  fc.assert(
    fc.property(
      fc.nat(1e9),
      (cents) => parseMoney(formatMoney(cents)) === cents && parseMoney(formatDecimal(cents)) === cents,
    ),
    { seed: 2 },
  );
});

test('R3: days follow the account’s zone across a daylight-saving change', () => {
  const zone = 'America/Chicago';
  expect(dayOf(Date.parse('2027-03-14T05:59:00Z'), zone)).toBe('2027-03-13');
  expect(dayStart('2027-03-15', zone) - dayStart('2027-03-14', zone)).toBe(23 * 3_600_000);
  expect(shiftDay('2027-02-28', 1)).toBe('2027-03-01');
});

test('search ignores case, accents and the kind of apostrophe', () => {
  expect(fold('  Crème  BRÛLÉE d’Été ')).toBe("creme brulee d'ete");
});
