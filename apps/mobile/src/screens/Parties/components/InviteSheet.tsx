import type { Party } from '@direct-sales/contract';
import { Button, Sheet, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates, useShare } from '../../../components';

export function InviteSheet({ party, onClose }: { party: Party; onClose: () => void }): ReactElement {
  const dates = useDates();
  const { copy, share } = useShare();
  const { title, startsAt, rsvpUrl } = party;
  const invitation = `You’re invited to ${title} on ${dates.date(startsAt)} at ${dates.time(startsAt)}. Will you come? ${rsvpUrl}`;
  return (
    <Sheet visible title="Invite guests" subtitle="Each answer joins the list and your contacts." onClose={onClose}>
      <Text selectable>{invitation}</Text>
      <Button icon="share-variant" label="Share invitation" onPress={() => share(invitation)} />
      <Button variant="outlined" icon="content-copy" label="Copy link" onPress={() => copy(rsvpUrl)} />
    </Sheet>
  );
}
