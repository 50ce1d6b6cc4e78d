import type { Party, PartySummary, RsvpResponse } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { Button, ChoiceChips, List, ListRow, SearchField, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded, ModalScreen, PagedList, useSearch } from '../../../components';
import { describeDetails } from '../../../components/contacts/ContactRow';
import { NewContactRow } from '../../../components/contacts/NewContactRow';
import { useContacts } from '../../../components/contacts/use-contacts';
import { PartyPicker } from '../../../components/parties/PartyField';
import { useIsOffline, useRead, useWrite } from '../../../store';
import { attendeesOf } from '../attendees';
import { useOpenCart } from '../use-open-cart';

const ANSWERS = [
  { value: 'yes', label: 'Coming' },
  { value: 'maybe', label: 'Maybe' },
] as const;

interface Person {
  id: string;
  name: string;
  email?: string | null;
  phone?: string | null;
}

interface EarlierGuestsProps {
  earlier: PartySummary;
  renderItem: (person: Person) => ReactElement;
  onAll: (people: Person[]) => void;
}

/** Everyone who was at another party: its hosts, its guest list and those who bought there. */
function EarlierGuests({ earlier, renderItem, onAll }: EarlierGuestsProps): ReactElement {
  const guests = useRead('getGuestList', { params: { id: earlier.id } });
  return (
    <Loaded read={guests}>
      {(list) => {
        const people = attendeesOf(earlier, list, []).map(({ key, name, rsvp }) => ({ ...rsvp, id: key, name }));
        const header = <ListRow icon="select-all" iconTone="primary" title="Everyone" onPress={() => onAll(people)} />;
        return <List items={people} keyOf={({ id }) => id} renderItem={renderItem} header={header} />;
      }}
    </Loaded>
  );
}

interface GuestPickerProps {
  party: Party;
  /** The contacts who are at the party already. */
  listedIds: string[];
  onClose: () => void;
}

/** Ticks any number of guests, from her contacts or from an earlier party. */
export function GuestPicker({ party, listedIds, onClose }: GuestPickerProps): ReactElement {
  const toast = useToast();
  const offline = useIsOffline();
  const search = useSearch();
  const contacts = useContacts(search.q);
  const addGuests = useWrite('addGuests');
  const { startCart } = useOpenCart(party.id);
  const [chosen, setChosen] = useState<Person[]>([]);
  const [response, setResponse] = useState<RsvpResponse>('yes');
  const [earlier, setEarlier] = useState<PartySummary | 'picking' | null>(null);
  const isChosen = ({ id }: Person): boolean => chosen.some((person) => person.id === id);
  const choose = (people: Person[]): void =>
    setChosen([...chosen, ...people.filter((person) => !isChosen(person) && !listedIds.includes(person.id))]);

  function renderItem(person: Person): ReactElement {
    const listed = listedIds.includes(person.id);
    return (
      <ListRow
        icon="account"
        title={person.name}
        subtitle={listed ? 'Already on the list' : describeDetails(person)}
        disabled={listed}
        selected={isChosen(person)}
        onPress={() => (isChosen(person) ? setChosen(chosen.filter(({ id }) => id !== person.id)) : choose([person]))}
      />
    );
  }

  function add(): void {
    const body = { contactIds: chosen.map(({ id }) => id), response };
    addGuests.run({ params: { id: party.id }, body }, ({ added }) => {
      toast(`${countOf(added, 'guest')} added.`);
      onClose();
    });
  }

  // With no connection the list cannot change, but a cart can be built, and it puts her on the board.
  function sell({ id, name }: Person): void {
    onClose();
    startCart(id, name);
  }

  const [only] = chosen.length === 1 ? chosen : [];
  const source = earlier === 'picking' ? null : earlier;
  const footer =
    offline && only ? (
      <Button icon="cart-plus" label={`Start a cart for ${only.name}`} onPress={() => sell(only)} />
    ) : (
      <>
        <ChoiceChips label="Add them as" hideLabel options={ANSWERS} value={response} onChange={setResponse} />
        <Button
          label={`Add ${countOf(chosen.length, 'guest')}`}
          loading={addGuests.busy}
          disabledReason={offline ? 'With no connection, choose one guest to start her cart.' : null}
          onPress={add}
        />
      </>
    );

  return (
    <ModalScreen
      visible
      title="Add guests"
      subtitle={source ? `From ${source.title}` : undefined}
      onClose={onClose}
      toolbar={
        source ? (
          <Button variant="text" label="Show all contacts" onPress={() => setEarlier(null)} />
        ) : (
          <SearchField label="Search contacts" {...search.field} />
        )
      }
      footer={chosen.length > 0 ? footer : null}
    >
      {source ? (
        <EarlierGuests earlier={source} renderItem={renderItem} onAll={choose} />
      ) : (
        <PagedList
          pages={contacts}
          keyOf={({ id }) => id}
          renderItem={renderItem}
          filtered={search.q !== undefined}
          empty={{ icon: 'account-multiple-outline', title: 'No contacts yet', message: 'Add the first one above.' }}
          header={
            <>
              <NewContactRow searched={search.field.value.trim()} onChosen={(contact) => choose([contact])} />
              <ListRow
                chevron
                icon="party-popper"
                iconTone="primary"
                title="From an earlier party"
                onPress={() => setEarlier('picking')}
              />
            </>
          }
        />
      )}
      {earlier === 'picking' && <PartyPicker required onPick={setEarlier} onClose={() => setEarlier(null)} />}
    </ModalScreen>
  );
}
