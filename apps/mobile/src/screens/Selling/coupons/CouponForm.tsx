import { couponInputSchema } from '@direct-sales/contract';
import { countOf, type Coupon } from '@direct-sales/domain';
import { ChoiceChips, Notice, useConfirm, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  FormChoice,
  FormDate,
  FormMoney,
  FormPercent,
  FormRefusal,
  FormSwitch,
  FormText,
  FormWholeNumber,
  Screen,
  useAppForm,
  useFormField,
  type AppForm,
} from '../../../components';
import type { z } from 'zod';
import { useAppNavigation } from '../../../navigation/hooks';
import { useWrite } from '../../../store';
import { CouponProducts } from './CouponProducts';

type Form = AppForm<z.input<typeof couponInputSchema>>;

const SCOPES = [
  { value: 'cart', label: 'Whole cart' },
  { value: 'product', label: 'Products' },
  { value: 'bogo', label: 'Buy one, get one' },
];
const SCOPE_HINTS = {
  cart: 'Comes off all the goods, after other discounts. An order takes one.',
  product: 'Comes off the products that you choose, once per order.',
  bogo: 'From dearest to cheapest, every second item is free.',
};
const TYPES = [
  { value: 'percent', label: 'A percentage' },
  { value: 'amount', label: 'An amount' },
] as const;

const BLANK = {
  scope: 'cart',
  type: 'percent',
  minSpendCents: null,
  maxUses: null,
  startsAt: null,
  endsAt: null,
  active: true,
} as const;

interface Props {
  owner: Coupon['owner'];
  coupon?: Coupon;
  /** What she has typed already of a new one. */
  code?: string;
}

/** A BOGO's 100% is not hers to keep, should it become another kind. */
const startFrom = (coupon: Coupon) => ({ ...coupon, value: coupon.scope === 'bogo' ? undefined : coupon.value });

export function CouponForm({ owner, coupon, code = '' }: Props): ReactElement {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const create = useWrite('createCoupon');
  const update = useWrite('updateCoupon');
  const deletion = useWrite('deleteCoupon');
  const form = useAppForm({
    schema: couponInputSchema,
    defaultValues: coupon ? startFrom(coupon) : { ...BLANK, code, owner, productIds: [] },
    record: coupon,
    async onSubmit(typed, sendChanges) {
      const entered = { ...typed, productIds: typed.scope === 'cart' ? [] : typed.productIds };
      // The same number means something else under another kind, so it goes along.
      const withValue = typed.type !== coupon?.type || typed.scope !== coupon?.scope ? { value: typed.value } : {};
      const saved = await (coupon
        ? sendChanges(entered, (changes) =>
            update.send({ params: { id: coupon.id }, body: { ...withValue, ...changes } }),
          )
        : create.send({ body: entered }));
      toast(`${saved.code} saved`);
      navigation.goBack();
    },
  });
  const scope = useWatch({ control: form.control, name: 'scope' });

  async function remove({ id, code }: Coupon): Promise<void> {
    const message = 'Orders that have a payment, are on account or were invoiced keep their saving.';
    if (!(await confirm({ title: `Delete ${code}?`, message, confirmLabel: 'Delete', destructive: true }))) return;
    form.reset();
    deletion.run({ params: { id } }, () => navigation.goBack());
  }

  return (
    <Screen
      title={coupon ? 'Edit coupon' : 'New coupon'}
      onSave={form.submit}
      saving={form.saving}
      menu={
        coupon && [
          { label: 'Delete coupon', icon: 'trash-can-outline', destructive: true, onPress: () => void remove(coupon) },
        ]
      }
    >
      <FormRefusal form={form} />
      {owner === 'corporate' && <Notice message="From your company’s flyer. It works in your wholesale cart only." />}
      <FormText form={form} name="code" label="Code" kind="code" autoFocus={!coupon && !code} />
      <FormChoice form={form} name="scope" label="Kind" options={SCOPES} hint={SCOPE_HINTS[scope]} />
      {scope !== 'bogo' && <Reduction form={form} />}
      {scope !== 'cart' && <Products form={form} optional={scope === 'bogo'} />}
      <FormMoney
        form={form}
        name="minSpendCents"
        label="Minimum spend"
        hint="Optional. Counts items, not tax or shipping."
      />
      <FormWholeNumber
        form={form}
        name="maxUses"
        label="Number of uses"
        hint={`Leave it empty for no limit.${coupon?.uses ? ` Used ${countOf(coupon.uses, 'time')} so far.` : ''}`}
      />
      <FormDate form={form} name="startsAt" label="First day" clearable />
      <FormDate form={form} name="endsAt" label="Last day" clearable hint="It works until the end of that day." />
      <FormSwitch form={form} name="active" label="Active" />
    </Screen>
  );
}

function Reduction({ form }: { form: Form }): ReactElement {
  const type = useFormField(form, 'type');
  const Value = type.value === 'amount' ? FormMoney : FormPercent;

  // The same number means cents under one type and a percentage under the other.
  function changeType(next: Coupon['type']): void {
    if (next !== type.value) form.setValue('value', null as never);
    type.onChange(next);
  }

  return (
    <>
      <ChoiceChips label="Takes off" options={TYPES} value={type.value} error={type.error} onChange={changeType} />
      <Value form={form} name="value" label={type.value === 'amount' ? 'Amount off' : 'Percent off'} />
    </>
  );
}

function Products({ form, optional }: { form: Form; optional: boolean }): ReactElement {
  const { value = [], onChange, error } = useFormField(form, 'productIds');
  const hint = optional && value.length === 0 ? 'With none chosen, every product qualifies.' : undefined;
  return <CouponProducts ids={value} {...{ onChange, error, hint }} />;
}
