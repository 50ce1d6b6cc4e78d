import { Card, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useRead } from '../../../store';
import { useFollowUpActions } from '../use-follow-up-actions';
import { useWaitingMarks } from '../waiting-marks';
import { describeReason, FOLLOW_UP_ICONS } from '../wording';

/** One contact's open follow-ups, and the way to add one. */
export function ContactFollowUps({ contactId }: { contactId: string }): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const { showMenu } = useFollowUpActions();
  const { marked } = useWaitingMarks();
  const listed = useRead('listFollowUps', { query: { view: 'open', contactId } }).data?.items ?? [];
  const open = listed.map(marked).filter(({ status }) => status === 'open');
  const describeDue = (day: string): string => (day <= dates.today() ? 'Due now' : dates.dayHeading(day));

  return (
    <Card flush>
      {open.map((followUp) => (
        <ListRow
          key={followUp.id}
          icon={FOLLOW_UP_ICONS[followUp.kind]}
          title={describeReason(followUp)}
          subtitle={followUp.dueOn ? describeDue(followUp.dueOn) : 'When it is back in stock'}
          onPress={() => showMenu(followUp)}
        />
      ))}
      <ListRow
        chevron
        icon="calendar-plus"
        iconTone="primary"
        title="Add a follow-up"
        onPress={() => navigation.navigate('FollowUpEditor', { contactId })}
      />
    </Card>
  );
}
