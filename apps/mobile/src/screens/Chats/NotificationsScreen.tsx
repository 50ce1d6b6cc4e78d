import { ListRow } from '@direct-sales/ui-kit';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { PagedList, Screen, useDates } from '../../components';
import { usePages, useWrite } from '../../store';
import { PushOffer } from './components/PushOffer';
import { NOTIFICATION_KINDS, useOpenSubject } from './notification-subjects';

const NEW = [{ label: 'New', tone: 'accent' }] as const;

export function NotificationsScreen(): ReactElement {
  const dates = useDates();
  const open = useOpenSubject();
  const focused = useIsFocused();
  const notifications = usePages('listNotifications');
  const { send: markRead } = useWrite('readNotifications');
  // Seeing them marks them as read, but they keep their badge for as long as she looks.
  const [newIds, setNewIds] = useState<string[]>([]);

  const { data, fetching } = notifications;
  useEffect(() => {
    const unseen = data?.filter(({ id, read }) => !read && !newIds.includes(id)) ?? [];
    if (!focused || fetching || unseen.length === 0) return;
    setNewIds([...newIds, ...unseen.map(({ id }) => id)]);
    // If this fails they stay unread, and her next visit tries again.
    markRead().catch(() => undefined);
  }, [data, fetching, focused, newIds, markRead]);

  return (
    <Screen title="Notifications" body="plain" notice={<PushOffer />}>
      <PagedList
        pages={notifications}
        keyOf={({ id }) => id}
        sectionOf={({ at }) => dates.dayHeading(at)}
        renderItem={(notification) => (
          <ListRow
            icon={NOTIFICATION_KINDS[notification.kind].icon}
            iconTone={NOTIFICATION_KINDS[notification.kind].tone}
            title={notification.text}
            caption={dates.time(notification.at)}
            badges={!notification.read || newIds.includes(notification.id) ? NEW : undefined}
            onPress={() => open(notification)}
          />
        )}
        empty={{
          icon: 'bell-outline',
          title: 'No notifications yet',
          message: 'New chats, orders, RSVPs, and paid or overdue invoices will show here.',
        }}
      />
    </Screen>
  );
}
