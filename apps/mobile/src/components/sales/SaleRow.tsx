import { formatMoney } from '@direct-sales/domain';
import { ListRow, Text, useActionSheet, useConfirm, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { entriesDropped, entriesPut, release, useAppDispatch, useIsOffline } from '../../store';
import { dropUnsentSale, saleTotal, type Sale } from '../../store/till';
import { WALK_UP } from '../order-words';
import { useDates } from '../use-dates';
import { describeGoods, describeHanded, remarksOn, standingOfSale } from './sale-words';

/** A sale in the outbox. A tap offers to correct or drop it or, once it is recorded, opens its order. */
export function SaleRow({ sale }: { sale: Sale }): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const showActions = useActionSheet();
  const confirm = useConfirm();
  const toast = useToast();
  const dates = useDates();
  const { key, state, memo, answer } = sale;
  const title = memo.draft.customer?.name ?? WALK_UP;
  const total = formatMoney(answer?.order.totalCents ?? saleTotal(sale));

  function drop(): void {
    if (dispatch(dropUnsentSale(key))) toast('Sale dropped', { onUndo: () => dispatch(entriesPut([sale])) });
  }

  async function giveUp(): Promise<void> {
    const message =
      'The server keeps failing. It may have been recorded already, so look under Orders before you enter it again.';
    if (await confirm({ title: 'Stop sending this sale?', message, confirmLabel: 'Stop sending', destructive: true }))
      dispatch(entriesDropped([key]));
  }

  function open(): void {
    if (state === 'waiting') return void giveUp();
    if (answer) return navigation.push('OrderDetail', { orderId: answer.order.id });
    showActions({
      title: `${title}, ${total}`,
      actions: [
        {
          icon: 'pencil-outline',
          label: 'Correct it',
          onPress: () => navigation.push('CorrectSale', { saleKey: key }),
        },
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
      icon="cash-register"
      iconTone={standingOfSale(sale).tone}
      title={title}
      subtitle={`${describeGoods(sale)}\n${describeHanded(sale)}`}
      badges={[standingOfSale(sale)]}
      figure={total}
      caption={dates.time(sale.request.body.soldAt)}
      onPress={state === 'waiting' && (sale.problem?.status ?? 0) < 500 ? undefined : open}
    >
      {remarksOn(sale).map((remark, index) => (
        <Text key={index} variant="caption" tone={state === 'refused' ? 'danger' : 'warning'}>
          {remark}
        </Text>
      ))}
    </ListRow>
  );
}
