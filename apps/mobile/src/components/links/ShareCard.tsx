import { Button, Card, Grow, Inline, Notice, Stack, Text, useToast } from '@direct-sales/ui-kit';
import type { ReactElement, ReactNode } from 'react';
import { openMail, openText } from '../../device/reach-out';
import { useShare } from '../use-share';
import { describeReach } from './reach';

interface Props {
  link: { url: string; urlIsPublic: boolean };
  /** What goes before the address in a message, and heads an e-mail. */
  subject: string;
  to?: { email: string | null; phone: string | null };
  /** In place of the buttons that share, e-mail and text it, where a message about it is written already. */
  ways?: ReactNode;
}

/** A public page's address, with the ways to pass it on. */
export function ShareCard({ link: { url, urlIsPublic }, subject, to, ways }: Props): ReactElement {
  const { copy, share } = useShare();
  const toast = useToast();
  const message = `${subject}: ${url}`;
  const noApp = (): void => toast('This device has no app for that. Copy the link instead.', { tone: 'danger' });
  const mail = (): void => void openMail(to?.email ?? '', subject, message).catch(noApp);
  const text = (): void => void openText(to?.phone ?? '', message).catch(noApp);
  const copyLink = { icon: 'content-copy', label: 'Copy link', onPress: () => copy(url) } as const;
  const rows = [
    [copyLink, { icon: 'share-variant-outline', label: 'Share', onPress: () => share(message) }],
    [
      { icon: 'email-outline', label: 'E-mail', onPress: mail },
      { icon: 'message-text-outline', label: 'Text', onPress: text },
    ],
  ] as const;

  return (
    <Card>
      <Stack gap="sm">
        {ways}
        <Text selectable tone="secondary">
          {url}
        </Text>
        {(ways ? [[copyLink] as const] : rows).map((buttons) => (
          <Inline key={buttons[0].label}>
            {buttons.map((button) => (
              <Grow key={button.label}>
                <Button {...button} compact variant="outlined" />
              </Grow>
            ))}
          </Inline>
        ))}
        {!urlIsPublic && <Notice tone="warning" message={describeReach(url)} />}
      </Stack>
    </Card>
  );
}
