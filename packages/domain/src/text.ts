/** Text as search compares it: without case, accents or runs of spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** A SKU less its outer spaces and a spreadsheet's leading apostrophe. Leading zeros stay. */
export function cleanSku(sku: string): string {
  return sku.trim().replace(/^'/, '').trim();
}

/** A coupon code as it is stored and compared. */
export function cleanCouponCode(code: string): string {
  return code.trim().toUpperCase();
}

/** `1 unit`, `3 units`. */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : plural}`;
}
