import { useMemo } from 'react';
import type { BuilderParams } from '../../../navigation/params/selling';
import { useIsOffline, useRead, type Read } from '../../../store';
import type { Draft } from '../../../store/drafts';
import type { Sources } from './starting';

const byId = (id: string | null | undefined) => (id ? { params: { id } } : null);

/** Reads what the builder needs, as one read. A kept draft waits for nothing but a product that is to be added. */
export function useSources(params: BuilderParams, kept: Draft | undefined): Read<Sources> {
  const offline = useIsOffline();
  const { orderId, copyOf, productId, partyId } = params;
  const order = useRead('getOrder', byId(kept?.order?.id ?? orderId));
  const copied = useRead('getOrder', byId(copyOf));
  const party = useRead('getParty', byId(kept ? kept.partyId : (order.data?.partyId ?? partyId)));
  const contactId = kept ? kept.customer?.contactId : ((order.data ?? copied.data)?.contactId ?? params.contactId);
  const contact = useRead('getContact', byId(contactId));
  const product = useRead('getProduct', byId(productId));

  const needed: (Read<unknown> | false | '' | undefined)[] = [productId && product];
  const needsContact = params.contactId && !(offline && params.contactName);
  if (!kept) needed.push(orderId && order, copyOf && copied, needsContact && contact, partyId && !offline && party);
  const missing = needed.find((read) => read && read.data === undefined);

  const data = useMemo(
    () => ({ order: order.data, copied: copied.data, contact: contact.data, product: product.data, party: party.data }),
    [order.data, copied.data, contact.data, product.data, party.data],
  );
  return missing ? { ...missing, data: undefined } : { ...order, data, error: undefined };
}
