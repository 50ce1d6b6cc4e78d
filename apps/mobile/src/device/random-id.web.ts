/** Browsers keep `crypto.randomUUID` from plain-HTTP pages, such as the app opened across her own network. */
export function randomId(): string {
  return Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
