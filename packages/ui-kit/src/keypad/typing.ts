export interface NumberFormat {
  /** Digits allowed after the point: 0 for quantities, 2 for money. */
  decimals?: number;
}

const MAX_WHOLE_DIGITS = 7;

/** The text after one key: a digit, `.`, `Backspace` or `Delete`. A key that does not fit changes nothing. */
export function typeKey(text: string, key: string, { decimals = 0 }: NumberFormat): string {
  if (key === 'Delete') return '';
  if (key === 'Backspace') return text.slice(0, -1);

  const [whole = '', fraction] = text.split('.');
  if (key === '.') return decimals > 0 && fraction === undefined ? `${whole || '0'}.` : text;
  if (fraction !== undefined) return fraction.length < decimals ? text + key : text;
  if (whole === '0') return key;
  return whole.length < MAX_WHOLE_DIGITS ? text + key : text;
}
