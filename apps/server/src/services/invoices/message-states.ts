import type { Invoice } from '@direct-sales/contract';
import { groupBy } from '@direct-sales/domain';
import type { Books } from '../../db/books';

type State = Invoice['messageState'];

/** A look-up of what became of the messages about some invoices, since a `sent` invoice may have reached nobody. */
export async function loadMessageStates(books: Books, ids: string[]): Promise<(id: string) => State> {
  const query = books.select('outbox').select(['refId', 'status']).distinct().where('refId', 'in', ids);
  const byInvoice = groupBy(ids.length > 0 ? await query.execute() : [], ({ refId }) => refId);
  return (id) => {
    const statuses = new Set(byInvoice.get(id)?.map(({ status }) => status));
    if (statuses.has('ready')) return 'ready';
    if (statuses.has('mailed') || statuses.has('sentByHand')) return 'sent';
    return statuses.has('queued') || statuses.has('mailing') ? 'mailing' : 'none';
  };
}
