export type Path = (string | number)[];

/** Every value inside a request that holds no others, with the way to it. */
export function leavesOf(value: unknown, path: Path = []): { path: Path; value: unknown }[] {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return [{ path, value }];
  return Object.entries(value).flatMap(([key, inner]) =>
    leavesOf(inner, [...path, Array.isArray(value) ? Number(key) : key]),
  );
}

/** A copy with one value replaced. */
export function replaced<T>(whole: T, [step, ...rest]: Path, value: unknown): T {
  if (step === undefined) return value as T;
  const inner = replaced((whole as Record<string, unknown>)[step], rest, value);
  return (Array.isArray(whole) ? whole.with(Number(step), inner) : { ...whole, [step]: inner }) as T;
}
