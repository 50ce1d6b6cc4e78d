import { formatMoney, sumOf } from '@direct-sales/domain';
import { EmptyState, List, TotalsFooter } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen, useDates } from '../../components';
import { NotedPaymentRow } from '../../components/sales/NotedPaymentRow';
import { amountOf, countReady, isSale, remarksOn, timeOf } from '../../components/sales/sale-words';
import { SaleRow } from '../../components/sales/SaleRow';
import { useAppNavigation } from '../../navigation/hooks';
import { entriesDropped, useAppDispatch, useAppSelector, useIsOffline } from '../../store';
import { recordReadySales, selectReadyToSee } from '../../store/till';

/** The sales and payments that are only on this phone, and what each did once it was recorded. */
export function ReadySalesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const dates = useDates();
  const sales = useAppSelector(selectReadyToSee);
  const ready = sales.filter(({ state }) => state === 'ready');
  const recorded = sales.filter(({ state }) => state === 'sent');
  const toCheck = sales.filter((entry) => entry.state !== 'waiting' && remarksOn(entry).length > 0).length;

  function done(): void {
    dispatch(entriesDropped(recorded.map(({ key }) => key)));
    navigation.goBack();
  }

  if (sales.length === 0) {
    return (
      <Screen title="Ready sales">
        <EmptyState
          icon="cloud-check-outline"
          title="No sales are waiting"
          message="Sales that you make with no signal wait here until you record them."
          action={{ icon: 'cart-plus', label: 'New sale', onPress: () => navigation.replace('OrderBuilder') }}
        />
      </Screen>
    );
  }

  const record = {
    label: `Record ${countReady(ready)}`,
    disabledReason: offline ? 'Recording needs a connection. They are safe on this phone.' : null,
    onPress: () => void dispatch(recordReadySales()),
  };
  return (
    <Screen
      title="Ready sales"
      body="plain"
      footer={
        <TotalsFooter
          label={countReady(sales)}
          caption={`${recorded.length} recorded${toCheck > 0 ? ` · ${toCheck} to check` : ''}`}
          value={formatMoney(sumOf(sales, amountOf))}
          action={ready.length > 0 ? record : { label: 'Done', onPress: done }}
        />
      }
    >
      <List
        items={[...sales].sort((a, b) => timeOf(a).localeCompare(timeOf(b)))}
        keyOf={({ key }) => key}
        sectionOf={(entry) => dates.dayHeading(timeOf(entry))}
        renderItem={(entry) => (isSale(entry) ? <SaleRow sale={entry} /> : <NotedPaymentRow payment={entry} />)}
      />
    </Screen>
  );
}
