import { expect, test } from 'vitest';
import { describeChatHours, isChatOnline } from './chat-hours';

const timeZone = 'America/Chicago';
const chatBlocks = [
  { day: 1, start: '09:00', end: '17:00' },
  { day: 6, start: '22:00', end: '24:00' },
];

test.each([
  ['2026-03-02T08:59:59-06:00', false],
  ['2026-03-02T09:00:00-06:00', true],
  ['2026-03-02T16:59:59-06:00', true],
  ['2026-03-02T17:00:00-06:00', false],
  ['2026-03-02T18:00:00-06:00', false],
  ['2026-03-03T10:00:00-06:00', false],
  ['2026-03-07T23:59:59-06:00', true],
  ['2026-03-08T00:00:00-06:00', false],
  // The clocks went forward the day before.
  ['2026-03-09T09:00:00-05:00', true],
  ['2026-03-09T17:00:00-05:00', false],
])('R3: at %s, online is %s', (at, online) => {
  expect(isChatOnline({ timeZone, chatBlocks }, Date.parse(at))).toBe(online);
});

test('with no blocks, chat is always online', () => {
  expect(isChatOnline({ timeZone, chatBlocks: [] }, Date.parse('2026-03-03T03:00:00-06:00'))).toBe(true);
});

test.each([
  ['2026-02-28T01:00:00-06:00', false],
  ['2026-02-28T21:00:00-06:00', true],
  ['2026-03-01T01:29:00-06:00', true],
  ['2026-03-01T01:30:00-06:00', false],
  ['2026-03-01T22:00:00-06:00', false],
])('Saturday’s block runs past midnight: at %s, online is %s', (at, online) => {
  expect(isChatOnline({ timeZone, chatBlocks: [{ day: 6, start: '21:00', end: '01:30' }] }, Date.parse(at))).toBe(
    online,
  );
});

test('her hours are told with the days that share them', () => {
  expect(describeChatHours([{ day: 3, start: '09:00', end: '17:00' }, ...chatBlocks])).toEqual([
    'Mon, Wed: 9:00 AM to 5:00 PM',
    'Sat: 10:00 PM to 12:00 AM',
  ]);
});
