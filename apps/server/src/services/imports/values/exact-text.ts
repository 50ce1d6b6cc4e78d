import type { RawRow } from '../reading/table';
import { isFragile, isMangled } from './mangled';
import { cellText } from './text';

/* An exported row's check code ends in a copy of the text that a spreadsheet may alter, so that any account reads it right. */

const SEPARATOR = '.';

/** What to add to the check code of a row that has these texts, by their headings. */
export function copyOfFragile(texts: [heading: string, text: string][]): string {
  const fragile = texts.filter(([, text]) => isFragile(text));
  return fragile.length > 0 ? SEPARATOR + Buffer.from(String(new URLSearchParams(fragile))).toString('base64url') : '';
}

/** Puts back each cell that a spreadsheet has altered. One that she has edited stays. */
export function restoreFragile({ cells }: RawRow, headings: string[], checkCode: string): void {
  const [, copy = ''] = checkCode.split(SEPARATOR);
  for (const [heading, text] of new URLSearchParams(Buffer.from(copy, 'base64url').toString())) {
    const column = headings.indexOf(heading);
    if (isMangled(cellText(cells[column]), text)) cells[column] = text;
  }
}
