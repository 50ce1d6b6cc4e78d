import type { CatalogItem, Contact } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { cartFromLines, cartFromOrder, EMPTY_CART, withoutRewards } from '../../../components/cart';
import type { BuilderParams } from '../../../navigation/params/selling';
import type { Draft, Guest } from '../../../store/drafts';

/** The records that the builder's params name. */
export interface Sources {
  order?: Order;
  copied?: Order;
  contact?: Contact;
  product?: CatalogItem;
  party?: { title: string; type: string };
}

/** A product from the catalog joins a draft only while she is plainly still working on it. */
const STILL_AT_WORK_MS = 15 * 60_000;

/** The draft that opening the builder with these params carries on with. `drafts` come latest first. */
export function findDraft(drafts: readonly Draft[], params: BuilderParams, now: number): Draft | undefined {
  const { orderId, partyId, contactId, productId } = params;
  if (orderId) return drafts.find(({ order }) => order?.id === orderId);

  const unsent = drafts.filter((draft) => !draft.order && draft.partyId === (partyId ?? null));
  if (partyId && contactId) return unsent.find(({ customer }) => customer?.contactId === contactId);
  if (productId && !contactId) return unsent.find(({ updatedAt }) => now - Date.parse(updatedAt) < STILL_AT_WORK_MS);
  return undefined;
}

function customerOf({ contactId, contactName }: Order): Draft['customer'] {
  return contactId ? { contactId, name: contactName ?? '' } : null;
}

/** Gives a draft to a contact, a guest or nobody. The previous customer's address and rewards do not come along. */
export function withCustomer(draft: Draft, chosen: Contact | Guest | null): Draft {
  const contact = chosen && 'id' in chosen ? chosen : null;
  if (contact && contact.id === draft.customer?.contactId) return draft;
  const address = contact?.address ?? (draft.customer ? null : draft.cart.address);
  const customer = contact ? { contactId: contact.id, name: contact.name } : chosen;
  return { ...draft, customer, cart: { ...withoutRewards(draft.cart), address } };
}

/** The draft before she has changed anything. */
export function startingDraft(id: string, params: BuilderParams, sources: Sources): Draft {
  const { partyId, contactId, contactName } = params;
  const { order, copied, contact, party } = sources;
  const blank: Draft = {
    id,
    cart: { ...EMPTY_CART, handOver: party?.type === 'inPerson' },
    customer: null,
    partyId: partyId ?? null,
    delivery: partyId || order || copied ? undefined : 'usual',
    order: null,
    totalCents: 0,
    updatedAt: '',
  };
  if (order) {
    const stored = { id: order.id, number: order.number, revision: order.revision };
    return { ...blank, cart: cartFromOrder(order), customer: customerOf(order), partyId: order.partyId, order: stored };
  }
  if (copied) {
    const lines = copied.lines.map((line) => ({
      ...line,
      id: undefined,
      ownPrice: false,
      discount: null,
      halfPriceQty: 0,
    }));
    const cart = { ...cartFromLines(lines), handOver: copied.handOver, address: copied.address };
    return { ...blank, cart, customer: customerOf(copied) };
  }
  if (contact) return withCustomer(blank, contact);
  return { ...blank, customer: contactId && contactName ? { contactId, name: contactName } : null };
}
