import type { Contact, Party, RsvpResponse } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { useActionSheet, useConfirm, useToast, type MenuAction } from '@direct-sales/ui-kit';
import { useAppNavigation } from '../../navigation/hooks';
import { useIsOffline, useWrite } from '../../store';
import type { Attendee } from './attendees';
import { useOpenCart } from './use-open-cart';

const ANSWERS = [
  { response: 'yes', label: 'Mark as coming', icon: 'check' },
  { response: 'maybe', label: 'Mark as maybe', icon: 'help' },
  { response: 'no', label: 'Mark as not coming', icon: 'close' },
] as const;

interface GuestActions {
  add: (contact: Contact) => void;
  /** Reminds one guest, or all who said yes or maybe. */
  remind: (contactId?: string) => void;
  showMenu: (attendee: Attendee, contactId: string) => void;
}

export function useGuestActions({ id, status }: Party): GuestActions {
  const navigation = useAppNavigation();
  const [toast, confirm, showActions] = [useToast(), useConfirm(), useActionSheet()];
  const offline = useIsOffline();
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

  function showMenu({ name, rsvps }: Attendee, contactId: string): void {
    const expected = status !== 'completed' && rsvps.some(({ response }) => response !== 'no');
    const others = ANSWERS.filter(({ response }) => !rsvps[0] || rsvps.some((rsvp) => rsvp.response !== response));
    const actions: (MenuAction | false)[] = [
      { label: 'Start another cart', icon: 'cart-plus', onPress: () => startCart(contactId, name) },
      ...others.map(({ response, ...action }) => ({ ...action, onPress: () => answer(contactId, response) })),
      expected && { label: 'Send a reminder', icon: 'bell-outline', onPress: () => remind(contactId) },
      {
        label: 'Open contact',
        icon: 'account-outline',
        onPress: () => navigation.push('ContactDetail', { contactId }),
      },
      rsvps.length > 0 && {
        label: 'Take off the list',
        icon: 'account-remove-outline',
        destructive: true,
        onPress: () => void remove(name, contactId),
      },
    ];
    showActions({ title: name, actions: actions.filter((action) => action !== false) });
  }

  // With no connection the list cannot change, but a cart can be built, and it puts her on the board.
  return {
    add: (contact) => (offline ? startCart(contact.id, contact.name) : answer(contact.id, 'yes')),
    remind,
    showMenu,
  };
}
