import type { OutgoingMessage } from '@direct-sales/contract';
import { IconButton, ListRow, Text, type BadgeProps } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useSending } from '../use-sending';
import { SendButtons } from './SendButtons';

const STATUSES: Record<Exclude<OutgoingMessage['status'], 'ready'>, BadgeProps> = {
  queued: { label: 'Waiting to be e-mailed', tone: 'warning' },
  mailing: { label: 'Being e-mailed', tone: 'warning' },
  mailed: { label: 'E-mailed', tone: 'success' },
  sentByHand: { label: 'Sent by you', tone: 'success' },
  dismissed: { label: 'Not sent', tone: 'neutral' },
};

/** A message, with the ways to send it while it waits. A tap unfolds its text. */
export function MessageRow({ message, onOpened }: { message: OutgoingMessage; onOpened: () => void }): ReactElement {
  const { name, status, problem, email, phone } = message;
  const sending = useSending(message, onOpened);
  const { mark, again } = sending;
  const [unfolded, setUnfolded] = useState(false);
  const ready = status === 'ready';

  const dismiss = (
    <IconButton icon="close" tone="neutral" label={`Do not send to ${name}`} onPress={() => mark('dismissed')} />
  );
  const restore = status !== 'queued' && status !== 'mailing' && (
    <IconButton icon="send-outline" label={`Send to ${name} again`} onPress={again} />
  );

  return (
    <ListRow
      icon={email ? 'email' : 'message-text'}
      title={name}
      subtitle={message.subject}
      badges={ready ? undefined : [STATUSES[status]]}
      trailing={ready ? dismiss : restore}
      below={ready && <SendButtons name={name} sending={sending} />}
      onPress={() => setUnfolded(!unfolded)}
    >
      {ready && problem && (
        <Text variant="caption" tone="warning">
          {problem}
        </Text>
      )}
      {unfolded && <Text>{[[email, phone].filter(Boolean).join(' · '), message.text].join('\n\n').trim()}</Text>}
    </ListRow>
  );
}
