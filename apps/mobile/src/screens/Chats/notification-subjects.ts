import type { Notification, Reminder } from '@direct-sales/contract';
import type { IconName, Tone } from '@direct-sales/ui-kit';
import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Subject } from '../../device/push-service';
import { useAppNavigation } from '../../navigation/hooks';
import type { StackParams } from '../../navigation/types';

interface Kind {
  about: 'conversation' | 'invoice' | 'order' | 'party' | 'credit' | 'coupon' | 'followUps';
  icon: IconName;
  tone: Tone;
}

export const NOTIFICATION_KINDS: Record<Notification['kind'], Kind> = {
  chatMessage: { about: 'conversation', icon: 'chat', tone: 'accent' },
  invoiceOverdue: { about: 'invoice', icon: 'file-clock', tone: 'danger' },
  invoicePaid: { about: 'invoice', icon: 'file-check', tone: 'success' },
  orderPlaced: { about: 'order', icon: 'cart', tone: 'info' },
  paymentReported: { about: 'order', icon: 'cash-check', tone: 'success' },
  paymentSettled: { about: 'order', icon: 'credit-card', tone: 'info' },
  paymentProblem: { about: 'order', icon: 'credit-card-remove', tone: 'danger' },
  stockShort: { about: 'order', icon: 'alert', tone: 'warning' },
  rsvp: { about: 'party', icon: 'party-popper', tone: 'info' },
  creditExpiring: { about: 'credit', icon: 'timer-sand', tone: 'warning' },
  couponOverused: { about: 'coupon', icon: 'ticket-percent', tone: 'warning' },
};

const KINDS: Record<Notification['kind'] | Reminder['kind'], Pick<Kind, 'about'>> = {
  ...NOTIFICATION_KINDS,
  followUpsDue: { about: 'followUps' },
  partySoon: { about: 'party' },
  invoiceDue: { about: 'invoice' },
};

/** Opens what a notification is about. */
export function useOpenSubject(): (subject: Subject) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ kind, refId }) => {
      const { about } = KINDS[kind];
      // Pushed, so that a chat that is open keeps what she was typing in it.
      const open = <Name extends keyof StackParams>(name: Name, params: StackParams[Name]): void =>
        navigation.dispatch(StackActions.push(name, params));
      if (about === 'conversation') open('Conversation', { conversationId: refId });
      else if (about === 'invoice') open('InvoiceDetail', { invoiceId: refId });
      else if (about === 'order') open('OrderDetail', { orderId: refId });
      else if (about === 'credit') open('CreditLedger', { contactId: refId });
      else if (about === 'coupon') open('CouponEditor', { couponId: refId });
      else if (about === 'followUps') open('FollowUps', undefined);
      else open('PartyDetail', { partyId: refId });
    },
    [navigation],
  );
}
