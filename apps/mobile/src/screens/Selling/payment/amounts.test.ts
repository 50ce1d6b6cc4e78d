import { readCash } from './amounts';

test.each([
  [4330, { amountCents: 4330, changeCents: 0 }],
  [2165, { amountCents: 2165, changeCents: 0 }],
  [2500, { amountCents: 2165, changeCents: 335 }],
  [3050, { amountCents: 3050, changeCents: 0 }],
])('with two shares of $21.65 left, %i cents in cash records what she means', (cents, recorded) => {
  expect(readCash(cents, 2165, 4330)).toEqual(recorded);
});
