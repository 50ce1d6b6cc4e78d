/** The brands of MP4 video. HEIC and AVIF pictures and M4A sound use the same container under others. */
const MP4_BRANDS = /^(iso[m2-9]|mp4[12]|avc1|M4V|MSNV|XAVC|dash|3gp)/;
const EBML_SIGNATURE = '\x1a\x45\xdf\xa3';

/** The media type of a video that browsers play, by its first bytes, or null for any other file. */
export function videoTypeOf(content: Buffer): string | null {
  const head = content.toString('latin1', 0, 64);
  if (head.startsWith(EBML_SIGNATURE)) return head.includes('webm') ? 'video/webm' : null;
  if (head.slice(4, 8) !== 'ftyp') return null;
  const brand = head.slice(8, 12);
  if (brand === 'qt  ') return 'video/quicktime';
  return MP4_BRANDS.test(brand) ? 'video/mp4' : null;
}
