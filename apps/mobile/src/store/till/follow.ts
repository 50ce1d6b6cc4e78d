import type { Order } from '@direct-sales/domain';
import type { Entry } from '../outbox/stored';

interface SaleBody {
  orderId?: string;
  handOver?: boolean;
}

const draftIdOf = ({ memo }: Entry): string | undefined => (memo as { draftId?: string } | undefined)?.draftId;

/** The writes that she made to an order while this entry was still making it. They name it by its draft's id. */
export function writesBehind(entries: Entry[], making: Entry | undefined): Entry[] {
  const draftId = making?.name === 'createOrder' && draftIdOf(making);
  return draftId ? entries.filter(({ request, state }) => state === 'waiting' && request.params?.id === draftId) : [];
}

/** Brings what still waits into line with another entry's answer. Gives the entries that stay. */
export function followAnswer(entries: Entry[], answered: Entry, answer: unknown): Entry[] {
  const waits = ({ name, state }: Entry): boolean => name === 'recordSale' && state !== 'sent';

  for (const write of writesBehind(entries, answered)) {
    const { id } = answer as Order;
    write.request.params = { ...write.request.params, id };
    write.subject = `/orders/${id}`;
  }

  // The word that an order was saved with nothing paid is out of date.
  if (answered.name === 'payOrder') {
    const { id } = (answer as { order: Order }).order;
    return entries.filter((entry) => entry.name !== 'createOrder' || (entry.answer as Order | undefined)?.id !== id);
  }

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
