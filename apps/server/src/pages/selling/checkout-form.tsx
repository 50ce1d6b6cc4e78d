import { amountField, buyerInputSchema, deliveryAddressField } from '@direct-sales/contract';
import { InvalidInput, type Order } from '@direct-sales/domain';
import type { ComponentChildren, JSX } from 'preact';
import { z } from 'zod';
import type { Books } from '../../db/books';
import type { CheckoutDetails } from '../../services/links/checkout';
import type { CheckoutTerms } from '../../services/links/checkout-terms';
import { urlOfOrderPage, type OrderPage } from '../../services/links/order-page';
import { gatewayAccount, requireGateway } from '../../services/payments/merchant';
import { Field, type FormState } from '../Field';
import type { PageAnswer } from '../page';

const METHOD_BUTTONS = { card: 'Pay by card', payLater: 'Pay later' };

/** A number that a form carries in a hidden field. */
export const hiddenNumber = z.coerce.number('Reload the page and try again.').pipe(amountField);

interface Props {
  order: Order;
  terms: CheckoutTerms;
  form: FormState;
  /** The button of an order that is not paid online. */
  submit?: string;
  children?: ComponentChildren;
}

export function CheckoutForm({ order, terms, form, submit = 'Place order', children }: Props): JSX.Element {
  const required = terms.address === 'required';
  return (
    <form method="post">
      {(terms.asksWho || terms.address !== 'none') && <h2>Delivery details</h2>}
      {terms.asksWho && (
        <>
          <Field form={form} name="name" label="Your name" autocomplete="name" required />
          <Field form={form} name="email" label="E-mail" type="email" autocomplete="email" />
          <Field form={form} name="phone" label="Phone (if you give no e-mail)" type="tel" autocomplete="tel" />
        </>
      )}
      {terms.address !== 'none' && (
        <Field
          form={form}
          name="address"
          label={required ? 'Delivery address' : 'Delivery address (unless already given)'}
          type="multiline"
          autocomplete="street-address"
          required={required}
        />
      )}
      <input type="hidden" name="totalCents" value={order.totalCents} />
      {children}
      {terms.methods.map((method, index) => (
        <button name="way" value={method} class={index > 0 ? 'outlined' : undefined}>
          {METHOD_BUTTONS[method]}
        </button>
      ))}
      {terms.methods.length === 0 && <button>{submit}</button>}
    </form>
  );
}

export function readDetails(values: FormState['values'], terms: CheckoutTerms): CheckoutDetails {
  const shape = {
    totalCents: hiddenNumber,
    address: terms.address === 'required' ? deliveryAddressField : deliveryAddressField.optional(),
  };
  if (!terms.asksWho) return z.object(shape).parse(values);
  const { totalCents, address, ...buyer } = buyerInputSchema.extend(shape).parse(values);
  if (!buyer.email && !buyer.phone) throw new InvalidInput('email', 'Enter an e-mail address or a phone number.');
  return { totalCents, address, buyer };
}

/** Where the details lead: to the gateway's card page, to confirming pay later, or to the order as placed. */
export function nextStep(books: Books, page: OrderPage, terms: CheckoutTerms, way?: string): PageAnswer {
  const url = urlOfOrderPage(books, page);
  const method = terms.methods.find((each) => each === way);
  if (!method) return { redirect: url };
  const confirmUrl = `${url}/${method}`;
  if (method === 'payLater') return { redirect: confirmUrl };
  return { redirect: requireGateway(books).cardPageUrl(gatewayAccount(books), confirmUrl) };
}
