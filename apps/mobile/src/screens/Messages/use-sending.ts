import type { MessageOutcome, OutgoingMessage } from '@direct-sales/contract';
import { useToast, type Action } from '@direct-sales/ui-kit';
import { useState } from 'react';
import { useShare } from '../../components';
import { openMail, openText } from '../../device/reach-out';
import { useIsOffline, useWrite } from '../../store';

interface Sending {
  /** The ways that it can go: by text, by e-mail, or through any other app. */
  ways: Action[];
  /** She has been to another app with it. Only she knows whether it went. */
  opened: boolean;
  notYet: () => void;
  mark: (outcome: MessageOutcome) => void;
  marking: boolean;
}

const DONE = { sentByHand: 'Marked as sent', dismissed: 'It will not be sent', ready: 'Back among those to send' };

export function useSending({ id, email, phone, subject, text, status }: OutgoingMessage): Sending {
  const toast = useToast();
  const offline = useIsOffline();
  const { share } = useShare();
  const markMessage = useWrite('markMessage');
  const [opened, setOpened] = useState(false);

  const through = (open: () => Promise<void> | void) => (): void => {
    // A saved copy may be out of date: the invoice paid, or the party moved.
    if (offline) return toast('You are offline. Sending needs a connection.', { tone: 'danger' });
    Promise.resolve(open()).then(
      () => setOpened(true),
      () => toast('This device has no app for that. Use Share.', { tone: 'danger' }),
    );
  };

  function mark(outcome: MessageOutcome): void {
    const onUndo = status === 'ready' ? () => markMessage.run({ params: { id }, body: { status } }) : undefined;
    markMessage.run({ params: { id }, body: { status: outcome } }, () => toast(DONE[outcome], { onUndo }));
  }

  const ways: Action[] = [];
  if (phone) ways.push({ label: 'Text', icon: 'message-text-outline', onPress: through(() => openText(phone, text)) });
  if (email)
    ways.push({ label: 'E-mail', icon: 'email-outline', onPress: through(() => openMail(email, subject, text)) });
  ways.push({ label: 'Share', icon: 'share-variant', onPress: through(() => share(text)) });

  return { ways, opened, notYet: () => setOpened(false), mark, marking: markMessage.busy };
}
