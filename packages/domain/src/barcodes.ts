const GTIN_DIGITS = 14;

function hasCheckDigit(digits: string): boolean {
  const weighted = [...digits].reverse().reduce((sum, digit, place) => sum + Number(digit) * (place % 2 ? 3 : 1), 0);
  return weighted % 10 === 0;
}

/** The UPC-A that a UPC-E of eight digits stands for. Its seventh digit says where the zeros were left out. */
function expandUpcE(code: string): string {
  const [body, rule, check] = [code.slice(0, 6), Number(code[6]), code[7]];
  if (rule <= 2) return `${body.slice(0, 3)}${rule}0000${body.slice(3)}${check}`;
  if (rule <= 4) return `${body.slice(0, rule + 1)}00000${body.slice(rule + 1)}${check}`;
  return `${body}0000${rule}${check}`;
}

/**
 * A barcode as it is compared. Every form of one retail code gives its GTIN-14: UPC-A, UPC-E, EAN, and any of them with
 * the leading zeros dropped, as a spreadsheet does. A short number counts as one only if its check digit is right.
 */
export function barcodeKey(code: string): string {
  const digits = code.replace(/[\s-]/g, '');
  if (!/^\d{7,14}$/.test(digits)) return code.trim();
  const short = digits.padStart(GTIN_DIGITS, '0').match(/^0{6}([01]\d{7})$/)?.[1];
  const expanded = short && expandUpcE(short);
  if (expanded && hasCheckDigit(expanded)) return expanded.padStart(GTIN_DIGITS, '0');
  return digits.length > 10 || hasCheckDigit(digits) ? digits.padStart(GTIN_DIGITS, '0') : digits;
}
