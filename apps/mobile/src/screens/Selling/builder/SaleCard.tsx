import { contactInputSchema, type Contact } from '@direct-sales/contract';
import { Badge, Button, Card, PickerField, Sheet } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ContactPicker, useAppForm } from '../../../components';
import { ContactBasics } from '../../../components/contacts/ContactBasics';
import { useIsOffline } from '../../../store';
import type { Guest } from '../../../store/drafts';
import { DeliveryChoice } from './DeliveryChoice';
import { withCustomer } from './starting';
import type { OpenDraft } from './use-draft';

const WALK_UP = 'Walk-up sale';

/** Who the sale is for, and how the goods reach her. */
export function SaleCard({ open, partyTitle }: { open: OpenDraft; partyTitle?: string }): ReactElement {
  const { customer, partyId } = open.draft;
  const offline = useIsOffline();
  const [picking, setPicking] = useState(false);
  const [guestName, setGuestName] = useState<string>();
  const choose = (chosen: Contact | Guest | null): void => open.change((draft) => withCustomer(draft, chosen));

  function startGuest(typedName: string): void {
    setPicking(false);
    setGuestName(typedName);
  }

  return (
    <Card>
      {partyId && <Badge icon="party-popper" tone="info" label={partyTitle ?? 'Party order'} />}
      <PickerField
        label="Customer"
        value={customer?.name ?? WALK_UP}
        hint={customer && !customer.contactId ? 'Joins your contacts with this order.' : undefined}
        onPress={() => setPicking(true)}
      />
      <DeliveryChoice editor={open.editor} />
      <ContactPicker
        visible={picking}
        title="Choose the customer"
        none={{ label: WALK_UP, onPick: () => choose(null) }}
        {...(offline && { onNew: startGuest })}
        onPick={choose}
        onClose={() => setPicking(false)}
      />
      {guestName !== undefined && (
        <GuestSheet name={guestName} onAdd={choose} onClose={() => setGuestName(undefined)} />
      )}
    </Card>
  );
}

/** A new customer with no connection: she waits in the draft until the order is sent. */
function GuestSheet(props: { name: string; onAdd: (guest: Guest) => void; onClose: () => void }): ReactElement {
  const form = useAppForm({
    schema: contactInputSchema,
    defaultValues: { name: props.name, phone: '', email: '' },
    onSubmit(guest) {
      props.onAdd(guest);
      props.onClose();
    },
  });
  return (
    <Sheet visible title="New contact" subtitle="Saved with the order" onClose={form.guarded(props.onClose)}>
      <ContactBasics form={form} autoFocus={!props.name} />
      <Button label="Add contact" onPress={form.submit} />
    </Sheet>
  );
}
