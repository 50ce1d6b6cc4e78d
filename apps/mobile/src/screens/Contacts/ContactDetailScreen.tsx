import type { Contact } from '@direct-sales/contract';
import { Button, Grow, Inline } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Loaded, OrderRow, PagedList, Screen, useDates } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { usePages, useRead } from '../../store';
import { ContactSummary } from './components/ContactSummary';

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

  return (
    <Screen
      title="Contact"
      body="plain"
      actions={[{ icon: 'pencil-outline', label: 'Edit', onPress: () => navigation.navigate('ContactEditor', params) }]}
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
    </Screen>
  );
}
