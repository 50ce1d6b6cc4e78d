import type { Party } from '@direct-sales/contract';
import { useConfirm, type MenuAction } from '@direct-sales/ui-kit';
import { useAppNavigation } from '../../navigation/hooks';
import { putRead, useAppDispatch, useWrite } from '../../store';

export function usePartyMenu({ id, title, status }: Party): MenuAction[] {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const startParty = useWrite('startParty');
  const deleteParty = useWrite('deleteParty');
  const request = { params: { id } };
  const ofParty = { partyId: id };

  async function remove(): Promise<void> {
    const message = 'Its invitation link stops working. Its guests stay among your contacts.';
    if (await confirm({ title: `Delete ${title}?`, message, confirmLabel: 'Delete', destructive: true })) {
      deleteParty.run(request, () => navigation.goBack());
    }
  }

  const start: MenuAction = {
    label: 'Start now',
    icon: 'play-outline',
    onPress: () => startParty.run(request, (party) => dispatch(putRead('getParty', request, party))),
  };
  return [
    ...(status === 'upcoming' ? [start] : []),
    { label: 'Make a shopping link', icon: 'link-variant', onPress: () => navigation.push('LinkEditor', ofParty) },
    { label: 'New invoice', icon: 'file-document-outline', onPress: () => navigation.push('InvoiceEditor', ofParty) },
    { label: 'Takings', icon: 'cash-multiple', onPress: () => navigation.push('Takings', ofParty) },
    { label: 'Delete party', icon: 'trash-can-outline', destructive: true, onPress: () => void remove() },
  ];
}
