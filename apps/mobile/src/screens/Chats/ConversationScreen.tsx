import { actionObstacle } from '@direct-sales/domain';
import { MAX_MESSAGE_LENGTH, type Conversation } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { Notice, SegmentedFilter, TextField } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ContactPicker, Loaded, Screen, useLeaveGuard } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead, useWrite } from '../../store';
import { useChatWrite } from '../../store/chat/hooks';
import { CartPanel, CartPanelFooter } from './components/CartPanel';
import { ConnectionNotice } from './components/ConnectionNotice';
import { MessageList } from './components/MessageList';
import { useLiveCart } from './use-live-cart';
import { useModeration } from './use-moderation';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const conversation = useRead('getConversation', { params: { id: route.params.conversationId } });
  return (
    <Loaded read={conversation} screenTitle="Chat">
      {(data) => <OpenConversation key={data.id} conversation={data} />}
    </Loaded>
  );
}

function OpenConversation({ conversation }: { conversation: Conversation }): ReactElement {
  const { id: conversationId, contactId, contactName, partyTitle, unread } = conversation;
  const navigation = useAppNavigation();
  const cart = useLiveCart(conversation);
  const update = useWrite('updateConversation');
  const { toggle, remove } = useModeration(conversation);
  const [panel, setPanel] = useState<'messages' | 'cart'>('messages');
  const [typed, setTyped] = useState('');
  const [linking, setLinking] = useState(false);
  useLeaveGuard(typed.trim() !== '' || cart.unsent);

  const message = useChatWrite('message', conversationId);
  const link = useChatWrite('cart:link', conversationId);

  function send(): void {
    const text = typed;
    // What she has typed since then stays.
    if (text.trim())
      message.run({ text }, () => setTyped((now) => (now.startsWith(text) ? now.slice(text.length) : now)));
  }
  const linkTo = (id: string | null): void => update.run({ params: { id: conversationId }, body: { contactId: id } });
  const { order, editor } = cart;
  const totalCents = order && actionObstacle(order, 'edit') ? order.totalCents : editor.totals.totalCents;

  return (
    <Screen
      title={conversation.visitorName}
      subtitle={[partyTitle ?? 'Sales page', contactName].filter(Boolean).join(' · ')}
      body={panel === 'cart' ? 'scroll' : 'plain'}
      menu={[
        {
          icon: 'account-search',
          label: contactId ? 'Change contact' : 'Link to a contact',
          onPress: () => setLinking(true),
        },
        ...(contactId
          ? [
              {
                icon: 'account' as const,
                label: 'Open contact',
                onPress: () => navigation.navigate('ContactDetail', { contactId }),
              },
            ]
          : []),
        ...(order
          ? [
              {
                icon: 'receipt-text' as const,
                label: 'Open order',
                onPress: () => navigation.navigate('OrderDetail', { orderId: order.id }),
              },
            ]
          : []),
        toggle,
        remove,
      ]}
      notice={<ConnectionNotice />}
      toolbar={
        <SegmentedFilter
          label="Panel"
          options={[
            { value: 'messages', label: 'Messages', count: panel === 'cart' && unread > 0 ? unread : undefined },
            { value: 'cart', label: editor.cart.lines.length > 0 ? `Cart ${formatMoney(totalCents)}` : 'Cart' },
          ]}
          value={panel}
          onChange={setPanel}
        />
      }
      footer={
        conversation.blocked ? (
          <Notice message="You blocked this visitor, so the chat has ended." action={toggle} />
        ) : panel === 'cart' ? (
          <CartPanelFooter cart={cart} link={{ ...link, send: () => link.run({}, () => setPanel('messages')) }} />
        ) : (
          <TextField
            label="Message"
            value={typed}
            onChange={setTyped}
            maxLength={MAX_MESSAGE_LENGTH}
            multiline
            action={{ icon: 'send', label: 'Send', onPress: send, disabled: message.blocked, loading: message.busy }}
          />
        )
      }
    >
      {panel === 'cart' ? <CartPanel cart={cart} /> : <MessageList conversation={conversation} />}
      <ContactPicker
        visible={linking}
        title={`Who is ${conversation.visitorName}?`}
        onPick={({ id }) => linkTo(id)}
        none={contactId ? { label: 'No contact', onPick: () => linkTo(null) } : undefined}
        onClose={() => setLinking(false)}
      />
    </Screen>
  );
}
