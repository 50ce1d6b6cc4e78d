import { chooseTax, InvalidInput, isChargedByCompany, type Order } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import type { SaleTax } from '../../db/tables/orders';

export function assertTaxRate({ account }: Books, taxRateId: string | null | undefined): void {
  if (taxRateId && !account.settings.taxRates.some(({ id }) => id === taxRateId)) {
    throw new InvalidInput('taxRateId', 'That tax rate is no longer in your settings.');
  }
}

async function rateIdOf(books: Books, table: 'contacts' | 'parties', id: string | null): Promise<string | null> {
  if (!id || books.account.settings.taxRates.length === 0) return null;
  const [row] = await books.find(table, 'id', [id]);
  return row?.taxRateId ?? null;
}

/** The rate that an order would take today. */
export async function todaysTax(books: Books, order: Order): Promise<Pick<Order, 'taxPercent' | 'taxName'>> {
  return chooseTax({
    settings: books.account.settings,
    own: order.overrides,
    handOver: order.handOver,
    contactRateId: await rateIdOf(books, 'contacts', order.contactId),
    partyRateId: await rateIdOf(books, 'parties', order.partyId),
  });
}

/** What an order's entries in the sales ledger say of its tax. */
export function saleTaxOf(order: Order): SaleTax {
  return {
    taxName: order.taxName,
    taxThousandths: Math.round(order.taxPercent * 1000),
    taxShipping: Number(order.taxShipping),
    taxByCompany: Number(isChargedByCompany(order)),
  };
}
