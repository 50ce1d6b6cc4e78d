import type { Contact, PartySummary } from '@direct-sales/contract';
import { isRequest, type Order } from '@direct-sales/domain';
import { Chip, Inline } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ContactPicker } from '../../../components';
import { WALK_UP } from '../../../components/order-words';
import { PartyPicker } from '../../../components/parties/PartyField';
import { useAppNavigation } from '../../../navigation/hooks';
import { useWrite } from '../../../store';
import { useShowChange } from '../use-show-change';

/** Its customer and its party, which can be named or changed at any time, and the records that it belongs with. */
export function RelatedRecords({ order }: { order: Order }): ReactElement {
  const { id, contactId, partyId, invoiceId, splitWith } = order;
  const { push } = useAppNavigation();
  const showChange = useShowChange();
  const update = useWrite('updateOrder');
  const [picking, setPicking] = useState(false);
  const giveTo = (contact: Contact | null): void =>
    update.run(
      { params: { id }, body: { contactId: contact?.id ?? null } },
      showChange(contact ? `It is ${contact.name}’s order now` : 'It is a walk-up sale now'),
    );
  const [moving, setMoving] = useState(false);
  function moveTo(party: PartySummary | null): void {
    setMoving(false);
    update.run(
      { params: { id }, body: { partyId: party?.id ?? null } },
      showChange(party ? `It is an order of ${party.title} now` : 'It is no party’s order now'),
    );
  }

  return (
    <Inline wrap>
      {contactId && <Chip icon="account" label="Contact" onPress={() => push('ContactDetail', { contactId })} />}
      {partyId && <Chip icon="party-popper" label="Party" onPress={() => push('PartyDetail', { partyId })} />}
      {invoiceId && <Chip icon="file-document" label="Invoice" onPress={() => push('InvoiceDetail', { invoiceId })} />}
      {splitWith && (
        <Chip
          icon="call-split"
          label={`Split with #${splitWith.number}`}
          onPress={() => push('OrderDetail', { orderId: splitWith.id })}
        />
      )}
      {!isRequest(order) && (
        <Chip
          icon="account-edit"
          label={contactId ? 'Change customer' : 'Name the customer'}
          onPress={() => setPicking(true)}
        />
      )}
      {order.frozen && order.status !== 'cancelled' && (
        <Chip
          icon="swap-horizontal"
          label={partyId ? 'Change party' : 'Add to a party'}
          onPress={() => setMoving(true)}
        />
      )}
      {moving && <PartyPicker onPick={moveTo} onClose={() => setMoving(false)} />}
      <ContactPicker
        visible={picking}
        title="Choose the customer"
        none={contactId && !invoiceId ? { label: WALK_UP, onPick: () => giveTo(null) } : undefined}
        onPick={giveTo}
        onClose={() => setPicking(false)}
      />
    </Inline>
  );
}
