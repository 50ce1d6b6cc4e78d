import { amountField, dateField, optionalText } from '@direct-sales/contract';
import { formatMoney, outsideMethodSchema, shiftDay, tenderObstacle, type Order } from '@direct-sales/domain';
import { Button, Notice, SwitchRow, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormChoice, FormDate, FormMoney, FormRefusal, FormText, FormTime } from '../../../components';
import { ModalScreen, useAppForm, useDates } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { putRead, useAppDispatch, useUser, useWrite } from '../../../store';
import { draftEntryOptions } from '../../../store/drafts';
import { withDelivery } from './delivery';
import { orderInputOf } from './use-send-draft';
import type { OpenDraft } from './use-draft';

const schema = z.object({
  day: dateField,
  time: z.string('Choose a time.'),
  method: z.enum([...outsideMethodSchema.options, 'none']),
  label: optionalText(60),
  amountCents: amountField.nullable(),
});

const METHODS = [
  { value: 'cash', label: 'Cash' },
  { value: 'check', label: 'Check' },
  { value: 'other', label: 'Other' },
  { value: 'none', label: 'Not paid yet' },
] as const;

/** Records the cart as a sale that has already happened, so that it counts on its own day. */
export function PastSale({ open, onClose }: { open: OpenDraft; onClose: () => void }): ReactElement {
  const { draft, editor } = open;
  const { totalCents, lines } = editor.totals;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const dates = useDates();
  const record = useWrite('recordSale');
  const tendered = {
    kind: 'customer' as const,
    payments: [],
    lines: lines.map((line) => ({ ...line.product, ...line })),
  };
  const obstacle = tenderObstacle(tendered, 'cash', useUser());

  const [recorded, setRecorded] = useState<{ order: Order; notices: string[] }>();

  function openOrder({ id, createdAt }: Order): void {
    toast(`Recorded for ${dates.date(createdAt)}`);
    onClose();
    navigation.replace('OrderDetail', { orderId: id });
  }

  const form = useAppForm({
    schema,
    defaultValues: {
      day: shiftDay(dates.today(), -1),
      time: '12:00',
      method: obstacle ? 'none' : 'cash',
      label: '',
      amountCents: null,
    },
    async onSubmit({ day, time, method, label, amountCents }) {
      const tender = method !== 'none' && { method, label: method === 'cash' ? null : label };
      const payments = tender ? [{ ...tender, amountCents: amountCents ?? totalCents }] : [];
      const body = { ...orderInputOf(open), soldAt: dates.at(day, time), payments, expectedTotalCents: totalCents };
      const { order, notices } = await record.send({ body }, draftEntryOptions(draft.id, draft));
      dispatch(putRead('getOrder', { params: { id: order.id } }, order));
      if (notices.length > 0) setRecorded({ order, notices });
      else openOrder(order);
    },
  });
  const method = useWatch({ control: form.control, name: 'method' });
  const methods = METHODS.map((each) => ({ ...each, disabledReason: each.value === 'none' ? null : obstacle }));

  if (recorded) {
    const done = (): void => openOrder(recorded.order);
    return (
      <ModalScreen
        visible
        body="form"
        title="Sale recorded"
        onClose={done}
        footer={<Button label="Done" onPress={done} />}
      >
        {recorded.notices.map((notice) => (
          <Notice key={notice} tone="warning" message={notice} />
        ))}
      </ModalScreen>
    );
  }
  return (
    <ModalScreen
      visible
      body="form"
      title="Record a past sale"
      subtitle={`${formatMoney(totalCents)}, ${draft.cart.handOver ? 'handed over' : 'still to deliver'}`}
      onClose={form.guarded(onClose)}
      footer={<Button label="Record the sale" loading={form.saving} onPress={form.submit} />}
    >
      <FormRefusal form={form} />
      <FormDate form={form} name="day" label="Sold on" max={dates.today()} />
      <FormTime form={form} name="time" label="At about" hint="Items that you counted since are not taken off twice." />
      <SwitchRow
        label="The customer has the items"
        value={draft.cart.handOver}
        onChange={(handOver) => open.change((now) => withDelivery(now, handOver))}
      />
      <FormChoice form={form} name="method" label="Paid by" options={methods} />
      {method === 'other' && <FormText form={form} name="label" label="Paid with" hint="Venmo, Zelle, a transfer" />}
      {method === 'check' && <FormText form={form} name="label" label="Check number (optional)" />}
      {method !== 'none' && (
        <FormMoney
          form={form}
          name="amountCents"
          label="Amount paid"
          hint={`Leave it empty for all ${formatMoney(totalCents)}. Any rest goes on account.`}
        />
      )}
    </ModalScreen>
  );
}
