import type { ApiAnswer } from '@direct-sales/api-client';
import { countOf } from '@direct-sales/domain';
import { Card, ListRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import { useWaitingMarks } from '../../FollowUps/waiting-marks';
import { DeliveriesSheet } from './DeliveriesSheet';

/** The wholesale cart, and whatever else is waiting for her, one tap away. */
export function HomeShortcuts({ counts }: { counts?: ApiAnswer<'getHome'> }): ReactElement {
  const navigation = useAppNavigation();
  const [choosing, setChoosing] = useState(false);
  const {
    wholesaleCartProducts: toOrder,
    wholesaleOrdersDue: due = 0,
    requests = 0,
    reportedPayments = 0,
    messagesToSend = 0,
    unreadNotifications = 0,
  } = counts ?? {};
  const followUpsDue = (counts?.followUpsDue ?? 0) + useWaitingMarks().dueChange;
  const onlyOrderId = due === 1 ? counts?.firstWholesaleOrderDueId : null;

  function receive(orderId: string): void {
    setChoosing(false);
    navigation.navigate('Receive', { orderId });
  }

  return (
    <Card flush>
      {requests + reportedPayments > 0 && (
        <ListRow
          chevron
          icon="cart-arrow-down"
          title="Requests"
          subtitle={[
            requests && `${countOf(requests, 'order')} to answer`,
            reportedPayments && `${countOf(reportedPayments, 'payment')} to record`,
          ]
            .filter(Boolean)
            .join(', ')}
          onPress={() => navigation.navigate('Requests')}
        />
      )}
      <ListRow
        chevron
        icon="phone-outline"
        title="Follow-ups"
        subtitle={followUpsDue > 0 ? `${followUpsDue} due today` : counts && 'None due today'}
        onPress={() => navigation.navigate('FollowUps')}
      />
      <ListRow
        chevron
        icon="cart-outline"
        title="Wholesale cart"
        subtitle={toOrder ? `${countOf(toOrder, 'product')} to order` : counts && 'Nothing to order'}
        onPress={() => navigation.navigate('WholesaleCart')}
      />
      {due > 0 && (
        <ListRow
          chevron
          icon="package-down"
          title="Receive a delivery"
          subtitle={`${countOf(due, 'wholesale order')} on the way`}
          onPress={() => (onlyOrderId ? receive(onlyOrderId) : setChoosing(true))}
        />
      )}
      {messagesToSend > 0 && (
        <ListRow
          chevron
          icon="send-outline"
          title="Ready to send"
          subtitle={`${countOf(messagesToSend, 'message')} waiting`}
          onPress={() => navigation.navigate('ReadyToSend')}
        />
      )}
      {unreadNotifications > 0 && (
        <ListRow
          chevron
          icon="bell-ring-outline"
          title={countOf(unreadNotifications, 'new notification')}
          onPress={() => navigation.navigate('Notifications')}
        />
      )}
      <ListRow
        chevron
        icon="receipt-text-plus-outline"
        title="Add an expense"
        onPress={() => navigation.navigate('ExpenseEditor')}
      />
      {choosing && <DeliveriesSheet onPick={receive} onClose={() => setChoosing(false)} />}
    </Card>
  );
}
