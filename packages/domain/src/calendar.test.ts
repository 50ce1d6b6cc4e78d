import { expect, test } from 'vitest';
import { wallClock } from './calendar';

test.each([
  ['2027-03-14T07:59:59Z', 'America/Chicago', '2027-03-14 01:59:59'],
  ['2027-03-14T08:00:00Z', 'America/Chicago', '2027-03-14 03:00:00'],
  ['2027-01-01T03:00:00Z', 'America/St_Johns', '2026-12-31 23:30:00'],
  ['2026-12-31T18:15:00Z', 'Asia/Kathmandu', '2027-01-01 00:00:00'],
])('at %s a clock in %s shows %s', (moment, timeZone, shown) => {
  expect(wallClock(Date.parse(moment), timeZone)).toBe(shown);
});
