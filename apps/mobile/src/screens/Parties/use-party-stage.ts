import type { Party } from '@direct-sales/contract';
import { formatMoney, sumOf } from '@direct-sales/domain';
import { useConfirm, useToast } from '@direct-sales/ui-kit';
import { useAppNavigation } from '../../navigation/hooks';
import { callRoute, putRead, useAppDispatch, useWrite } from '../../store';

export type PartyStage = Record<'start' | 'callOff' | 'reopen' | 'remove', () => void>;

export const isOpen = ({ status }: Pick<Party, 'status'>): boolean => status === 'upcoming' || status === 'active';

/** Points her to the messages that a change has left for her to send, if it has left any. */
export function useNoticeToast(): (done: string) => void {
  const navigation = useAppNavigation();
  const [dispatch, toast] = [useAppDispatch(), useToast()];
  const send = { label: 'Send', onPress: () => navigation.navigate('ReadyToSend') };
  return (done) => {
    toast(done);
    dispatch(callRoute('listOutbox', { query: { ready: true, limit: 1 } })).then(
      ({ items: [latest] }) => {
        if (latest?.kind !== 'partyChanged' && latest?.kind !== 'partyCancelled') return;
        toast(`${done} Messages to guests are ready for you to send.`, { action: send });
      },
      // Home counts the waiting messages too.
      () => undefined,
    );
  };
}

/** Starting a party, calling it off, reopening it and deleting it. Each says first what it will undo. */
export function usePartyStage(party: Party): PartyStage {
  const navigation = useAppNavigation();
  const [dispatch, confirm, tell] = [useAppDispatch(), useConfirm(), useNoticeToast()];
  const [startParty, cancelParty] = [useWrite('startParty'), useWrite('cancelParty')];
  const [reopenParty, deleteParty] = [useWrite('reopenParty'), useWrite('deleteParty')];
  const { id, title, status, hosts, bookedFromId } = party;
  const request = { params: { id } };
  const show = (changed: Party): void => void dispatch(putRead('getParty', request, changed));
  const postedCents = sumOf(hosts, (host) => host.autoCents);
  const takenBack = [
    postedCents > 0
      ? `The ${formatMoney(postedCents)} of credit that it posted is taken back.`
      : 'Any rewards that it posted are taken back.',
    bookedFromId && 'So is the reward for booking it.',
  ]
    .filter(Boolean)
    .join(' ');
  const postedAgain = `Completing it again posts it afresh${party.creditRule.lifeDays === null ? '' : ', but what has expired stays expired'}.`;
  const closing = 'Its links close, and guests who said yes or maybe get a message.';

  async function callOff(): Promise<void> {
    const message = `${status === 'completed' ? takenBack : `${closing} It gives no automatic credit.`} Its orders stay.`;
    if (
      !(await confirm({
        title: `Call off ${title}?`,
        message,
        confirmLabel: 'Call off',
        cancelLabel: 'Keep it',
        destructive: true,
      }))
    )
      return;
    cancelParty.run(request, (changed) => {
      show(changed);
      tell('Party called off.');
    });
  }

  async function reopen(): Promise<void> {
    const [question, message, confirmLabel] =
      status === 'completed'
        ? [`Reopen ${title}?`, `${takenBack} ${postedAgain}`, 'Reopen']
        : [
            `Bring ${title} back?`,
            'Its links open again, and guests who heard that it was off are told.',
            'Bring back',
          ];
    if (!(await confirm({ title: question, message, confirmLabel }))) return;
    reopenParty.run(request, (changed) => {
      show(changed);
      tell('The party is open again.');
    });
  }

  async function remove(): Promise<void> {
    const message = `${isOpen(party) ? `${closing} ` : ''}Its guests stay among your contacts.`;
    if (!(await confirm({ title: `Delete ${title}?`, message, confirmLabel: 'Delete', destructive: true }))) return;
    deleteParty.run(request, () => {
      tell('Party deleted.');
      navigation.goBack();
    });
  }

  return {
    start: () => startParty.run(request, show),
    callOff: () => void callOff(),
    reopen: () => void reopen(),
    remove: () => void remove(),
  };
}
