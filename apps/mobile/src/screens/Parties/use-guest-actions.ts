import type { Party, RsvpResponse } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { useActionSheet, useConfirm, useToast, type MenuAction } from '@direct-sales/ui-kit';
import { useAppNavigation } from '../../navigation/hooks';
import { useWrite } from '../../store';
import type { Attendee } from './attendees';
import { useOpenCart } from './use-open-cart';
import { isOpen } from './use-party-stage';

const ANSWERS = [
  { response: 'yes', label: 'Mark as coming', icon: 'check' },
  { response: 'maybe', label: 'Mark as maybe', icon: 'help' },
  { response: 'no', label: 'Mark as not coming', icon: 'close' },
] as const;

interface GuestActions {
  /** Reminds one guest, or all who said yes or maybe. */
  remind: (contactId?: string) => void;
  showMenu: (attendee: Attendee, contactId: string) => void;
}

export function useGuestActions(party: Party): GuestActions {
  const { id } = party;
  const navigation = useAppNavigation();
  const [toast, confirm, showActions] = [useToast(), useConfirm(), useActionSheet()];
  const { startCart } = useOpenCart(id);
  const [addGuest, removeGuest, remindGuests] = [
    useWrite('addGuest'),
    useWrite('removeGuest'),
    useWrite('remindGuests'),
  ];
  const answer = (contactId: string, response: RsvpResponse): void =>
    addGuest.run({ params: { id }, body: { contactId, response } });

  function remind(contactId?: string): void {
    remindGuests.run({ params: { id }, body: { contactId } }, ({ queued, ready }) => {
      const parts = [
        queued > 0 && `${countOf(queued, 'reminder')} will go by e-mail.`,
        ready > 0 && `${countOf(ready, 'reminder is', 'reminders are')} ready for you to send.`,
      ];
      const action = { label: ready > 0 ? 'Send' : 'See', onPress: () => navigation.navigate('ReadyToSend') };
      toast(parts.filter(Boolean).join(' ') || 'Reminders were already made in the last hour.', { action });
    });
  }

  async function remove(name: string, contactId: string): Promise<void> {
    const message = 'The contact and any orders stay. The guest’s private link stops working.';
    if (await confirm({ title: `Take ${name} off the list?`, message, confirmLabel: 'Take off', destructive: true })) {
      removeGuest.run({ params: { id, contactId } });
    }
  }

  function showMenu({ name, rsvp }: Attendee, contactId: string): void {
    const expected = isOpen(party) && rsvp !== undefined && rsvp.response !== 'no';
    const others = ANSWERS.filter(({ response }) => response !== rsvp?.response);
    const actions: (MenuAction | false)[] = [
      { label: 'Start another cart', icon: 'cart-plus', onPress: () => startCart(contactId, name) },
      {
        label: 'Book a party',
        icon: 'calendar-heart',
        onPress: () => navigation.push('PartyEditor', { bookedFromId: id, hostId: contactId, hostName: name }),
      },
      ...others.map(({ response, ...action }) => ({ ...action, onPress: () => answer(contactId, response) })),
      expected && { label: 'Send a reminder', icon: 'bell-outline', onPress: () => remind(contactId) },
      {
        label: 'Open contact',
        icon: 'account-outline',
        onPress: () => navigation.push('ContactDetail', { contactId }),
      },
      rsvp !== undefined && {
        label: 'Take off the list',
        icon: 'account-remove-outline',
        destructive: true,
        onPress: () => void remove(name, contactId),
      },
    ];
    showActions({ title: name, actions: actions.filter((action) => action !== false) });
  }

  return { remind, showMenu };
}
