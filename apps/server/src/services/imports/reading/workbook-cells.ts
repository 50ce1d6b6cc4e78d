import { LAST_SHEET_ROW, MAX_COLUMNS, tooManyCells, tooManyRows } from './table';

/*
 * The workbook reader drops error cells and ignores number formats, so #N/A would pass for an empty cell, the SKU 00123
 * for 123 and 10% for 0.1. Those cells are turned into the text that she sees before it reads them.
 */

type Display = (value: number) => string;

const BUILT_IN_FORMATS: Record<string, string> = { 9: '0%', 10: '0.00%' };
const FILLED_CELL =
  /<((?:\w+:)?c)(\s[^<>]*[^<>/])>((?:<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?)?<(?:\w+:)?v>)([^<]*)/g;
const FILLED_ADDRESS = /<(?:\w+:)?c\s(?=[^<>]*[^<>/]>)[^<>]*?\br\s*=\s*["']([^"'<>]*)/g;
const ROW_NUMBER = /<(?:\w+:)?row\s[^<>]*?\br\s*=\s*["']([^"'<>]*)/g;

function attribute(tag: string, name: string): string {
  const start = tag.indexOf(` ${name}="`);
  return start < 0 ? '' : tag.slice(start + name.length + 3, tag.indexOf('"', start + name.length + 3));
}

function displayOf(format = ''): Display | null {
  if (/^0{2,64}$/.test(format)) return (value) => String(value).padStart(format.length, '0');
  if (/^0(\.0+)?\s?%$/.test(format)) return (value) => `${Number((value * 100).toPrecision(12))}%`;
  return null;
}

/** By style index, how a number is shown where that changes what it means. */
export function readDisplays(stylesXml: string): (Display | null)[] {
  const formats = new Map(Object.entries(BUILT_IN_FORMATS));
  for (const [tag] of stylesXml.matchAll(/<(?:\w+:)?numFmt\s[^<>]*>/g)) {
    formats.set(attribute(tag, 'numFmtId'), attribute(tag, 'formatCode'));
  }
  const cellStyles = stylesXml.split(/<\/?(?:\w+:)?cellXfs\b/)[1] ?? '';
  const styles = [...cellStyles.matchAll(/<(?:\w+:)?xf\b[^<>]*>/g)];
  return styles.map(([tag]) => displayOf(formats.get(attribute(tag, 'numFmtId'))));
}

export function withShownText(sheetXml: string, displays: (Display | null)[]): string {
  if (!sheetXml.includes(' t="e"') && !displays.some(Boolean)) return sheetXml;
  return sheetXml.replace(FILLED_CELL, (cell, tag: string, attributes: string, opening: string, value: string) => {
    const type = attribute(attributes, 't') || 'n';
    const display = type === 'n' && value !== '' && displays[Number(attribute(attributes, 's'))];
    if (type !== 'e' && !display) return cell;
    return `<${tag} r="${attribute(attributes, 'r')}" t="str">${opening}${display ? display(Number(value)) : value}`;
  });
}

/** The cells of the rectangle around a sheet's values, all of which the reader will hold in memory. */
export function areaOf(sheetXml: string): number {
  for (const [, number] of sheetXml.matchAll(ROW_NUMBER)) if (!(Number(number) <= LAST_SHEET_ROW)) throw tooManyRows();
  let [rows, columns] = [0, 0];
  for (const [, address = ''] of sheetXml.matchAll(FILLED_ADDRESS)) {
    const [, letters, digits] = /^([A-Z]{1,2})(\d{1,7})$/.exec(address) ?? [];
    if (!letters) throw tooManyCells();
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    [rows, columns] = [Math.max(rows, Number(digits)), Math.max(columns, column)];
  }
  if (columns > MAX_COLUMNS) throw tooManyCells();
  return rows * columns;
}
