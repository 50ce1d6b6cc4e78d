import type { User } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { Button, ListRow, SectionHeader, Stack } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { FULFILLMENT_LABELS } from '../../components/cart';
import type { ScreenProps } from '../../navigation/types';
import { useSessionControl, useSignOut, useUser } from '../../store';
import { describeChatDays } from './chat-blocks';
import { EmailRow } from './components/EmailRow';
import { FaceUnlockSwitch } from './components/FaceUnlockSwitch';
import { describeTimeZone } from './time-zones';

function describeOrderSettings(user: User): string {
  const shipping = formatMoney(Math.max(user.shippingRateCents, user.minShippingCents));
  return `${FULFILLMENT_LABELS[user.defaultOrderMode]} by default · ${shipping} shipping · ${user.taxPercent}% tax`;
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const user = useUser();
  const signOut = useSignOut();
  const { end } = useSessionControl();
  const hasPassword = user.expiresAt === null;

  return (
    <Screen title="Settings" body="scroll">
      <SectionHeader title="Selling" />
      <ListRow
        icon="truck"
        title="Orders, shipping and tax"
        subtitle={describeOrderSettings(user)}
        chevron
        onPress={() => navigation.navigate('OrderSettings')}
      />
      <ListRow
        icon="sale"
        title="My discount"
        subtitle={user.wholesaleDiscountPercent === null ? 'Not set' : `${user.wholesaleDiscountPercent}% off retail`}
        chevron
        onPress={() => navigation.navigate('Discount')}
      />
      <ListRow
        icon="chat"
        title="Chat hours"
        subtitle={describeChatDays(user.chatBlocks)}
        chevron
        onPress={() => navigation.navigate('ChatHours')}
      />
      <ListRow
        icon="bell"
        title="Follow-ups and reminders"
        chevron
        onPress={() => navigation.navigate('FollowUpSettings')}
      />
      <SectionHeader title="Account" />
      <ListRow
        icon="account"
        title="Name and time zone"
        subtitle={`${user.displayName} · ${describeTimeZone(user.timeZone)}`}
        chevron
        onPress={() => navigation.navigate('Profile')}
      />
      {hasPassword && (
        <>
          <EmailRow />
          <ListRow icon="lock" title="Change password" chevron onPress={() => navigation.navigate('ChangePassword')} />
          {user.practice && (
            <ListRow
              icon="rocket-launch"
              title="Start my real account"
              subtitle="When you have practiced enough"
              chevron
              onPress={() => navigation.navigate('RealAccount')}
            />
          )}
        </>
      )}
      <FaceUnlockSwitch />
      <Stack padding="lg">
        <Button
          variant="outlined"
          icon="logout"
          label={hasPassword ? 'Sign out' : 'Leave sample data'}
          onPress={() => void (hasPassword ? signOut() : end({ sampleKept: true }))}
        />
        <Button
          variant="text"
          destructive
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Stack>
    </Screen>
  );
}
