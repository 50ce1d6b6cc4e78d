import type { Party } from '@direct-sales/contract';
import type { MenuAction } from '@direct-sales/ui-kit';
import { useAppNavigation } from '../../navigation/hooks';
import { isOpen, type PartyStage } from './use-party-stage';

export type PartySheet = 'invite' | 'complete' | 'hostPage' | 'giveaway';

export function usePartyMenu(party: Party, stage: PartyStage, show: (sheet: PartySheet) => void): MenuAction[] {
  const navigation = useAppNavigation();
  const { id, status, paidOrders, bookings } = party;
  const ofParty = { partyId: id };
  const isOn = status !== 'cancelled';
  const actions: (MenuAction | false)[] = [
    status === 'upcoming' && { label: 'Start now', icon: 'play-outline', onPress: stage.start },
    { label: 'Share the host’s page', icon: 'account-star-outline', onPress: () => show('hostPage') },
    isOn && { label: 'Prize or sample', icon: 'gift-open-outline', onPress: () => show('giveaway') },
    isOn && {
      label: 'Make a shopping link',
      icon: 'link-variant',
      onPress: () => navigation.push('LinkEditor', ofParty),
    },
    isOn && {
      label: 'New invoice',
      icon: 'file-document-outline',
      onPress: () => navigation.push('InvoiceEditor', ofParty),
    },
    { label: 'Sales', icon: 'cash-multiple', onPress: () => navigation.push('Sales', ofParty) },
    { label: 'Profit and expenses', icon: 'trending-up', onPress: () => navigation.push('Profit', ofParty) },
    isOn && !isOpen(party) && { label: 'Reopen party', icon: 'undo', onPress: stage.reopen },
    isOn && { label: 'Call off party', icon: 'calendar-remove-outline', destructive: true, onPress: stage.callOff },
    paidOrders + bookings.length === 0 && {
      label: 'Delete party',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: stage.remove,
    },
  ];
  return actions.filter((action) => action !== false);
}
