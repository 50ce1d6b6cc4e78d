import type { MessageOutcome, OutgoingMessage } from '@direct-sales/contract';
import { useActionSheet, useToast, type Action } from '@direct-sales/ui-kit';
import { useShare } from '../../components';
import { openMail, openText } from '../../device/reach-out';
import { useIsOffline, useWrite } from '../../store';

export interface Sending {
  /** The ways that it can go: by text, by e-mail, or through any other app. */
  ways: Action[];
  /** She has been to another app with it. Only she knows whether it went. */
  opened: boolean;
  notYet: () => void;
  /** Offers the ways for one that has left the list. What went before stays on record. */
  again: () => void;
  mark: (outcome: MessageOutcome) => void;
  marking: boolean;
}

const DONE = { sentByHand: 'Marked as sent', dismissed: 'It will not be sent', ready: 'Back among those to send' };

export function useSending(
  { id, name, email, phone, status, openedAt }: OutgoingMessage,
  onOpened?: () => void,
): Sending {
  const toast = useToast();
  const showActions = useActionSheet();
  const offline = useIsOffline();
  const { share } = useShare();
  const openMessage = useWrite('openMessage');
  const markMessage = useWrite('markMessage');
  const params = { id };
  const makeReady = (): void => markMessage.run({ params, body: { status: 'ready' } });

  // The server writes it afresh, since the amount or the address may have changed since it was listed.
  const through = (open: (message: OutgoingMessage) => Promise<void> | void) => (): void => {
    if (offline) return toast('You are offline. Sending needs a connection.', { tone: 'danger' });
    openMessage.run({ params }, (message) => {
      onOpened?.();
      Promise.resolve(open(message)).catch(() => {
        toast('This device has no app for that. Use Share.', { tone: 'danger' });
        markMessage.run({ params: { id: message.id }, body: { status: 'ready' } });
      });
    });
  };

  function mark(outcome: MessageOutcome): void {
    const onUndo = status === 'ready' ? makeReady : undefined;
    markMessage.run({ params, body: { status: outcome } }, () => toast(DONE[outcome], { onUndo }));
  }

  const text = through((message) => openText(message.phone ?? '', message.text));
  const mail = through((message) => openMail(message.email ?? '', message.subject, message.text));
  const ways: Action[] = [];
  if (phone) ways.push({ label: 'Text', icon: 'message-text-outline', onPress: text });
  if (email) ways.push({ label: 'E-mail', icon: 'email-outline', onPress: mail });
  ways.push({ label: 'Share', icon: 'share-variant', onPress: through((message) => share(message.text)) });

  const again = (): void => showActions({ title: `Send to ${name} again`, actions: ways });
  return {
    ways,
    again,
    opened: status === 'ready' && openedAt !== null,
    notYet: makeReady,
    mark,
    marking: markMessage.busy,
  };
}
