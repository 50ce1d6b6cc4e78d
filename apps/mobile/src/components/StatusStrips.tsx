import { Icon, Inline, makeStyles, Notice, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppSelector, useIsOffline } from '../store';
import { OutboxNotice } from './OutboxNotice';

/** The practice-account mark, the offline banner and the outbox's word, which every screen carries. */
export function StatusStrips(): ReactElement {
  const styles = useStyles();
  const offline = useIsOffline();
  const signedIn = useAppSelector(({ session }) => session.active !== null);
  const practice = useAppSelector(({ session }) => session.active?.user.practice);
  const offlineMessage = signedIn
    ? 'You are offline. Showing what is saved.'
    : 'You are offline, or the server is not answering. Check your connection and the server address.';

  return (
    <>
      {practice && (
        <Inline gap="xs" justify="center" style={styles.practice}>
          <Icon name="flask-outline" size={14} tone="accent" />
          <Text variant="label" tone="accent" maxFontSizeMultiplier={1.3}>
            Practice account · no real money
          </Text>
        </Inline>
      )}
      {offline && <Notice banner tone="warning" icon="cloud-off-outline" message={offlineMessage} />}
      <OutboxNotice />
    </>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  practice: { paddingVertical: 3, backgroundColor: tones.accent.soft },
}));
