import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { decode as decodeQuotedPrintable } from 'libqp';
import VCard from 'vcf';
import { inBatches } from '../batches';
import { LIMITS } from '../limits';
import { SEVERAL_VALUES } from '../layouts/contacts';
import { tooManyRows, unreadable, type RawRow, type Table } from './table';

type Property = VCard.Property & Partial<Record<'type' | 'encoding' | 'charset' | 'pref', string | string[]>>;

const HEADINGS = ['Name', 'E-mail', 'Phone', 'Address', 'Birthday', 'Note', 'Tags'];
const MAX_CARD_LINE = 100_000;

const typesOf = (property: Property): string => [property.type, property.encoding].flat().join(' ').toLowerCase();

/** The parser would end a quoted parameter, such as an address's LABEL, at a colon or semicolon inside it. */
function withPlainParameters(start: string): string {
  return start.replace(/"[^"]*"/g, (value) => value.replace(/[:;]/g, ' '));
}

/** The parser wants Windows line ends, and does not know that a quoted-printable line goes on after `=`. */
function toLines(card: string): string {
  const lines: string[] = [];
  let goesOn = false;
  for (const line of card.split(/\r\n|\r|\n/)) {
    const whole: string = goesOn && !/^END:VCARD/i.test(line) ? (lines.pop() ?? '') + line : line;
    goesOn = line.trimEnd().endsWith('=') && /^[^:]*QUOTED-PRINTABLE/i.test(whole) && whole.length < MAX_CARD_LINE;
    if (whole.trim()) lines.push(goesOn ? whole.trimEnd().slice(0, -1) : whole.slice(0, MAX_CARD_LINE));
  }
  const folded = lines.slice(0, lines.findIndex((line) => /^END:VCARD/i.test(line)) + 1).join('\r\n');
  return folded.replace(/\r\n[ \t]/g, '').replace(/^(?:[^":\r]|"[^"\r]*")*/gm, withPlainParameters);
}

function decoded(property: Property): string {
  const value = (property.valueOf() as string | undefined) ?? '';
  if (!typesOf(property).includes('quoted-printable')) return value;
  const charset = normalizeEncoding(String(property.charset)) ?? 'utf-8';
  return legacyHookDecode(decodeQuotedPrintable(value), charset);
}

function unescaped(value: string): string {
  return value.replace(/\\([\\,;:"nN])/g, (_, character: string) => (/n/i.test(character) ? '\n' : character)).trim();
}

const textOf = (property: Property): string => unescaped(decoded(property));

function partsOf(property: Property | undefined): string[] {
  return property
    ? decoded(property)
        .split(/(?<!\\);/)
        .map(unescaped)
    : [];
}

/** `19800314` and `--0314` get their hyphens. Apple writes the year 1604 for none. */
function birthdayOf(property: Property): string {
  const [text, year, month, day] = /^(\d{4}|-)-?(\d\d)-?(\d\d)/.exec(textOf(property)) ?? [];
  if (!text) return textOf(property);
  return `${year === '1604' ? '-' : year}-${month}-${day}`;
}

/** A mobile number before a preferred one, and either before the rest. */
function rankOf(property: Property): number {
  const types = typesOf(property);
  return Number(/cell|mobile|iphone/.test(types)) * 2 + Number(types.includes('pref') || property.pref !== undefined);
}

function toCells(card: VCard): string[] {
  const all = (name: string): Property[] => [card.data[name] ?? []].flat().sort((a, b) => rankOf(b) - rankOf(a));
  const [family, given] = partsOf(all('n')[0]);
  const name = all('fn').map(textOf)[0] || [given, family].filter(Boolean).join(' ') || partsOf(all('org')[0])[0];
  const phones = all('tel').filter((phone) => !/fax|pager/.test(typesOf(phone)) || /voice|cell/.test(typesOf(phone)));
  return [
    name ?? '',
    all('email').map(textOf).join(SEVERAL_VALUES),
    phones.map(textOf).join(SEVERAL_VALUES),
    partsOf(all('adr')[0]).filter(Boolean).join(', '),
    all('bday').map(birthdayOf)[0] ?? '',
    all('note').map(textOf).join('\n'),
    all('categories').map(textOf).join(),
  ];
}

function readCard(text: string, number: number): RawRow {
  try {
    return { number, cells: toCells(new VCard().parse(toLines(text))) };
  } catch {
    throw unreadable(`Card ${number} is cut short, or is not a vCard of version 2.1, 3.0 or 4.0. Export it again.`);
  }
}

/** A row per card, so that the steps from here on are those of a spreadsheet. */
export async function readVCards(text: string): Promise<Omit<Table, 'notes'>> {
  const cards = text.split(/^(?=BEGIN:VCARD)/im, LIMITS.rows + 2).filter((card) => /^BEGIN:VCARD/i.test(card));
  if (cards.length > LIMITS.rows) throw tooManyRows();
  const rows: RawRow[] = [];
  for await (const batch of inBatches(cards)) for (const card of batch) rows.push(readCard(card, rows.length + 1));
  return { name: null, rows, headings: HEADINGS };
}
