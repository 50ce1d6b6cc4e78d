import { bookingShares, creditInUse, dueQty, NO_CREDIT, partyOwedLines, saleFigures } from '@direct-sales/domain';
import { sumOf, type CreditUse } from '@direct-sales/domain';
import { Tally, type Audit } from '../check/audit';
import { toPartyRecord } from '../parties/party-rows';
import { salesShares } from './automatic';

/** Balances equal their entries; spends, party sales and owed items equal the orders; rewards, the rule. */
export const auditCredit: Audit = (books, compare) => {
  const tally = new Tally();
  const sales = new Map<string, { partyId: string; goodsCents: number; orders: number }>();
  const add = (key: string, { amountCents, halfPriceItems }: CreditUse, sign = 1): void => {
    tally.add(`${key} cents`, sign * amountCents);
    tally.add(`${key} items`, sign * halfPriceItems);
  };
  const sum = (key: string): CreditUse => ({
    amountCents: tally.of(`${key} cents`),
    halfPriceItems: tally.of(`${key} items`),
  });
  const check = (what: string, stored: CreditUse, expected: CreditUse): void => {
    compare(`${what}, in cents,`, stored.amountCents, expected.amountCents);
    compare(`${what}, in half-price items,`, stored.halfPriceItems, expected.halfPriceItems);
  };

  return {
    seeOrder(order) {
      if (order.contactId) add(`${order.contactId} used`, creditInUse(order));
      if (!order.partyId) return;
      const { goodsCents, orders } = saleFigures(order);
      sales.set(order.id, { partyId: order.partyId, goodsCents, orders });
      tally.add(`${order.partyId} sales`, goodsCents);
      tally.add(`${order.partyId} orders`, orders);
      tally.add(`${order.partyId} due`, sumOf(partyOwedLines(order), dueQty));
    },

    async finish() {
      for (const { orderId } of await books.select('rewardOrders').select('orderId').execute()) {
        const order = sales.get(orderId);
        if (order) tally.add(`${order.partyId} sales`, -order.goodsCents);
        if (order) tally.add(`${order.partyId} orders`, -order.orders);
      }
      const credited = new Map<string | null, Set<string>>();
      for (const entry of await books.select('creditEntries').selectAll().execute()) {
        const { kind, contactId, partyId } = entry;
        add(`${contactId} ledger`, entry);
        if (kind === 'spend') add(`${contactId} spent`, entry, -1);
        if (kind !== 'auto' && kind !== 'booking') continue;
        add(`${partyId} ${contactId} ${kind}`, entry);
        credited.set(partyId, (credited.get(partyId) ?? new Set<string>()).add(contactId));
      }
      const contacts = books.select('contacts').select(['id', 'name', 'creditBalanceCents', 'halfPriceItems']);
      for (const { id, name, creditBalanceCents, halfPriceItems } of await contacts.execute()) {
        check(`${name}: the credit balance`, { amountCents: creditBalanceCents, halfPriceItems }, sum(`${id} ledger`));
        check(`${name}: the credit spent`, sum(`${id} spent`), sum(`${id} used`));
      }

      const owed = books.select('owedItems').select(['partyId', 'qty']).where('fulfilled', '=', 0);
      for (const { partyId, qty } of await owed.execute()) tally.add(`${partyId} owed`, qty);
      const parties = (await books.select('parties').selectAll().execute()).map(toPartyRecord);
      for (const { bookedFromId, completedAt } of parties) if (completedAt) tally.add(`${bookedFromId} booked`, 1);
      for (const party of parties) {
        const { id, title, hostIds, creditRule, completedAt } = party;
        compare(`${title}: the party’s sales`, party.salesCents, tally.of(`${id} sales`));
        compare(`${title}: the number of paid orders`, party.paidOrders, tally.of(`${id} orders`));
        compare(`${title}: the units owed`, tally.of(`${id} owed`), tally.of(`${id} due`));
        for (const contactId of new Set([...hostIds, ...(credited.get(id) ?? [])])) {
          const place = hostIds.indexOf(contactId);
          const earned = completedAt === null ? undefined : salesShares(party)[place];
          check(`${title}: a host’s automatic credit`, sum(`${id} ${contactId} auto`), earned ?? NO_CREDIT);
          const each = bookingShares(creditRule, hostIds.length)[place]?.amountCents ?? 0;
          const rewarded = sum(`${id} ${contactId} booking`).amountCents;
          compare(`${title}: a host’s booking rewards, in cents,`, rewarded, each * tally.of(`${id} booked`));
        }
      }
    },
  };
};
