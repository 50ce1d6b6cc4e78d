const LOOPBACK = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])[:/]/;

/** Where an address opens, on a server that has no public one. */
export function describeReach(url: string): string {
  const where = LOOPBACK.test(url)
    ? 'opens only on the computer that runs your server'
    : `opens only for people who can reach ${url.split('/')[2]}, such as on the same Wi-Fi`;
  return `This link ${where}. To make it open anywhere, the server needs a public address (PUBLIC_URL).`;
}
