import type { Contact, PartyHost } from '@direct-sales/contract';
import { Card, FieldMessage, IconButton, Inline, ListRow, SectionHeader, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ContactPicker, useFormField } from '../../../components';
import type { PartyFormState } from './use-party-form';

/** The hosts, in an order that she can change. */
export function HostsField({
  form,
  hosts,
}: {
  form: PartyFormState;
  hosts: Pick<PartyHost, 'contactId' | 'name'>[];
}): ReactElement {
  const toast = useToast();
  const { value: ids, onChange, error } = useFormField(form, 'hostIds');
  const [added, setAdded] = useState<Record<string, string>>({});
  const [picking, setPicking] = useState(false);
  const names = { ...added, ...Object.fromEntries(hosts.map((host) => [host.contactId, host.name])) };

  function add({ id, name }: Contact): void {
    if (ids.includes(id)) return toast(`${name} is already a host of this party.`, { tone: 'info' });
    setAdded({ ...added, [id]: name });
    onChange([...ids, id]);
  }

  function moveUp(id: string, index: number): void {
    const others = ids.filter((other) => other !== id);
    onChange([...others.slice(0, index - 1), id, ...others.slice(index - 1)]);
  }

  return (
    <>
      <SectionHeader plain title="Hosts" />
      <Card flush>
        {ids.map((id, index) => (
          <ListRow
            key={id}
            icon="account"
            title={names[id] ?? ''}
            subtitle={index === 0 && ids.length > 1 ? 'First host: gets any odd cent' : null}
            trailing={
              <Inline gap="none">
                {index > 0 && (
                  <IconButton icon="arrow-up" label={`Move ${names[id]} up`} onPress={() => moveUp(id, index)} />
                )}
                <IconButton
                  icon="close"
                  tone="neutral"
                  label={`Remove ${names[id]}`}
                  onPress={() => onChange(ids.filter((other) => other !== id))}
                />
              </Inline>
            }
          />
        ))}
        <ListRow icon="account-plus" iconTone="primary" title="Add a host" onPress={() => setPicking(true)} />
      </Card>
      <FieldMessage error={error} />
      <ContactPicker visible={picking} title="Choose a host" onPick={add} onClose={() => setPicking(false)} />
    </>
  );
}
