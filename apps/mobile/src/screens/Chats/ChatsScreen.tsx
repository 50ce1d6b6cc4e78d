import type { Conversation } from '@direct-sales/contract';
import { ListRow, SegmentedFilter } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { PagedList, Screen, useDates } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useIsOffline, putRead, useAppDispatch, usePages } from '../../store';
import { ConnectionNotice } from './components/ConnectionNotice';
import { PushOffer } from './components/PushOffer';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
] as const;

const BLOCKED = { label: 'Blocked', tone: 'danger' } as const;

export function ChatsScreen({ navigation, route }: ScreenProps<'Chats'>): ReactElement {
  const offline = useIsOffline();
  const dispatch = useAppDispatch();
  const dates = useDates();
  const unread = route.params?.filter === 'unread';
  const conversations = usePages(
    'listConversations',
    { query: unread ? { unread } : {} },
    { offline: (rows) => rows.filter((row) => !unread || row.unread > 0).sort(latestFirst) },
  );
  const salesPage = { icon: 'storefront-outline', onPress: () => navigation.navigate('SalesPage') } as const;

  function open(conversation: Conversation): void {
    dispatch(putRead('getConversation', { params: { id: conversation.id } }, conversation));
    navigation.navigate('Conversation', { conversationId: conversation.id });
  }

  return (
    <Screen
      title="Chats"
      body="plain"
      actions={[{ ...salesPage, label: 'Sales page' }]}
      notice={
        !offline && (
          <>
            <ConnectionNotice />
            <PushOffer />
          </>
        )
      }
      toolbar={
        <SegmentedFilter
          options={FILTERS}
          value={unread ? 'unread' : 'all'}
          onChange={(filter) => navigation.setParams({ filter: filter === 'all' ? undefined : filter })}
        />
      }
    >
      <PagedList
        pages={conversations}
        keyOf={({ id }) => id}
        sectionOf={({ lastMessageAt }) => dates.dayHeading(lastMessageAt)}
        renderItem={(conversation) => (
          <ListRow
            icon="chat"
            iconTone={conversation.unread > 0 ? 'accent' : 'neutral'}
            title={conversation.visitorName}
            subtitle={conversation.lastText ?? 'No messages yet'}
            badges={[{ label: conversation.partyTitle ?? 'Sales page' }, ...(conversation.blocked ? [BLOCKED] : [])]}
            figure={conversation.unread > 0 ? `${conversation.unread} unread` : undefined}
            figureTone="accent"
            caption={dates.time(conversation.lastMessageAt)}
            onPress={() => open(conversation)}
          />
        )}
        empty={{
          icon: 'chat-outline',
          title: unread ? 'No unread chats' : 'No chats yet',
          message: 'Customers start a chat from your sales page or from a party’s RSVP page.',
          action: { ...salesPage, label: 'Share your sales page' },
        }}
      />
    </Screen>
  );
}

function latestFirst(a: Conversation, b: Conversation): number {
  return b.lastMessageAt.localeCompare(a.lastMessageAt);
}
