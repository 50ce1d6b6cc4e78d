import { periodOf, type Period, type PeriodUnit } from '@direct-sales/domain';
import { DateField, EmptyState, Grow, IconButton, Inline, SegmentedFilter, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { PartyField } from '../../../components/parties/PartyField';
import { formatDay, VIEWS, type Scope } from '../scope';

export function PeriodStepper({
  unit,
  day,
  onChange,
}: {
  unit: PeriodUnit;
  day: string;
  onChange: (day: string) => void;
}): ReactElement {
  const dates = useDates();
  const { from, to } = periodOf(unit, day);
  const titles = {
    day: dates.dayHeading(from),
    week: `${formatDay(from, 'MMM d')} – ${dates.date(to)}`,
    month: formatDay(from, 'MMMM yyyy'),
    quarter: `${formatDay(from, 'MMM')} – ${formatDay(to, 'MMM yyyy')}`,
    year: formatDay(from, 'yyyy'),
  };
  const step = (steps: number) => () => onChange(periodOf(unit, day, steps).from);
  return (
    <Inline wrap={false}>
      <IconButton icon="chevron-left" label={`Previous ${unit}`} onPress={step(-1)} />
      <Grow>
        <Text variant="heading" align="center" aria-live="polite">
          {titles[unit]}
        </Text>
      </Grow>
      <IconButton icon="chevron-right" label={`Next ${unit}`} disabled={to >= dates.today()} onPress={step(1)} />
    </Inline>
  );
}

/** Choosing one end beyond the other takes the other along. */
function DateRange({
  period: { from, to },
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}): ReactElement {
  return (
    <Inline>
      <Grow>
        <DateField label="From" value={from} onChange={(day) => onChange({ from: day, to: day > to ? day : to })} />
      </Grow>
      <Grow>
        <DateField label="To" value={to} onChange={(day) => onChange({ from: day < from ? day : from, to: day })} />
      </Grow>
    </Inline>
  );
}

export function ScopePicker({
  scope,
  periodsOnly,
  onChange,
}: {
  scope: Scope;
  periodsOnly?: boolean;
  onChange: (change: Partial<Scope>) => void;
}): ReactElement {
  const { view } = scope;
  // A phone is wide enough for six.
  const views = VIEWS.filter(({ value }) => value !== (periodsOnly ? 'party' : 'quarter'));
  return (
    <>
      <SegmentedFilter label="Report on" options={views} value={view} onChange={(next) => onChange({ view: next })} />
      {view === 'party' ? (
        <PartyField required value={scope.partyId} onChange={(party) => onChange({ partyId: party?.id })} />
      ) : view === 'dates' ? (
        <DateRange period={scope.dates} onChange={(dates) => onChange({ dates })} />
      ) : (
        <PeriodStepper unit={view} day={scope.day} onChange={(day) => onChange({ day })} />
      )}
    </>
  );
}

export function ChooseAParty(): ReactElement {
  return <EmptyState icon="party-popper" title="Choose a party" message="You will see what is tied to it." />;
}
