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
export function settleBlanks<Values>(schema: z.ZodType, values: Values): Values {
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
