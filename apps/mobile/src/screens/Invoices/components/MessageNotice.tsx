import type { OutgoingMessage } from '@direct-sales/contract';
import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useRead } from '../../../store';

const ASK_AGAIN_MS = 3000;

const isUnderWay = ({ status }: OutgoingMessage): boolean => status === 'queued' || status === 'mailing';

/** What truly became of the invoice's latest message: mailed, on its way, or waiting for her. */
export function MessageNotice({ invoiceId }: { invoiceId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const dates = useDates();
  const message = useRead(
    'listOutbox',
    { query: { refId: invoiceId, limit: 1 } },
    { pollMs: ASK_AGAIN_MS, pollWhile: ({ items }) => items.some(isUnderWay) },
  ).data?.items[0];

  if (!message) return null;
  const { name, email, status, problem, sentAt } = message;
  if (status === 'ready') {
    return (
      <Notice
        tone="warning"
        title="Waiting in Ready to send"
        message={`${problem ?? 'It was not mailed.'} Send it to ${name} from your own mail or text app.`}
        action={{ label: 'Send it now', onPress: () => navigation.navigate('ReadyToSend') }}
      />
    );
  }
  const when = sentAt && dates.dateTime(sentAt);
  const texts: Record<Exclude<OutgoingMessage['status'], 'ready'>, string> = {
    queued: `Being mailed to ${email}.`,
    mailing: `Being mailed to ${email}.`,
    mailed: `Mailed to ${email} on ${when}.`,
    sentByHand: `You sent it to ${name} on ${when}.`,
    dismissed: `You chose not to send the last message to ${name}.`,
  };
  return <Notice tone={sentAt ? 'success' : 'info'} message={texts[status]} />;
}
