import type { Party } from '@direct-sales/contract';
import { Sheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { ShareCard } from '../../../components/links/ShareCard';

export function InviteSheet({ party, onClose }: { party: Party; onClose: () => void }): ReactElement {
  const dates = useDates();
  const { title, startsAt, rsvpUrl, urlIsPublic } = party;
  return (
    <Sheet visible title="Invite guests" subtitle="Each answer joins the list and your contacts." onClose={onClose}>
      <ShareCard
        link={{ url: rsvpUrl, urlIsPublic }}
        subject={`You’re invited to ${title}, ${dates.date(startsAt)} at ${dates.time(startsAt)}`}
      />
    </Sheet>
  );
}
