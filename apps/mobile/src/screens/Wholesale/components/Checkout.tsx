import { amountField, priceField, type WholesaleCart } from '@direct-sales/contract';
import { countOf, formatMoney, totalSteps, type Order, type OrderLine, type Totals } from '@direct-sales/domain';
import { Card, Grow, Inline, Notice, Text, TotalsFooter, ValueRow } from '@direct-sales/ui-kit';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormMoney, FormRefusal, ModalScreen, useAppForm } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { markStale, putRead, useAppDispatch, useWrite } from '../../../store';
import { unitsByProduct } from '../../../components/units-by-product';
import type { Charges } from '../use-cart';

const MOST_LISTED = 30;

const chargesSchema = z.object({ shippingRateCents: priceField.optional(), taxCents: amountField.optional() });

function chargesOf(typed: Partial<Charges>): Charges {
  return {
    shippingRateCents: priceField.catch(0).parse(typed.shippingRateCents),
    taxCents: amountField.catch(0).parse(typed.taxCents),
  };
}

function fieldsOf({ shippingRateCents, taxCents }: Order): Partial<Charges> {
  return { shippingRateCents: shippingRateCents || undefined, taxCents: taxCents || undefined };
}

interface Props {
  cart: WholesaleCart;
  /** The cart is the phone's saved copy, which may be of an order that has since been placed. */
  unconfirmed: boolean;
  leaveOut: string[];
  price: (charges: Charges) => Totals<OrderLine>;
  onClose: () => void;
}

/** Takes what the company charges for shipping and tax, and places the order at the total that she sees. */
export function Checkout({ cart, unconfirmed, leaveOut, price, onClose }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const update = useWrite('updateOrder');
  const checkOut = useWrite('checkOutWholesaleCart');
  const [orderId, setOrderId] = useState<string>();
  const [answered, setAnswered] = useState(false);

  // The order takes the cart's id, so a cart with a new id means that it was placed, if only by another device.
  const placed = orderId !== undefined && !checkOut.busy && (answered || cart.id !== orderId);
  useEffect(() => {
    if (!placed) return;
    onClose();
    navigation.replace('OrderPlaced', { orderId });
  }, [placed, orderId, navigation, onClose]);

  const form = useAppForm({
    schema: chargesSchema,
    guard: false,
    defaultValues: fieldsOf(cart),
    record: { shippingRateCents: cart.shippingRateCents, taxCents: cart.taxCents },
    async onSubmit(values, sendChanges) {
      const charges = chargesOf(values);
      const params = { id: cart.id };
      const saved = await sendChanges(charges, (body) => update.send({ params, body }));
      // Where another device changed the other charge, the order is refused once, with that figure now in view.
      form.reset(fieldsOf(saved));
      setOrderId(cart.id);
      const order = await checkOut
        .send({ body: { leaveOut, expectedTotalCents: price(charges).totalCents } })
        .finally(() => dispatch(markStale(['getWholesaleCart'])));
      dispatch(putRead('getOrder', { params }, order));
      setAnswered(true);
    },
  });
  const totals = price(chargesOf(useWatch({ control: form.control })));
  const products = unitsByProduct(totals.lines, (line) => line.qty);
  const unaddressed = new Set(
    totals.lines.flatMap(({ shipTo }) => (shipTo && !shipTo.address ? `#${shipTo.orderNumber}` : [])),
  );

  return (
    <ModalScreen
      visible
      title="Checkout"
      body="form"
      onClose={form.guarded(onClose)}
      footer={
        <TotalsFooter
          label="Total"
          caption={countOf(products.length, 'product')}
          value={formatMoney(totals.totalCents)}
          action={{ label: 'Place order', loading: form.saving || unconfirmed, onPress: form.submit }}
        />
      }
    >
      <FormRefusal form={form} />
      {unaddressed.size > 0 && (
        <Notice tone="warning" message={`No delivery address yet for order ${[...unaddressed].join(', ')}.`} />
      )}
      <Inline align="flex-start">
        <Grow>
          <FormMoney form={form} name="shippingRateCents" label="Shipping" />
        </Grow>
        <Grow>
          <FormMoney form={form} name="taxCents" label="Tax" />
        </Grow>
      </Inline>
      <Card>
        {totalSteps(totals).map(({ label, cents }) => (
          <ValueRow key={label} label={label} value={formatMoney(cents)} />
        ))}
      </Card>
      <Text tone="secondary">
        Placing the order marks these units as coming, so they are not ordered twice. Next you get the order sheet for
        your company’s site, and record how you paid.
      </Text>
      <Card title="In this order">
        {products.slice(0, MOST_LISTED).map(({ productId, name, units }) => (
          <ValueRow key={productId} label={name} value={`× ${units}`} />
        ))}
        {products.length > MOST_LISTED && <Text tone="secondary">and {products.length - MOST_LISTED} more</Text>}
      </Card>
    </ModalScreen>
  );
}
