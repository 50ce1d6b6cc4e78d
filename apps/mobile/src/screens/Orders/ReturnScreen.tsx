import { countOf, formatMoney, sumOf, type Order } from '@direct-sales/domain';
import { CheckboxRow, List, Notice, TotalsFooter } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { counterpartOf } from '../../components/order-words';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useWrite } from '../../store';
import { LoadedOrder } from './components/LoadedOrder';
import { UnitsRow } from './components/UnitsRow';
import { previewRefund } from './refunds';
import { useReturn, type ReturnPart } from './use-return';
import { useShowChange } from './use-show-change';

export function ReturnScreen({ route }: ScreenProps<'Return'>): ReactElement {
  return (
    <LoadedOrder orderId={route.params.orderId} title="Return" action="return">
      {(order) => <Return order={order} />}
    </LoadedOrder>
  );
}

function Return({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation();
  const showChange = useShowChange();
  const returnOrder = useWrite('returnOrder');
  const { parts, units, after, refundCents, creditCents, outdated, choose, chooseAll } = useReturn(order);
  const count = sumOf(units, ({ qty }) => qty);
  const outcome = [
    ...previewRefund(after),
    ...(creditCents > 0 ? [`${formatMoney(creditCents)} goes back as host credit.`] : []),
  ];

  function save(): void {
    returnOrder.run({ params: { id: order.id }, body: { lines: units } }, (saved) => {
      navigation.goBack();
      showChange(`Returned, for ${formatMoney(saved.refundCents)}`)(saved.order);
    });
  }

  const renderPart = (part: ReturnPart): ReactElement => (
    <UnitsRow
      name={part.line.name}
      subtitle={`Up to ${part.max}`}
      qty={part.qty}
      max={part.max}
      onChange={(qty) => choose(part, { qty })}
      below={
        part.delivered &&
        part.qty > 0 &&
        part.line.fulfillment !== 'dropship' && (
          <CheckboxRow
            label="Put back in stock"
            hint="Untick if it is opened or damaged."
            value={part.restock}
            onChange={(restock) => choose(part, { restock })}
          />
        )
      }
    />
  );

  return (
    <Screen
      title="Return"
      subtitle={`#${order.number} · ${counterpartOf(order)}`}
      body="plain"
      actions={[{ icon: 'check-all', label: 'Select everything', onPress: chooseAll }]}
      notice={
        outdated && (
          <Notice
            banner
            tone="warning"
            message="Part of this order was just returned. These are the units that are left."
          />
        )
      }
      footer={
        <TotalsFooter
          label="Refund"
          value={formatMoney(refundCents)}
          caption={outcome.join('\n') || 'What was paid for the units, with tax and without shipping.'}
          action={{
            icon: 'undo',
            label: `Return ${countOf(count, 'unit')}`,
            disabledReason: count === 0 ? 'Choose what comes back.' : null,
            loading: returnOrder.busy,
            onPress: save,
          }}
        />
      }
    >
      <List
        items={parts}
        keyOf={(part) => part.key}
        sectionOf={(part) => (part.delivered ? 'Delivered' : 'Not delivered yet')}
        renderItem={renderPart}
        empty={{ icon: 'undo', title: 'Everything has been returned' }}
      />
    </Screen>
  );
}
