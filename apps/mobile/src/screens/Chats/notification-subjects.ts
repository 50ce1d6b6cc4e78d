import type { Notification } from '@direct-sales/contract';
import type { IconName, Tone } from '@direct-sales/ui-kit';
import { useCallback } from 'react';
import { useAppNavigation } from '../../navigation/hooks';

interface Kind {
  about: 'conversation' | 'invoice' | 'order' | 'party';
  icon: IconName;
  tone: Tone;
}

export const NOTIFICATION_KINDS: Record<Notification['kind'], Kind> = {
  chatMessage: { about: 'conversation', icon: 'chat', tone: 'accent' },
  invoiceOverdue: { about: 'invoice', icon: 'file-clock', tone: 'danger' },
  invoicePaid: { about: 'invoice', icon: 'file-check', tone: 'success' },
  orderPlaced: { about: 'order', icon: 'cart', tone: 'info' },
  paymentSettled: { about: 'order', icon: 'credit-card', tone: 'info' },
  stockShort: { about: 'order', icon: 'alert', tone: 'warning' },
  rsvp: { about: 'party', icon: 'party-popper', tone: 'info' },
};

/** Opens what a notification is about. */
export function useOpenSubject(): (notification: Notification) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ kind, refId }) => {
      const { about } = NOTIFICATION_KINDS[kind];
      if (about === 'conversation') navigation.navigate('Conversation', { conversationId: refId });
      else if (about === 'invoice') navigation.navigate('InvoiceDetail', { invoiceId: refId });
      else if (about === 'order') navigation.navigate('OrderDetail', { orderId: refId });
      else navigation.navigate('PartyDetail', { partyId: refId });
    },
    [navigation],
  );
}
