import type { ApiAnswer } from '@direct-sales/api-client';
import type { RouteName } from '@direct-sales/contract';
import type { Shop } from './shop';

type RecordName = 'getProduct' | 'getInventoryItem' | 'getContact' | 'getCoupon' | 'getParty';

interface LocalRecord<Name extends RecordName> {
  /** `known` is the server's last answer, for what the copy leaves out. */
  find: (shop: Shop, id: string, now: number, known?: ApiAnswer<Name>) => ApiAnswer<Name> | undefined;
  /** The copy's figures take in the outbox, so they come before the server's. */
  isAhead?: true;
  /** A record that the copy lacks may still exist. */
  isPartial?: true;
}

const RECORDS: { [Name in RecordName]: LocalRecord<Name> } = {
  getProduct: {
    find(shop, id, _now, known) {
      const product = shop.tables.products.get(id);
      return product && { ...shop.productDetail(product), description: known?.description ?? null };
    },
  },
  getInventoryItem: {
    isAhead: true,
    find(shop, id) {
      const product = shop.tables.products.get(id);
      return product && shop.inventoryItem(product);
    },
  },
  getContact: { find: ({ tables }, id) => tables.contacts.get(id) },
  getCoupon: { find: ({ tables }, id) => tables.coupons.get(id) },
  getParty: {
    isPartial: true,
    find(shop, id, now) {
      const party = shop.tables.parties.get(id);
      return party && shop.party(party, now);
    },
  },
};

export function localRecord(name: RouteName): LocalRecord<RecordName> | undefined {
  return RECORDS[name as RecordName] as LocalRecord<RecordName> | undefined;
}
