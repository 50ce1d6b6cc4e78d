const GROUPED_BY_COMMA = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const GROUPED_BY_POINT = /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/;
const UNGROUPED = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

function toScaledInteger(match: RegExpExecArray | null, places: number): number | null {
  const [, whole, fraction = ''] = match ?? [];
  if (whole === undefined || fraction.length > places) return null;
  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(places, '0'));
  return Number.isSafeInteger(value) ? value : null;
}

/** Cents from an amount as people type it (`12`, `$12`, `12,50`, `1,250.00`), or null where it is not one. */
export function parseMoney(text: string): number | null {
  const digits = text.replace(/^\s*\$|\$\s*$/g, '').trim();
  return toScaledInteger(GROUPED_BY_COMMA.exec(digits) ?? GROUPED_BY_POINT.exec(digits) ?? UNGROUPED.exec(digits), 2);
}

/** A percentage with up to three decimals (`8.25`, `8,25 %`), or null. Its range is for the caller to check. */
export function parsePercent(text: string): number | null {
  const thousandths = toScaledInteger(UNGROUPED.exec(text.replace(/%\s*$/, '').trim()), 3);
  return thousandths === null ? null : thousandths / 1000;
}

/** A whole number of units (`12`, `1,200`), or null. */
export function parseWholeNumber(text: string): number | null {
  const digits = text.trim();
  return toScaledInteger(GROUPED_BY_COMMA.exec(digits) ?? UNGROUPED.exec(digits), 0);
}
