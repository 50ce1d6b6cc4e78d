import { invoiceInputSchema, type Invoice } from '@direct-sales/contract';
import { shiftDay } from '@direct-sales/domain';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useAppForm, useDates, useShowError, type AppForm } from '../../components';
import { cartFromLines, EMPTY_CART, type Cart, type CartEditor } from '../../components/cart';
import { cartField, useFormCart } from '../../components/links/use-form-cart';
import { useAppNavigation } from '../../navigation/hooks';
import { useRead, useUser, useWrite } from '../../store';
import { useShowInvoice } from './use-show-invoice';

const DAYS_TO_PAY = 7;

const schema = invoiceInputSchema
  .pick({ contactId: true, partyId: true, fulfillment: true, dueDate: true })
  .extend({ cart: cartField });

export interface InvoiceStart {
  invoice?: Invoice;
  contactId?: string;
  partyId?: string;
}

interface InvoiceForm {
  form: AppForm<z.input<typeof schema>>;
  editor: CartEditor;
  submit: (then: 'keep' | 'send') => void;
}

function cartOf({ lines, couponEntries, discount, handOver, creditCents }: Invoice): Cart {
  return {
    ...cartFromLines(lines),
    couponCodes: couponEntries.map(({ code }) => code),
    discount,
    handOver,
    creditCents,
  };
}

export function useInvoiceForm({ invoice, contactId, partyId }: InvoiceStart): InvoiceForm {
  const navigation = useAppNavigation();
  const { defaultOrderMode } = useUser();
  const today = useDates().today();
  const show = useShowInvoice();
  const showError = useShowError();
  const [create, update, send] = [useWrite('createInvoice'), useWrite('updateInvoice'), useWrite('sendInvoice')];
  const afterSaving = useRef<'keep' | 'send'>('keep');

  const form = useAppForm({
    schema,
    defaultValues: {
      contactId: invoice?.contactId ?? contactId,
      partyId: invoice?.partyId ?? partyId ?? null,
      fulfillment: invoice?.fulfillment ?? defaultOrderMode,
      dueDate: invoice?.dueDate ?? shiftDay(today, DAYS_TO_PAY),
      cart: invoice ? cartOf(invoice) : EMPTY_CART,
    },
    record: invoice,
    async onSubmit({ cart: { handOver }, ...fields }, sendChanges) {
      const { lines, couponCodes, discount } = editor.input;
      const cart = { lines, couponCodes, discount, handOver };
      const edited = { ...fields, ...(form.getFieldState('cart').isDirty && cart) };
      const saved = await (invoice
        ? sendChanges(edited, (body) => update.send({ params: { id: invoice.id }, body }))
        : create.send({ body: { ...fields, ...cart } }));
      show(saved);
      // The draft is safe by now, so a failure to send leads on to its screen, which offers Send again.
      if (afterSaving.current === 'send') await send.send({ params: { id: saved.id } }).then(show, showError);
      if (invoice) navigation.goBack();
      else navigation.replace('InvoiceDetail', { invoiceId: saved.id });
    },
  });
  const stored = useRead('getOrder', invoice ? { params: { id: invoice.orderId } } : null).data;
  const [fulfillment, customer, party] = useWatch({
    control: form.control,
    name: ['fulfillment', 'contactId', 'partyId'],
  });
  const editor: CartEditor = useFormCart(form, { fulfillment, stored, whose: { contactId: customer, partyId: party } });

  function submit(then: 'keep' | 'send'): void {
    afterSaving.current = then;
    form.submit();
  }
  return { form, editor, submit };
}
