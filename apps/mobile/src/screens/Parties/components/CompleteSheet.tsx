import { countOf, creditStanding, describeCredit, describeCreditSum, formatMoney, sumOf } from '@direct-sales/domain';
import { describeDay, shiftDay, totalCredit } from '@direct-sales/domain';
import { Button, Notice, Sheet, Text, useToast, ValueRow } from '@direct-sales/ui-kit';
import { useEffect, type ReactElement } from 'react';
import { useDates } from '../../../components';
import { markStale, putRead, useAppDispatch, useIsOffline, useRead, useWrite } from '../../../store';
import { groupOwed } from '../owed-groups';
import type { PartyBoard } from '../use-party-board';

const MOST_NAMED = 4;

function listSome(names: string[]): string {
  const more = names.length - MOST_NAMED;
  return `${names.slice(0, MOST_NAMED).join(', ')}${more > 0 ? ` and ${more} more` : ''}.`;
}

/** What completing will post and record, before she does it. */
export function CompleteSheet({ board, onClose }: { board: PartyBoard; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const offline = useIsOffline();
  const completeParty = useWrite('completeParty');
  const { party, unpaid, owedUnits } = board;
  const { creditRule, salesCents, hosts, staysExpired = [] } = party;
  const { shares } = creditStanding(creditRule, salesCents, hosts.length);
  const request = { params: { id: party.id } };
  const { today } = useDates();
  const { data: earlier } = useRead('getParty', party.bookedFromId ? { params: { id: party.bookedFromId } } : null);
  const late = creditRule.auto ? 'A later payment tops the credit up.' : 'They can still be paid later.';

  // A guest may have paid on her own phone since the board last asked.
  useEffect(() => void dispatch(markStale(['getParty', 'getGuestList'])), [dispatch]);

  function complete(): void {
    completeParty.run(request, (completed) => {
      dispatch(putRead('getParty', request, completed));
      const posted = sumOf(completed.hosts, (host) => host.autoCents);
      if (staysExpired.length > 0)
        toast(`Party completed. ${describeCredit(totalCredit(staysExpired))} stayed expired.`);
      else toast(posted > 0 ? `Party completed. ${formatMoney(posted)} of credit posted.` : 'Party completed.');
      onClose();
    });
  }

  return (
    <Sheet visible title="Complete party" subtitle={party.title} onClose={onClose}>
      <Text variant="heading">{describeCreditSum(creditRule, salesCents, hosts.length)}</Text>
      {creditRule.auto &&
        shares.map((share, index) => (
          <ValueRow key={index} label={hosts[index]?.name ?? ''} value={describeCredit(share)} />
        ))}
      {creditRule.auto && creditRule.lifeDays !== null && (
        <Text tone="secondary">
          {staysExpired.length > 0 ? 'If any is left, it is to' : 'To'} be spent by{' '}
          {describeDay(shiftDay(today(), creditRule.lifeDays))}.
        </Text>
      )}
      {earlier && earlier.creditRule.bookingCents > 0 && (
        <ValueRow
          label={`Booking reward for ${earlier.hostNames.join(', ')}`}
          value={formatMoney(earlier.creditRule.bookingCents)}
        />
      )}
      {staysExpired.length > 0 && (
        <Notice
          tone="warning"
          icon="timer-sand"
          title="What had expired stays expired"
          message={`Of these rewards, that is ${listSome(staysExpired.map((lost) => `${describeCredit(lost)} for ${lost.name}`))}`}
        />
      )}
      {board.sales.length > 0 && (
        <Notice
          tone="warning"
          title={`${countOf(board.sales.length, 'sale is', 'sales are')} not recorded yet`}
          message="These figures leave them out. Record them from Home first."
        />
      )}
      {unpaid.length > 0 && (
        <Notice
          tone="warning"
          title={`${countOf(unpaid.length, 'cart is', 'carts are')} not paid`}
          message={`${listSome(unpaid.map(({ name, dueCents }) => `${name} ${formatMoney(dueCents)}`))} ${late}`}
        />
      )}
      {owedUnits > 0 ? (
        <Notice
          icon="package-variant"
          title={`You owe ${countOf(owedUnits, 'item')}`}
          message={listSome(groupOwed(party.owedItems, 'product').map(({ qty, name }) => `${qty} × ${name}`))}
        />
      ) : (
        <Text tone="secondary">Nothing is owed to the guests.</Text>
      )}
      <Button
        label={creditRule.auto ? 'Complete and post credit' : 'Complete'}
        loading={completeParty.busy}
        disabledReason={offline ? 'Completing needs a connection.' : null}
        onPress={complete}
      />
    </Sheet>
  );
}
