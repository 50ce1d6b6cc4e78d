import { SegmentedFilter, type EmptyStateProps } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, Screen, useDates } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { usePages } from '../../store';
import { MessageRow } from './components/MessageRow';

const VIEWS = [
  { value: 'ready', label: 'To send' },
  { value: 'history', label: 'History' },
] as const;

export function ReadyToSendScreen({ navigation }: ScreenProps<'ReadyToSend'>): ReactElement {
  const dates = useDates();
  const [view, setView] = useState<'ready' | 'history'>('ready');
  const messages = usePages('listOutbox', { query: { ready: view === 'ready' } });
  const empty: EmptyStateProps = {
    icon: 'send-check-outline',
    title: view === 'ready' ? 'Nothing to send' : 'Nothing sent yet',
    message: 'Invoices and reminders that are not e-mailed for you wait here for your own mail or text app.',
    action: { icon: 'plus', label: 'New invoice', onPress: () => navigation.navigate('InvoiceEditor') },
  };

  return (
    <Screen
      title="Ready to send"
      body="plain"
      toolbar={<SegmentedFilter label="Show" options={VIEWS} value={view} onChange={setView} />}
    >
      <PagedList
        pages={messages}
        keyOf={(message) => message.id}
        sectionOf={(message) => dates.dayHeading(message.createdAt)}
        renderItem={(message) => <MessageRow key={message.id} message={message} onOpened={() => setView('ready')} />}
        empty={empty}
      />
    </Screen>
  );
}
