import { ApiError } from '@direct-sales/api-client';
import { emailField, percentField, priceField, qtyField, requiredText } from '@direct-sales/contract';
import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import { FormMoney, FormPercent, FormText, FormWholeNumber, Screen, useAppForm } from '..';
import { press, renderPart, type } from '../../test/render-app';

const schema = z.object({
  name: requiredText(20, 'Enter a name.'),
  email: emailField.nullish(),
  priceCents: priceField,
  costCents: priceField.optional(),
  qty: qtyField,
  percent: percentField,
});
const onSubmit = jest.fn();

function Form() {
  const defaultValues = { name: 'Balm', email: '', priceCents: 500, costCents: 250, qty: 1, percent: 0 };
  const form = useAppForm({ schema, defaultValues, onSubmit });
  return (
    <Screen title="Form" onSave={form.submit}>
      <FormText form={form} name="name" label="Name" />
      <FormText form={form} name="email" label="E-mail" />
      <FormMoney form={form} name="priceCents" label="Price" />
      <FormMoney form={form} name="costCents" label="Cost" />
      <FormWholeNumber form={form} name="qty" label="Quantity" />
      <FormPercent form={form} name="percent" label="Percent" />
    </Screen>
  );
}

beforeEach(async () => {
  onSubmit.mockReset();
  await renderPart(Form);
});

test.each([
  ['$12', 1200],
  ['12,50', 1250],
  ['1,250.00', 125_000],
])('a price typed as %s is %i cents', async (text, priceCents) => {
  type('Price', text);
  await press('Save');
  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ priceCents }), expect.anything());
});

test('an empty optional field is null or left out, as its schema wants', async () => {
  type('Cost', '');
  await press('Save');
  expect(onSubmit.mock.calls[0][0]).toEqual({ name: 'Balm', email: null, priceCents: 500, qty: 1, percent: 0 });
});

test.each([
  ['Name', '', 'Enter a name.'],
  ['Price', '', 'Enter an amount, like 12.50.'],
  ['Cost', 'ten', 'Enter an amount, like 12.50.'],
  ['Quantity', '0', 'Enter 1 or more.'],
  ['Quantity', '1.5', 'Enter a whole number.'],
  ['Percent', '101', 'Enter a percentage from 0 to 100.'],
])('%s of "%s" gets its message and stays as typed', async (label, text, message) => {
  type(label, text);
  await press('Save');
  expect(screen.getByText(message)).toBeTruthy();
  expect(screen.getByLabelText(label).props.value).toBe(text);
  expect(onSubmit).not.toHaveBeenCalled();
});

test.each([
  ['name', 'That name is taken.'],
  ['notOnScreen', 'The whole message.'],
])('a refusal about %s is shown', async (field, expected) => {
  const fields = { [field]: 'That name is taken.' };
  onSubmit.mockRejectedValue(new ApiError(422, { code: 'invalid', message: 'The whole message.', fields }));
  await press('Save');
  expect(screen.getByText(expected)).toBeTruthy();
});
