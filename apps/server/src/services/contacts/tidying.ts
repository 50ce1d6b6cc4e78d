import { MAX_NOTE_LENGTH, type Contact, type ContactStatus, type Deletions } from '@direct-sales/contract';
import { combineCards, Conflict, describeCredit, InvalidInput } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { settleRewards } from '../credits/automatic';
import { OPEN_STATUSES } from '../orders/order-rows';
import { withdrawRepeats } from '../parties/notices';
import { isOpen, loadHostedParties, storeParty } from '../parties/party-rows';
import { newContact, storeContacts } from './contact-rows';
import { followRename, loadContact } from './contacts';
import { moveReferences, releaseReferences } from './references';

/** Of two statuses, a merged contact gets the one that comes first here. */
const STATUSES: ContactStatus[] = ['host', 'customer', 'lead', 'inactive'];

function keepNameAlone(tx: Transaction, { id, name, createdAt }: Contact, mergedIntoId: string | null): Promise<void> {
  return storeContacts(tx, [{ ...newContact(tx, { name }), id, createdAt }], { deletedAt: tx.now, mergedIntoId });
}

export async function mergeContacts(tx: Transaction, keptId: string, goneId: string): Promise<Contact> {
  const [kept, gone] = [await loadContact(tx, keptId), await loadContact(tx, goneId)];
  if (keptId === goneId) throw new InvalidInput('contactId', 'Choose another contact to merge with this one.');
  const merged: Contact = {
    ...kept,
    ...combineCards(kept, gone),
    taxRateId: kept.taxRateId ?? gone.taxRateId,
    status: STATUSES.find((status) => status === kept.status || status === gone.status) ?? kept.status,
    creditBalanceCents: kept.creditBalanceCents + gone.creditBalanceCents,
    halfPriceItems: kept.halfPriceItems + gone.halfPriceItems,
  };
  if ((merged.note?.length ?? 0) > MAX_NOTE_LENGTH) {
    throw new Conflict('notesTooLong', 'Their notes are too long to keep together. Shorten one, and merge again.');
  }
  await storeContacts(tx, [merged]);
  await keepNameAlone(tx, gone, keptId);
  await moveReferences(tx, goneId, keptId);
  await withdrawRepeats(tx, keptId);
  if (merged.name !== kept.name) await followRename(tx, merged);
  for (const party of await loadHostedParties(tx, goneId)) {
    const hostIds = [...new Set(party.hostIds.map((id) => (id === goneId ? keptId : id)))];
    await settleRewards(tx, await storeParty(tx, { ...party, hostIds }), 'Two hosts were one person');
  }
  return loadContact(tx, keptId);
}

/** Why she cannot be deleted, if she cannot. */
async function obstacleTo(tx: Transaction, contact: Contact): Promise<string | null> {
  const { id, name, creditBalanceCents: amountCents, halfPriceItems } = contact;
  const orders = tx.select('orders').select('number').where('contactId', '=', id);
  const open = await orders.where('status', 'in', OPEN_STATUSES).limit(1).executeTakeFirst();
  if (open) return `${name} has an open order, #${open.number}. Finish or cancel it first.`;
  if (amountCents !== 0 || halfPriceItems !== 0) {
    return `${name} has a host credit balance of ${describeCredit({ amountCents, halfPriceItems })}. Clear it first.`;
  }
  const hosted = (await loadHostedParties(tx, id)).find(isOpen);
  return hosted ? `${name} is hosting ${hosted.title}. Complete it, call it off or change its host first.` : null;
}

/** Deletes those who can go, and says why each of the others stays. */
export async function deleteContacts(tx: Transaction, ids: readonly string[]): Promise<Deletions> {
  const result: Deletions = { deleted: 0, kept: [] };
  for (const id of new Set(ids)) {
    const contact = await loadContact(tx, id);
    const reason = await obstacleTo(tx, contact);
    if (reason) {
      result.kept.push({ id, reason });
      continue;
    }
    await releaseReferences(tx, id);
    await keepNameAlone(tx, contact, null);
    result.deleted += 1;
  }
  return result;
}

export async function deleteContact(tx: Transaction, id: string): Promise<void> {
  const [kept] = (await deleteContacts(tx, [id])).kept;
  if (kept) throw new Conflict('contactInUse', kept.reason);
}
