import type { FollowUp } from '@direct-sales/contract';
import { Button, IconButton, Inline, ListRow, type BadgeProps } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import type { FollowUpActions } from '../use-follow-up-actions';
import { describeReason, FOLLOW_UP_ICONS } from '../wording';

const BADGES: Record<FollowUp['status'], BadgeProps[] | undefined> = {
  open: undefined,
  done: [{ label: 'Done', tone: 'success' }],
  skipped: [{ label: 'Skipped', tone: 'neutral' }],
};

interface FollowUpRowProps {
  followUp: FollowUp;
  actions: FollowUpActions;
  isDue: boolean;
}

export function FollowUpRow({ followUp, actions, isDue }: FollowUpRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { name, contactId, kind, status } = followUp;
  const ways = isDue ? actions.waysOf(followUp) : [];

  return (
    <ListRow
      icon={FOLLOW_UP_ICONS[kind]}
      title={name}
      subtitle={describeReason(followUp)}
      badges={isDue && ways.length === 0 ? [{ label: 'No phone or e-mail', tone: 'warning' }] : BADGES[status]}
      trailing={
        status === 'open' ? (
          <IconButton
            icon="dots-vertical"
            label={`Done, put off or skip: ${name}`}
            onPress={() => actions.showMenu(followUp)}
          />
        ) : (
          <IconButton icon="undo" label={`Put back: ${name}`} onPress={() => actions.reopen(followUp)} />
        )
      }
      below={
        ways.length > 0 && (
          <Inline wrap>
            {ways.map((way) => (
              <Button
                key={way.label}
                compact
                variant="outlined"
                {...way}
                accessibilityLabel={`${way.label}: ${name}`}
              />
            ))}
          </Inline>
        )
      }
      onPress={() => navigation.navigate('ContactDetail', { contactId })}
    />
  );
}
