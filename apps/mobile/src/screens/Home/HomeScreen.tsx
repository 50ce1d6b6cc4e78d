import { Button } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen, useDates } from '../../components';
import { StaleNotice } from '../../components/ReadProblem';
import { ReadySalesNotice } from '../../components/sales/ReadySalesNotice';
import type { TabProps } from '../../navigation/types';
import { useRead, useUser } from '../../store';
import { NotificationBanner } from '../Chats/NotificationBanner';
import { FaceUnlockOffer } from './components/FaceUnlockOffer';
import { FirstSteps } from './components/FirstSteps';
import { HomeShortcuts } from './components/HomeShortcuts';
import { HomeTiles } from './components/HomeTiles';
import { SalesSoFar } from './components/SalesSoFar';

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactElement {
  const { displayName, expiresAt } = useUser();
  const dates = useDates();
  const home = useRead('getHome');
  const steps = home.data?.firstSteps ?? [];
  const isNew = steps.includes('products') || steps.includes('count');

  return (
    <Screen
      title="Home"
      subtitle={expiresAt ? `Sample data, kept until ${dates.date(expiresAt)}` : displayName}
      actions={[{ icon: 'bell-outline', label: 'Notifications', onPress: () => navigation.navigate('Notifications') }]}
      notice={<StaleNotice read={home} />}
      footer={<Button label="New sale" icon="cart-plus" onPress={() => navigation.navigate('OrderBuilder')} />}
    >
      <ReadySalesNotice />
      <NotificationBanner />
      <FaceUnlockOffer />
      {isNew && <FirstSteps steps={steps} />}
      <SalesSoFar counts={home.data} />
      <HomeTiles counts={home.data} />
      <HomeShortcuts counts={home.data} />
      {!isNew && <FirstSteps steps={steps} />}
    </Screen>
  );
}
