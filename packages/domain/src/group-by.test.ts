import { expect, test, vi } from 'vitest';
import { groupBy } from './group-by';

test('items are grouped in their order, and each is looked at once', () => {
  const initial = vi.fn((word: string) => word.charAt(0));
  expect([...groupBy(['rose', 'fig', 'rum'], initial)]).toEqual([
    ['r', ['rose', 'rum']],
    ['f', ['fig']],
  ]);
  expect(initial).toHaveBeenCalledTimes(3);
});
