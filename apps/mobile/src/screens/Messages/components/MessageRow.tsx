import type { OutgoingMessage } from '@direct-sales/contract';
import { Button, Grow, IconButton, Inline, ListRow, Text, type BadgeProps } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useSending } from '../use-sending';

const STATUSES: Record<Exclude<OutgoingMessage['status'], 'ready'>, BadgeProps> = {
  queued: { label: 'Waiting to be e-mailed', tone: 'warning' },
  mailing: { label: 'Being e-mailed', tone: 'warning' },
  mailed: { label: 'E-mailed', tone: 'success' },
  sentByHand: { label: 'Sent by you', tone: 'success' },
  dismissed: { label: 'Not sent', tone: 'neutral' },
};

/** A message, with the ways to send it while it waits. A tap unfolds its text. */
export function MessageRow({ message }: { message: OutgoingMessage }): ReactElement {
  const { name, status, problem, email, phone } = message;
  const { ways, opened, notYet, mark, marking } = useSending(message);
  const [unfolded, setUnfolded] = useState(false);
  const ready = status === 'ready';

  const send = (
    <Inline wrap>
      {ways.map((way) => (
        <Button key={way.label} compact variant="outlined" {...way} accessibilityLabel={`${way.label}: ${name}`} />
      ))}
    </Inline>
  );
  const ask = (
    <Inline>
      <Grow>
        <Text variant="strong">Did it go?</Text>
      </Grow>
      <Button compact variant="text" label="Not yet" onPress={notYet} />
      <Button compact icon="check" label="I sent it" loading={marking} onPress={() => mark('sentByHand')} />
    </Inline>
  );
  const dismiss = (
    <IconButton icon="close" tone="neutral" label={`Do not send to ${name}`} onPress={() => mark('dismissed')} />
  );
  const restore = (status === 'sentByHand' || status === 'dismissed') && (
    <IconButton icon="undo" label={`Send to ${name} again`} onPress={() => mark('ready')} />
  );

  return (
    <ListRow
      icon={email ? 'email' : 'message-text'}
      title={name}
      subtitle={message.subject}
      badges={ready ? undefined : [STATUSES[status]]}
      trailing={ready ? dismiss : restore}
      below={ready && (opened ? ask : send)}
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
