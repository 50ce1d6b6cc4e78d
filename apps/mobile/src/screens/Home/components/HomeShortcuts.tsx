import type { ApiAnswer } from '@direct-sales/api-client';
import { countOf } from '@direct-sales/domain';
import { Card, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation, useOpenTab } from '../../../navigation/hooks';

/** The wholesale cart, and whatever else is waiting for her, one tap away. */
export function HomeShortcuts({ counts }: { counts?: ApiAnswer<'getHome'> }): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const {
    wholesaleCartProducts: toOrder,
    wholesaleOrdersDue: due = 0,
    messagesToSend = 0,
    unreadNotifications = 0,
  } = counts ?? {};

  function receive(): void {
    const orderId = counts?.firstWholesaleOrderDueId;
    if (due === 1 && orderId) navigation.navigate('Receive', { orderId });
    else openTab('Orders', { view: 'history', kind: 'wholesale' });
  }

  return (
    <Card flush>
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
          onPress={receive}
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
    </Card>
  );
}
