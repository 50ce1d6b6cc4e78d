import type { Contact } from '@direct-sales/contract';
import { Button, Grow, Inline, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ContactPicker, Loaded, OrderRow, PagedList, Screen, useDates } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { usePages, useRead } from '../../store';
import { ContactSummary } from './components/ContactSummary';
import { MergeSheet } from './components/MergeSheet';
import { useDeleteContacts } from './use-delete-contacts';

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>): ReactElement {
  const contact = useRead('getContact', { params: { id: route.params.contactId } });
  return (
    <Loaded read={contact} screenTitle="Contact">
      {(data) => <ContactDetail contact={data} />}
    </Loaded>
  );
}

function ContactDetail({ contact }: { contact: Contact }): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const params = { contactId: contact.id };
  const orders = usePages('listOrders', { query: params });
  const [toast, deleteContacts] = [useToast(), useDeleteContacts()];
  const [picking, setPicking] = useState(false);
  const [twin, setTwin] = useState<Contact | null>(null);
  const remove = (): void => deleteContacts([contact], (kept) => kept.length === 0 && navigation.goBack());
  const pickTwin = (other: Contact): void =>
    other.id === contact.id
      ? toast('Choose another contact to merge with this one.', { tone: 'info' })
      : setTwin(other);

  return (
    <Screen
      title="Contact"
      body="plain"
      actions={[{ icon: 'pencil-outline', label: 'Edit', onPress: () => navigation.navigate('ContactEditor', params) }]}
      menu={[
        { label: 'Merge with another contact', icon: 'merge', onPress: () => setPicking(true) },
        { label: 'Delete contact', icon: 'trash-can-outline', destructive: true, onPress: remove },
      ]}
      footer={
        <Inline>
          <Grow>
            <Button
              variant="outlined"
              label="New invoice"
              onPress={() => navigation.navigate('InvoiceEditor', params)}
            />
          </Grow>
          <Grow>
            <Button icon="cart-plus" label="New sale" onPress={() => navigation.navigate('OrderBuilder', params)} />
          </Grow>
        </Inline>
      }
    >
      <PagedList
        pages={orders}
        header={<ContactSummary contact={contact} />}
        keyOf={(order) => order.id}
        sectionOf={(order) => dates.dayHeading(order.createdAt)}
        renderItem={(order) => <OrderRow order={order} title={`Order #${order.number}`} />}
        empty={{
          icon: 'clipboard-text-outline',
          title: 'No orders yet',
          message: 'What you sell to this contact shows here.',
        }}
      />
      <ContactPicker visible={picking} title="Merge with" onPick={pickTwin} onClose={() => setPicking(false)} />
      {twin && (
        <MergeSheet
          pair={[contact, twin]}
          onMerged={({ id }) => id !== contact.id && navigation.replace('ContactDetail', { contactId: id })}
          onClose={() => setTwin(null)}
        />
      )}
    </Screen>
  );
}
