/** A hosted page's message, parsed where it is JSON text. */
export function parsePageMessage(data: unknown): unknown {
  try {
    return typeof data === 'string' ? JSON.parse(data) : data;
  } catch {
    return data;
  }
}
