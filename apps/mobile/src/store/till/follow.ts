import type { Order } from '@direct-sales/domain';
import type { Entry } from '../outbox/stored';

interface SaleBody {
  orderId?: string;
  handOver?: boolean;
}

const draftIdOf = ({ memo }: Entry): string | undefined => (memo as { draftId?: string } | undefined)?.draftId;

/** Brings the sales that still wait into line with another entry's answer. Gives the entries that stay. */
export function followAnswer(entries: Entry[], answered: Entry, answer: unknown): Entry[] {
  const waits = ({ name, state }: Entry): boolean => name === 'recordSale' && state !== 'sent';

  // The signal went as the cart was being stored, and she sold it meanwhile: that sale finishes this order.
  if (answered.name === 'createOrder' && draftIdOf(answered)) {
    const sale = entries.find((entry) => waits(entry) && draftIdOf(entry) === draftIdOf(answered));
    if (!sale) return entries;
    (sale.request.body as SaleBody).orderId = (answer as Order).id;
    return entries.filter(({ key }) => key !== answered.key);
  }

  // A count saw the units gone that she had handed over before it.
  if (answered.group === 'counts') {
    const { productId } = answered.request.body as { productId: string };
    const position = entries.findIndex(({ key }) => key === answered.key);
    for (const sale of entries.slice(0, Math.max(position, 0)).filter(waits)) {
      if ((sale.request.body as SaleBody).handOver)
        sale.takes = sale.takes?.filter((each) => each.productId !== productId);
    }
  }
  return entries;
}
