import type { CatalogItem } from '@direct-sales/contract';

export function availability({ source, available }: Pick<CatalogItem, 'source' | 'available'>): string {
  if (source === 'bundle') return `${available || 'None'} can be made`;
  return available > 0 ? `${available} available` : 'None in stock';
}
