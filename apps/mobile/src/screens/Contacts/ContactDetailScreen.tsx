import type { Contact } from '@direct-sales/contract';
import { Button, Grow, Inline } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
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
  const params = { contactId: contact.id };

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
      <ContactSummary contact={contact} />
    </Screen>
  );
}
