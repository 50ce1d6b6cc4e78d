const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])[:/]/;

/** Where an address opens, on a server that has no public one. */
export function describeReach(url: string): string {
  const where = LOOPBACK.test(url)
    ? 'opens only on the computer that keeps your books'
    : `opens only for people who can reach ${url.split('/')[2]}, such as on the same Wi-Fi`;
  return `This link ${where}. For your customers to open it anywhere, ask whoever set this app up for you to give it a web address.`;
}
