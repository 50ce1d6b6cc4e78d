import { ApiError } from '@direct-sales/api-client';
import { blankOrder, type Order } from '@direct-sales/domain';
import { onePage, sampleConversation, sampleProduct, type FakeChat } from '@direct-sales/stand-ins';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { push } from '../../device/push';
import { press, renderScreen, type, wait } from '../../test/render-app';

const ID = 'conversation-1';
const AT = '2026-03-02T15:00:00.000Z';
const chat = (): FakeChat => (jest.requireActual('../../__mocks__/socket.io-client').chats as FakeChat[]).at(-1)!;

async function happen(event: () => void) {
  act(event);
  await wait();
}

function openConversation() {
  return renderScreen('Conversation', {
    params: { conversationId: ID },
    answers: {
      getConversation: () => sampleConversation({ unread: chat().unreadIn(ID) }),
      listChatMessages: () => onePage(...chat().messagesOf(ID).reverse()),
      listCoupons: onePage(),
      listProducts: onePage(sampleProduct()),
    },
  });
}

test('the list shows an unread count as soon as a message comes', async () => {
  await renderScreen('Chats', {
    answers: { listConversations: () => onePage(sampleConversation({ unread: chat().unreadIn(ID) })) },
  });
  expect(screen.queryByText('1 unread')).toBeNull();
  await happen(() => chat().visitorSays(ID, 'Hello'));
  expect(screen.getByText('1 unread')).toBeTruthy();
});

test('sends are blocked while reconnecting, and what came meanwhile shows and is read afterwards', async () => {
  await openConversation();
  await happen(() => chat().setReachable(false));
  type('Message', 'Are you there?');
  expect(screen.getByText(/^Reconnecting/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await happen(() => chat().visitorSays(ID, 'Missed you'));
  await happen(() => chat().setReachable(true));
  await wait();
  expect(screen.getByText('Missed you')).toBeTruthy();
  expect(chat().unreadIn(ID)).toBe(0);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Are you there?');
});

test('a message whose answer was lost goes again after the reconnect, and is stored once', async () => {
  await openConversation();
  chat().losingAnswers = true;
  type('Message', 'Only once');
  await press('Send');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Only once');

  chat().losingAnswers = false;
  await happen(() => chat().setReachable(false));
  await happen(() => chat().setReachable(true));
  expect(chat().received.filter(({ name }) => name === 'message')).toHaveLength(2);
  expect(chat().messages).toMatchObject([{ text: 'Only once' }]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a cart change goes to the server at once, and a refused one is taken back', async () => {
  await openConversation();
  const order: Order = blankOrder({ id: 'order-1', number: 1, kind: 'customer', createdAt: AT });
  chat().answers['cart:update'] = ({ orderId }) => {
    if (orderId) throw new ApiError(409, { code: 'staleOrder', message: 'Changed somewhere else.' });
    return order;
  };
  fireEvent.press(screen.getByRole('tab', { name: 'Cart' }));
  await press('Add products');
  await press(/^Rose lip balm/);
  await press('Increase Rose lip balm');
  expect(chat().received.map(({ payload }) => payload)).toMatchObject([
    { orderId: null, lines: [{ qty: 1 }] },
    { orderId: 'order-1', lines: [{ qty: 2 }] },
  ]);
  expect(screen.getByText('Changed somewhere else.')).toBeTruthy();
  await press('Done');
  expect(screen.getByRole('tab', { name: 'Cart $20.00' })).toBeTruthy();
});

describe('push', () => {
  const paid = {
    id: 'n1',
    kind: 'invoicePaid',
    refId: 'invoice-1',
    text: 'Invoice #1 is paid',
    read: false,
    at: AT,
  } as const;
  const permission = jest.mocked(Notifications.getPermissionsAsync);
  const granted = permission.getMockImplementation();
  afterEach(() => permission.mockImplementation(granted));

  test('an event becomes a notification of the phone and a toast', async () => {
    await renderScreen('Home');
    await happen(() => chat().emit('notification', paid));
    expect(await push.register()).toMatch(/^local-/);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ content: expect.objectContaining({ body: paid.text }) }),
    );
    expect(screen.getByText(paid.text)).toBeTruthy();
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test('another chat opens from its toast, and what she was typing waits for her', async () => {
    await openConversation();
    type('Message', 'Half a thought');
    await happen(() => chat().emit('notification', { ...paid, kind: 'chatMessage', refId: 'conversation-2' }));
    await press('Open');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    await press('Back');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('a denied permission gives no token, and Home shows the banner', async () => {
    permission.mockResolvedValue({ granted: false, canAskAgain: false } as never);
    await renderScreen('Home');
    expect(await push.register()).toBeNull();
    expect(screen.getByText(/Notifications are off/)).toBeTruthy();
  });

  test('the list marks what she sees as read, and keeps its badge meanwhile', async () => {
    let read = false;
    const api = await renderScreen('Notifications', {
      answers: { listNotifications: () => onePage({ ...paid, read }), readNotifications: () => void (read = true) },
    });
    await wait();
    expect(api.callsTo('readNotifications')).toHaveLength(1);
    expect(screen.getByText('New')).toBeTruthy();
  });
});
