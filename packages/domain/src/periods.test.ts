import { expect, test } from 'vitest';
import { periodOf } from './periods';

test.each([
  ['day', '2026-03-01', -1, '2026-02-28', '2026-02-28'],
  ['week', '2026-03-10', 0, '2026-03-08', '2026-03-14'],
  ['week', '2026-01-04', -1, '2025-12-28', '2026-01-03'],
  ['month', '2024-03-31', -1, '2024-02-01', '2024-02-29'],
  ['year', '2026-07-04', 1, '2027-01-01', '2027-12-31'],
] as const)('the %s of %s, moved by %i, runs from %s to %s', (unit, day, steps, from, to) => {
  expect(periodOf(unit, day, steps)).toEqual({ from, to });
});
