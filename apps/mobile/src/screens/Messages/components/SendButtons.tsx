import { Button, Grow, Inline, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import type { Sending } from '../use-sending';

/** The ways to send a message to someone, or, once she has been to another app with it, whether it went. */
export function SendButtons({ name, sending }: { name: string; sending: Sending }): ReactElement {
  const { ways, opened, notYet, mark, marking } = sending;
  if (opened) {
    return (
      <Inline wrap>
        <Grow>
          <Text variant="strong">Did it go?</Text>
        </Grow>
        <Button compact variant="text" label="Not yet" onPress={notYet} />
        <Button compact icon="check" label="I sent it" loading={marking} onPress={() => mark('sentByHand')} />
      </Inline>
    );
  }
  return (
    <Inline wrap>
      {ways.map((way) => (
        <Button key={way.label} compact variant="outlined" {...way} accessibilityLabel={`${way.label}: ${name}`} />
      ))}
    </Inline>
  );
}
