import type { Party } from '@direct-sales/contract';
import { ChoiceChips, Sheet } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ShareCard } from '../../../components/links/ShareCard';
import { useRead } from '../../../store';

/** Each host's private link, which is hers alone. */
export function HostPageSheet({ party, onClose }: { party: Party; onClose: () => void }): ReactElement {
  const { hosts, title, urlIsPublic } = party;
  const [hostId, setHostId] = useState(hosts[0]?.contactId);
  const host = hosts.find(({ contactId }) => contactId === hostId);
  const { data: contact } = useRead('getContact', hostId ? { params: { id: hostId } } : null);
  const subtitle = 'Party sales, the next tier and what she has to spend. No guest’s details.';

  return (
    <Sheet visible title="Host’s page" subtitle={subtitle} onClose={onClose}>
      {hosts.length > 1 && (
        <ChoiceChips
          label="Each host has her own"
          options={hosts.map(({ contactId, name }) => ({ value: contactId, label: name }))}
          value={hostId}
          onChange={setHostId}
        />
      )}
      {host && (
        <ShareCard
          link={{ url: host.pageUrl, urlIsPublic }}
          subject={`Follow ${title} and your host rewards`}
          to={contact?.id === hostId ? contact : undefined}
        />
      )}
    </Sheet>
  );
}
