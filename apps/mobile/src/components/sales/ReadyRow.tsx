import { formatMoney } from '@direct-sales/domain';
import { ListRow, Text, useActionSheet, useConfirm, useToast } from '@direct-sales/ui-kit';
import type { IconName, MenuAction } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { entriesDropped, entriesPut, release, useAppDispatch, useIsOffline } from '../../store';
import { dropUnsent, type NotedPayment, type Sale } from '../../store/till';
import { useDates } from '../use-dates';
import { amountOf, isSale, remarksOn, standingOf, timeOf } from './sale-words';

interface Props {
  entry: Sale | NotedPayment;
  icon: IconName;
  title: string;
  subtitle: string;
  /** Offered while it can still be dropped. */
  firstAction: MenuAction;
}

/** A sale or a payment in the outbox. A tap offers to record or drop it or, once it is recorded, opens its order. */
export function ReadyRow({ entry, icon, title, subtitle, firstAction }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const showActions = useActionSheet();
  const confirm = useConfirm();
  const toast = useToast();
  const dates = useDates();
  const { key, state, answer } = entry;
  const standing = standingOf(entry);
  const figure = formatMoney(amountOf(entry));

  function drop(): void {
    const message = isSale(entry) ? 'Sale dropped' : 'Payment dropped';
    if (dispatch(dropUnsent(key))) toast(message, { onUndo: () => dispatch(entriesPut([entry])) });
  }

  async function giveUp(): Promise<void> {
    const message =
      'The server keeps failing. It may have been recorded already, so look under Orders before you enter it again.';
    const question = {
      title: `Stop sending this ${isSale(entry) ? 'sale' : 'payment'}?`,
      message,
      confirmLabel: 'Stop sending',
      destructive: true,
    };
    if (await confirm(question)) dispatch(entriesDropped([key]));
  }

  function open(): void {
    if (state === 'waiting') return void giveUp();
    if (answer) return navigation.push('OrderDetail', { orderId: answer.order.id });
    showActions({
      title: `${title}, ${figure}`,
      actions: [
        firstAction,
        {
          icon: 'cloud-upload-outline',
          label: 'Record only this one',
          disabledReason: offline ? 'Recording needs a connection.' : null,
          onPress: () => void dispatch(release([key])),
        },
        { icon: 'trash-can-outline', label: 'Drop it', destructive: true, onPress: drop },
      ],
    });
  }

  return (
    <ListRow
      {...{ icon, title, subtitle, figure }}
      iconTone={standing.tone}
      badges={[standing]}
      caption={dates.time(timeOf(entry))}
      onPress={state === 'waiting' && (entry.problem?.status ?? 0) < 500 ? undefined : open}
    >
      {remarksOn(entry).map((remark, index) => (
        <Text key={index} variant="caption" tone={state === 'refused' ? 'danger' : 'warning'}>
          {remark}
        </Text>
      ))}
    </ListRow>
  );
}
