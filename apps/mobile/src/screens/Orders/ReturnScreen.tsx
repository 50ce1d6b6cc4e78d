import { countOf, describeTender, formatMoney, sumOf, type Order } from '@direct-sales/domain';
import { CheckboxRow, ChoiceChips, List, Notice, Stack, TotalsFooter } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components';
import { counterpartOf } from '../../components/order-words';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useWrite } from '../../store';
import { LoadedOrder } from './components/LoadedOrder';
import { UnitsRow } from './components/UnitsRow';
import { HAND_TENDERS, previewRefund } from './refunds';
import { useReturn, type ReturnPart } from './use-return';
import { useShowChange } from './use-show-change';

const AS_PAID = 'As it was paid';
const WAYS = [AS_PAID, ...HAND_TENDERS.map(describeTender)].map((value) => ({ value, label: value }));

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
  const { parts, units, after, shipping, valueCents, refundCents, creditCents, outdated, ...form } = useReturn(order);
  const { obstacle, choose, chooseAll } = form;
  const [way, setWay] = useState(AS_PAID);
  const givenAs = refundCents > 0 ? HAND_TENDERS.find((tender) => describeTender(tender) === way) : undefined;
  const count = sumOf(units, ({ qty }) => qty);
  const loweredCents = valueCents - refundCents;
  const outcome = [
    loweredCents > 0 &&
      `${formatMoney(loweredCents)} comes off what ${order.writtenOffAt ? 'you wrote off' : 'is owed'}.`,
    ...(givenAs ? [`You hand back ${formatMoney(refundCents)} now: ${way}.`] : previewRefund(after)),
    creditCents > 0 && `${formatMoney(creditCents)} goes back as host credit.`,
  ].filter(Boolean);

  function save(): void {
    const body = {
      lines: units,
      refundShipping: shipping?.value,
      refundMethod: givenAs?.method,
      refundLabel: givenAs?.label,
    };
    returnOrder.run({ params: { id: order.id }, query: { revision: order.revision }, body }, (saved) => {
      navigation.goBack();
      showChange(`Returned, for ${formatMoney(saved.order.returnedCents - order.returnedCents)}`)(saved.order);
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
            hint="Uncheck if it is opened or damaged."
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
          caption={outcome.join('\n') || 'What was paid for the units, with their tax.'}
          action={{
            icon: 'undo',
            label: count === 0 && valueCents > 0 ? 'Refund the shipping' : `Return ${countOf(count, 'unit')}`,
            disabledReason: count === 0 && valueCents === 0 ? 'Choose what comes back.' : obstacle,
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
        empty={shipping ? undefined : { icon: 'undo', title: 'Everything has been returned' }}
        footer={
          <Stack padding="md">
            {shipping && (
              <CheckboxRow
                label={`Give back the ${formatMoney(order.shippingCents)} shipping`}
                hint={shipping.fixed ? 'Nothing was shipped, so it goes back too.' : undefined}
                value={shipping.value}
                disabled={shipping.fixed}
                onChange={shipping.set}
              />
            )}
            {refundCents > 0 && <ChoiceChips label="Refund by" options={WAYS} value={way} onChange={setWay} />}
          </Stack>
        }
      />
    </Screen>
  );
}
