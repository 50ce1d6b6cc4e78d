import type { ReactElement } from 'react';
import { FormChoice, FormContact, FormDate, FormSwitch, Loaded, Screen, useDates } from '../../components';
import { CartFooter, FULFILLMENT_LABELS, OrderDiscountRow } from '../../components/cart';
import { CartCard } from '../../components/links/CartCard';
import { FormParty } from '../../components/links/FormParty';
import type { ScreenProps } from '../../navigation/types';
import { useRead, useUser } from '../../store';
import { useInvoiceForm, type InvoiceStart } from './use-invoice-form';

export function InvoiceEditorScreen({ route }: ScreenProps<'InvoiceEditor'>): ReactElement {
  const { invoiceId: id, ...start } = route.params ?? {};
  const invoice = useRead('getInvoice', id ? { params: { id } } : null);
  if (!id) return <InvoiceForm {...start} />;
  return (
    <Loaded read={invoice} screenTitle="Edit invoice">
      {(data) => <InvoiceForm invoice={data} />}
    </Loaded>
  );
}

function InvoiceForm(start: InvoiceStart): ReactElement {
  const { form, editor, submit } = useInvoiceForm(start);
  const { fulfillmentOptions } = useUser();
  const today = useDates().today();
  const isSent = start.invoice !== undefined && start.invoice.status !== 'draft';
  const send = {
    label: isSent ? 'Save changes' : 'Send invoice',
    loading: form.saving,
    onPress: () => submit(isSent ? 'keep' : 'send'),
  };

  return (
    <Screen
      title={start.invoice ? 'Edit invoice' : 'New invoice'}
      onSave={() => submit('keep')}
      saving={form.saving}
      footer={<CartFooter totals={editor.totals} action={send} />}
    >
      <FormContact form={form} name="contactId" label="Customer" />
      <CartCard editor={editor}>
        <OrderDiscountRow editor={editor} />
      </CartCard>
      <FormChoice
        form={form}
        name="fulfillment"
        label="Fulfillment for all items"
        options={fulfillmentOptions.map((value) => ({ value, label: FULFILLMENT_LABELS[value] }))}
      />
      {editor.pricing.fulfillment !== 'dropship' && (
        <FormSwitch form={form} name="cart.handOver" label="Handed over, no shipping" />
      )}
      <FormDate form={form} name="dueDate" label="Due date" min={today} />
      <FormParty form={form} name="partyId" />
    </Screen>
  );
}
