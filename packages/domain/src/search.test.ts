import { expect, test } from 'vitest';
import { codeTest, hasCode, hasWords, productSearchText, searchWords } from './search';

test('a search needs every word, in any order, case and accent', () => {
  const text = productSearchText({ name: 'Crème  Brûlée Candle', sku: 'CB-01', barcode: null });
  const finds = (typed?: string) => hasWords(text, searchWords(typed));
  expect(['candle CREME', ' cb-01 ', '', undefined, 'creme soap'].map(finds)).toEqual([true, true, true, true, false]);
});

test.each([
  ['012345678905', '0012345678905', true],
  ['0012345678905', '012345678905', true],
  ['012345678905', '12345678906', false],
  ['12345678905', '012345678905', true],
  ['012345678905', '00012345678905', true],
  ['0 12345 67890 5', '0012345678905', true],
  ['012345678905', '10012345678902', false],
  ['042100005264', '04252614', true],
  ['42100005264', '04252614', true],
  ['4252614', '0042100005264', true],
  ['012300000451', '01234531', true],
  ['012340000053', '01234543', true],
  ['012345000065', '01234565', true],
  ['96385074', '00000096385074', true],
  ['123', '0123', false],
  [null, "'ab-1 ", true],
])('with the barcode %s and the SKU AB-1, the code %s matches: %s', (barcode, code, expected) => {
  expect(hasCode({ sku: 'AB-1', barcode }, code)).toBe(expected);
  // The second name folds to so many letters that its codes are cut from its search text.
  for (const name of ['Balm', '한'.repeat(200)]) {
    const product = { name, sku: 'AB-1', barcode };
    expect(codeTest(code)(product, productSearchText(product))).toBe(expected);
  }
});

test('a barcode that lost its zero is found as it is printed, and as it is stored', () => {
  const text = productSearchText({ name: 'Mascara', sku: 'M', barcode: '42100005264' });
  expect(['042100005264', '42100005264'].map((typed) => hasWords(text, searchWords(typed)))).toEqual([true, true]);
});
