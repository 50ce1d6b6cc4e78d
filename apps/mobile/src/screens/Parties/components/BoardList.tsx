import { sumOf } from '@direct-sales/domain';
import { List, SegmentedFilter, Stack } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ReadFailure } from '../../../components/ReadProblem';
import type { PartyBoard } from '../use-party-board';
import { PartyHeader } from './PartyHeader';
import { useCartsView } from './use-carts-view';
import { useGivenView } from './use-given-view';
import { useGuestsView } from './use-guests-view';
import { useOwedView } from './use-owed-view';
import type { BoardView } from './view';

/** The party's card over one of its lists: guests, their carts, what they are owed, or what she gave away. */
export function BoardList({ board, onInvite }: { board: PartyBoard; onInvite: () => void }): ReactElement {
  const [shown, setShown] = useState<'guests' | 'carts' | 'owed' | 'given'>('guests');
  const views = {
    guests: useGuestsView(board, onInvite),
    carts: useCartsView(board),
    owed: useOwedView(board),
    given: useGivenView(board),
  };
  const view: BoardView = views[shown];
  const givenUnits = sumOf(board.party.giveaways, ({ qty }) => qty);
  const options = [
    { value: 'guests', label: 'Guests', count: board.attendees.length },
    { value: 'carts', label: 'Carts', count: views.carts.rows.length },
    { value: 'owed', label: 'Owed', count: board.owedUnits },
    ...(givenUnits > 0 || shown === 'given' ? [{ value: 'given', label: 'Given', count: givenUnits } as const] : []),
  ] as const;
  const { guests } = board;
  const waiting = (shown === 'guests' || shown === 'carts') && guests.data === undefined;

  return (
    <List
      items={view.rows}
      keyOf={(row) => row.key}
      sectionOf={(row) => row.section}
      renderItem={(row) => row.render()}
      empty={waiting ? undefined : view.empty}
      loadingMore={waiting && !guests.error}
      footer={waiting && guests.error ? <ReadFailure read={guests} /> : null}
      header={
        <Stack padding="md" gap="sm">
          <PartyHeader party={board.party} />
          <SegmentedFilter label="Show" options={options} value={shown} onChange={setShown} />
          {view.tools}
        </Stack>
      }
    />
  );
}
