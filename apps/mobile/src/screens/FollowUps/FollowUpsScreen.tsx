import type { FollowUp } from '@direct-sales/contract';
import { SegmentedFilter } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, Screen, useDates } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { usePages } from '../../store';
import { FollowUpRow } from './components/FollowUpRow';
import { useFollowUpActions } from './use-follow-up-actions';
import { useWaitingMarks } from './waiting-marks';

const VIEWS = [
  { value: 'due', label: 'Today' },
  { value: 'later', label: 'Coming up' },
  { value: 'closed', label: 'Done' },
] as const;

const EMPTY_TITLES = { due: 'Nobody to follow up with today', later: 'Nothing coming up', closed: 'Nothing done yet' };

export function FollowUpsScreen({ navigation }: ScreenProps<'FollowUps'>): ReactElement {
  const dates = useDates();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('due');
  const followUps = usePages('listFollowUps', { query: { view } });
  const actions = useFollowUpActions();
  const add = { icon: 'plus', label: 'New follow-up', onPress: () => navigation.navigate('FollowUpEditor') } as const;

  const { marked, isDue } = useWaitingMarks();
  const viewOf = (followUp: FollowUp): typeof view => {
    if (followUp.status !== 'open') return 'closed';
    return isDue(followUp) ? 'due' : 'later';
  };
  const stays = (followUp: FollowUp): boolean => viewOf(marked(followUp)) === viewOf(followUp);
  function sectionOf({ closedAt, dueOn }: FollowUp): string {
    if (closedAt) return dates.dayHeading(closedAt);
    if (!dueOn) return 'Waiting for stock';
    return dueOn < dates.today() ? 'From earlier' : dates.dayHeading(dueOn);
  }

  return (
    <Screen
      title="Follow-ups"
      body="plain"
      actions={[
        add,
        { icon: 'cog-outline', label: 'Follow-up settings', onPress: () => navigation.navigate('FollowUpSettings') },
      ]}
      toolbar={<SegmentedFilter label="Show" options={VIEWS} value={view} onChange={setView} />}
    >
      <PagedList
        pages={{ ...followUps, data: followUps.data?.filter(stays).map(marked) }}
        keyOf={({ id }) => id}
        sectionOf={sectionOf}
        renderItem={(followUp) => <FollowUpRow followUp={followUp} actions={actions} isDue={isDue(followUp)} />}
        empty={{
          icon: 'phone-check-outline',
          title: EMPTY_TITLES[view],
          message: 'Customers show up here after a delivery, on their birthday, or on a date that you set.',
          action: { ...add, label: 'Add a follow-up' },
        }}
      />
    </Screen>
  );
}
