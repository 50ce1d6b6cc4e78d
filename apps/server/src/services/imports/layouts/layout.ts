import { fold } from '@direct-sales/domain';

/**
 * How one program lays out its export. Headings are patterns, best first, each matched against a whole heading in
 * lower case, with `#` as "no" and other punctuation as spaces.
 */
export interface Layout {
  /** Null for a sheet of her own. */
  name: string | null;
  /** The headings that give it away. All must be there. */
  marks: string[];
  /** Each field takes the best column that an earlier field has not. */
  columns: Record<string, string[]>;
  /** These fields take every column that fits. */
  several?: string[];
  /** These fields hold numbers, and their headings may end in the name of a shop or place. */
  numbers?: string[];
  /** Rows that are not for importing. A variant is skipped with its product. */
  skip?: { field: string; value: RegExp; reason: string }[];
  /** Cell values that stand for an empty cell. */
  blanks?: Record<string, RegExp>;
  /** A web shop or till: a row with no price is not a product. */
  isShop?: true;
  /** Our own export, whose text is taken as it stands. */
  isOurs?: true;
}

const UNITS = /[([]\s*(?:[$€£]|usd|cad|aud|eur|gbp|each|ea|units?|pcs|optional|required)\s*[)\]]| (?:usd|cad)$/g;

export function headingKey(heading: string): string {
  return fold(heading.slice(0, 200).normalize('NFKC'))
    .replace(UNITS, ' ')
    .replaceAll('#', ' no ')
    .replaceAll('%', ' percent ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

const compiled = new Map<string, RegExp>();

/** A space in a pattern is optional, so that "on hand" also finds OnHand. */
export function fitsHeading(pattern: string, key: string): boolean {
  const expression = compiled.get(pattern) ?? new RegExp(`^(?:${pattern.replaceAll(' ', ' ?')})$`);
  compiled.set(pattern, expression);
  return expression.test(key);
}
