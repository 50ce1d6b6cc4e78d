import type { GuestList, Party } from '@direct-sales/contract';
import { countOf, formatMoney } from '@direct-sales/domain';
import { TotalsFooter } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useRead, type Read } from '../../store';
import { BoardList } from './components/BoardList';
import { CompleteSheet } from './components/CompleteSheet';
import { Giveaway } from './components/Giveaway';
import { HostPageSheet } from './components/HostPageSheet';
import { InviteSheet } from './components/InviteSheet';
import { useOpenCart } from './use-open-cart';
import { usePartyBoard } from './use-party-board';
import { usePartyMenu, type PartySheet } from './use-party-menu';
import { isOpen, usePartyStage } from './use-party-stage';

/** Guests answer and pay on their own phones, so the board asks again by itself. */
const REFRESH_MS = 15_000;

export function PartyDetailScreen({ route }: ScreenProps<'PartyDetail'>): ReactElement {
  const request = { params: { id: route.params.partyId } };
  const party = useRead('getParty', request, { pollMs: REFRESH_MS });
  const guests = useRead('getGuestList', request, { pollMs: REFRESH_MS });
  return (
    <Loaded read={party} screenTitle="Party">
      {(data) => <PartyDetail party={data} guests={guests} />}
    </Loaded>
  );
}

function PartyDetail({ party, guests }: { party: Party; guests: Read<GuestList> }): ReactElement {
  const board = usePartyBoard(party, guests);
  const { startCart } = useOpenCart(party.id);
  const [sheet, setSheet] = useState<PartySheet | null>(null);
  const stage = usePartyStage(party);
  const menu = usePartyMenu(party, stage, setSheet);
  const close = (): void => setSheet(null);
  const open = isOpen(party);
  const calledOff = party.status === 'cancelled';
  const newCart = { icon: 'cart-plus', label: 'New cart', onPress: () => startCart() } as const;
  const complete = { label: 'Complete party', onPress: () => setSheet('complete') };
  const invite = { icon: 'share-variant', label: 'Invite', onPress: () => setSheet('invite') } as const;

  return (
    <Screen
      title="Party"
      body="plain"
      actions={[...(open ? [invite] : []), ...(calledOff ? [] : [newCart])]}
      menu={menu}
      footer={
        <TotalsFooter
          label="Party sales"
          value={formatMoney(party.salesCents)}
          caption={`${countOf(party.paidOrders, 'paid order')}${board.unpaid.length > 0 ? `, ${board.unpaid.length} unpaid` : ''}`}
          action={open ? complete : calledOff ? { label: 'Bring party back', onPress: stage.reopen } : undefined}
        />
      }
    >
      <BoardList board={board} onInvite={invite.onPress} />
      {sheet === 'invite' && <InviteSheet party={party} onClose={close} />}
      {sheet === 'complete' && <CompleteSheet board={board} onClose={close} />}
      {sheet === 'hostPage' && <HostPageSheet party={party} onClose={close} />}
      <Giveaway partyId={party.id} picking={sheet === 'giveaway'} onPicked={close} />
    </Screen>
  );
}
