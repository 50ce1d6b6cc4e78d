import type { ReactElement } from 'react';
import { z } from 'zod';
import { ModalScreen } from '../../../components';
import { HostedPage } from '../../../device/HostedPage';

const cardMessage = z.object({ cardToken: z.string().min(1) });

interface Props {
  title: string;
  subtitle?: string;
  url: string;
  /** The card page has turned a card into a token. Its details never reach the app. */
  onCard?: (cardToken: string) => void;
  onClose: () => void;
}

/** One of the gateway's own pages, over the screen. */
export function GatewayPage({ url, onCard, ...frame }: Props): ReactElement {
  function listen(message: unknown): void {
    const { data } = cardMessage.safeParse(message);
    if (data) onCard?.(data.cardToken);
  }

  return (
    <ModalScreen visible {...frame}>
      <HostedPage url={url} title={frame.title} onMessage={listen} />
    </ModalScreen>
  );
}
