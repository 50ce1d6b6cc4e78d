import { get } from 'react-hook-form';
import type { z } from 'zod';

type Path = readonly PropertyKey[];

function withValue(holder: unknown, [key, ...rest]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  const copy = (Array.isArray(holder) ? [...holder] : { ...(holder as object) }) as Record<PropertyKey, unknown>;
  copy[key] = withValue(copy[key], rest, value);
  return copy;
}

/**
 * An empty field holds '' or null, while a schema may want null or nothing for "none". Gives each empty field the form
 * that the schema takes. One that takes none is required, and stays as it is, to get its own message.
 */
function settleBlanks<Values>(schema: z.ZodType, values: Values): Values {
  const faults = (candidate: unknown): Path[] =>
    schema.safeParse(candidate).error?.issues.map(({ path }) => path) ?? [];
  const isBlank = (path: Path): boolean => ['', null].includes(get(values, path.join('.')));

  let settled: unknown = values;
  for (const path of faults(values).filter(isBlank)) {
    const candidates = [null, undefined].map((none) => withValue(settled, path, none));
    settled = candidates.find((candidate) => !faults(candidate).map(String).includes(String(path))) ?? settled;
  }
  return settled as Values;
}

interface Fields {
  shown: string[];
  /** They were on screen, and another choice has since put them away. */
  hidden: string[];
  defaults: unknown;
}

/** Puts hidden fields back to their defaults. A row that she added has none, so its whole list goes back. */
function withoutHidden<Values>(values: Values, { shown, hidden, defaults }: Fields): Values {
  const holdsShown = (path: string[]): boolean => shown.some((name) => name.startsWith(`${path.join('.')}.`));
  const hasDefault = (path: string[]): boolean => get(defaults, path.join('.')) !== undefined;

  let reverted: unknown = values;
  for (const name of hidden) {
    if (get(reverted, name) === undefined) continue;
    const path = name.split('.');
    while (path.length > 1 && !hasDefault(path) && !holdsShown(path.slice(0, -1))) path.pop();
    reverted = withValue(reverted, path, get(defaults, path.join('.')));
  }
  return reverted as Values;
}

/** The values to check and send. What she left in a field that is now hidden is kept only if it stands in no way. */
export function settle<Values>(schema: z.ZodType, values: Values, fields: Fields): Values {
  const whole = settleBlanks(schema, values);
  return schema.safeParse(whole).success ? whole : settleBlanks(schema, withoutHidden(values, fields));
}
