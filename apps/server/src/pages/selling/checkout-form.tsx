import { amountField, buyerInputSchema, deliveryAddressField } from '@direct-sales/contract';
import { InvalidInput, type Order } from '@direct-sales/domain';
import type { JSX } from 'preact';
import { z } from 'zod';
import type { Account } from '../../db/account';
import type { Books } from '../../db/books';
import type { CheckoutDetails } from '../../services/links/checkout';
import type { CheckoutTerms } from '../../services/links/checkout-terms';
import { urlOfOrderPage, type OrderPage } from '../../services/links/order-page';
import { gatewayAccount, requireGateway } from '../../services/payments/merchant';
import { Field, type FormState } from '../Field';
import type { PageAnswer } from '../page';

const METHOD_BUTTONS = { card: 'Pay by card', payLater: 'Pay later' };
const RELOAD = 'Reload the page and try again.';

/** A number that a form carries in a hidden field. */
export const hiddenNumber = z.coerce.number(RELOAD).pipe(amountField);

export const seenSchema = z.object({ totalCents: hiddenNumber, seen: z.string(RELOAD) });

interface Props {
  order: Order;
  terms: CheckoutTerms;
  form: FormState;
}

export function SeenFields({ order, terms }: Omit<Props, 'form'>): JSX.Element {
  return (
    <>
      <input type="hidden" name="totalCents" value={order.totalCents} />
      <input type="hidden" name="seen" value={terms.seen} />
    </>
  );
}

export function AddressField({ terms, form }: Omit<Props, 'order'>): JSX.Element {
  const required = terms.address === 'required';
  const label = required ? 'Delivery address' : 'Delivery address (unless already given)';
  return (
    <Field
      form={form}
      name="address"
      label={label}
      type="multiline"
      autocomplete="street-address"
      required={required}
    />
  );
}

export function OnlineButtons({ terms }: Pick<Props, 'terms'>): JSX.Element {
  return (
    <>
      {terms.methods.map((method, index) => (
        <button name="way" value={method} class={index > 0 ? 'outlined' : undefined}>
          {METHOD_BUTTONS[method]}
        </button>
      ))}
    </>
  );
}

/** What a customer fills in to order, and the buttons that go on from there. */
export function CheckoutFields({ account, order, terms, form }: Props & { account: Account }): JSX.Element {
  const { waysToPay, paymentInstructions } = account.settings;
  const hasOtherWays = terms.paysOutside && (waysToPay.length > 0 || paymentInstructions !== null);
  return (
    <>
      {(terms.asksWho || terms.address !== 'none') && <h2>Delivery details</h2>}
      {terms.asksWho && (
        <>
          <Field form={form} name="name" label="Your name" autocomplete="name" required />
          <Field form={form} name="email" label="E-mail" type="email" autocomplete="email" />
          <Field form={form} name="phone" label="Phone (if you give no e-mail)" type="tel" autocomplete="tel" />
        </>
      )}
      {terms.address !== 'none' && <AddressField terms={terms} form={form} />}
      <SeenFields order={order} terms={terms} />
      <OnlineButtons terms={terms} />
      {terms.methods.length === 0 && <button>Place order</button>}
      {terms.methods.length > 0 && hasOtherWays && <button class="outlined">Order and pay another way</button>}
    </>
  );
}

export function readDetails(values: FormState['values'], terms: CheckoutTerms): CheckoutDetails {
  const shape = {
    ...seenSchema.shape,
    way: z.string().optional(),
    address: terms.address === 'required' ? deliveryAddressField : deliveryAddressField.optional(),
  };
  if (!terms.asksWho) return z.object(shape).parse(values);
  const { name, email, phone, ...details } = buyerInputSchema.extend(shape).parse(values);
  if (!email && !phone) throw new InvalidInput('email', 'Enter an e-mail address or a phone number.');
  return { ...details, buyer: { name, email, phone } };
}

/** Where the details lead: to the gateway's card page, to confirming pay later, or to the order as placed. */
export function nextStep(
  books: Books,
  page: OrderPage,
  terms: CheckoutTerms,
  way?: string,
  partCents?: number,
): PageAnswer {
  const url = urlOfOrderPage(books, page);
  const method = terms.methods.find((each) => each === way);
  if (!method) return { redirect: url };
  const confirmUrl = `${url}/${method}${partCents ? `/${partCents}` : ''}`;
  if (method === 'payLater') return { redirect: confirmUrl };
  return { redirect: requireGateway(books).cardPageUrl(gatewayAccount(books), confirmUrl) };
}
