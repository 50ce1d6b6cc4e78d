import type { Invoice, OutgoingMessage } from '@direct-sales/contract';
import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { ShareCard } from '../../../components/links/ShareCard';
import { useRead, useUser } from '../../../store';
import { SendButtons } from '../../Messages/components/SendButtons';
import { useSending } from '../../Messages/use-sending';

const ASK_AGAIN_MS = 3000;

const isUnderWay = ({ status }: OutgoingMessage): boolean => status === 'queued' || status === 'mailing';

function MessageNotice({ message }: { message: OutgoingMessage }): ReactElement {
  const { name, email, status, problem, sentAt } = message;
  const dates = useDates();
  if (status === 'ready') {
    const advice = `Send it to ${name} from your own mail or text app.`;
    return (
      <Notice tone="warning" title="Waiting in Ready to send" message={problem ? `${problem} ${advice}` : advice} />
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

function Ways({ message }: { message: OutgoingMessage }): ReactElement {
  return <SendButtons name={message.name} sending={useSending(message)} />;
}

/** What truly became of an unpaid invoice's latest message, and the ways to send it now or again. */
export function InvoiceMessage({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { displayName } = useUser();
  const messages = useRead(
    'listOutbox',
    { query: { refId: invoice.id, limit: 1 } },
    { pollMs: ASK_AGAIN_MS, pollWhile: ({ items }) => items.some(isUnderWay) },
  ).data;
  if (!messages) return null;
  const [message] = messages.items;
  return (
    <>
      {message && <MessageNotice message={message} />}
      <ShareCard
        link={invoice}
        subject={`Invoice #${invoice.number} from ${displayName}`}
        ways={message && <Ways message={message} />}
      />
    </>
  );
}
