import { contactInputSchema, type Contact } from '@direct-sales/contract';
import { fieldOfSearch } from '@direct-sales/domain';
import { Badge, Button, Card, Grow, IconButton, Inline, PickerField, Sheet } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ContactPicker, useAppForm } from '../../../components';
import { ContactBasics } from '../../../components/contacts/ContactBasics';
import { TwinsCard } from '../../../components/contacts/TwinsCard';
import { useTwins } from '../../../components/contacts/use-twins';
import { WALK_UP } from '../../../components/order-words';
import { randomId } from '../../../device/random-id';
import { useIsOffline } from '../../../store';
import type { Guest } from '../../../store/drafts';
import { DeliveryChoice } from './DeliveryChoice';
import { withCustomer } from './starting';
import type { OpenDraft } from './use-draft';
import { useWaitingGuests } from './use-waiting-guests';

/** Who the sale is for, and how the goods reach her. */
export function SaleCard({ open, partyTitle }: { open: OpenDraft; partyTitle?: string }): ReactElement {
  const { customer, partyId } = open.draft;
  const [picking, setPicking] = useState(false);
  const [adding, setAdding] = useState<{ searched: string }>();
  const offline = useIsOffline();
  const choose = (chosen: Contact | Guest | null): void => open.change((draft) => withCustomer(draft, chosen));

  function add(searched: string): void {
    setPicking(false);
    setAdding({ searched });
  }

  return (
    <Card>
      {partyId && <Badge icon="party-popper" tone="info" label={partyTitle ?? 'Party order'} />}
      <Inline gap="xs" wrap={false}>
        <Grow>
          <PickerField
            label="Customer"
            value={customer?.name ?? WALK_UP}
            hint={customer && !customer.contactId ? 'Joins your contacts with this order.' : undefined}
            onPress={() => setPicking(true)}
          />
        </Grow>
        <IconButton icon="account-plus-outline" label="New customer" onPress={() => add('')} />
      </Inline>
      <DeliveryChoice open={open} />
      <ContactPicker
        visible={picking}
        title="Choose the customer"
        none={{ label: WALK_UP, onPick: () => choose(null) }}
        onPick={choose}
        onNew={offline ? add : undefined}
        onClose={() => setPicking(false)}
      />
      {adding && <GuestSheet {...adding} onAdd={choose} onClose={() => setAdding(undefined)} />}
    </Card>
  );
}

/** A new customer waits in the draft until the order is sent, so this needs no connection. */
function GuestSheet(props: {
  searched: string;
  onAdd: (chosen: Contact | Guest) => void;
  onClose: () => void;
}): ReactElement {
  function choose(chosen: Contact | Guest): void {
    props.onAdd(chosen);
    props.onClose();
  }

  const form = useAppForm({
    schema: contactInputSchema,
    defaultValues: { name: '', phone: '', email: '', [fieldOfSearch(props.searched)]: props.searched },
    onSubmit: (details) => choose({ ...details, guestId: randomId() }),
  });
  const { twins, same, save } = useTwins(form, undefined, useWaitingGuests());
  return (
    <Sheet visible title="New customer" onClose={form.guarded(props.onClose)}>
      <ContactBasics form={form} autoFocus />
      <TwinsCard twins={twins} verb="Use" onChoose={choose} />
      {!same && <Button label="Add customer" onPress={save} />}
    </Sheet>
  );
}
