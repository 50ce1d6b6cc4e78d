import { linkInputSchema, type Link } from '@direct-sales/contract';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSwitch, FormText, Loaded, Screen, useAppForm } from '../../components';
import { CartFooter, cartFromLines, type CartEditor } from '../../components/cart';
import { CartCard } from '../../components/links/CartCard';
import { cartField, useFormCart } from '../../components/links/use-form-cart';
import { FormParty } from '../../components/links/FormParty';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead, useWrite } from '../../store';
import { useShowLink } from './use-show-link';

const schema = linkInputSchema.pick({ title: true, partyId: true, fixed: true }).extend({ cart: cartField });

export function LinkEditorScreen({ route }: ScreenProps<'LinkEditor'>): ReactElement {
  const { linkId: id, partyId } = route.params ?? {};
  const link = useRead('getLink', id ? { params: { id } } : null);
  if (!id) return <LinkForm partyId={partyId} />;
  return (
    <Loaded read={link} screenTitle="Edit link">
      {(data) => <LinkForm link={data} partyId={data.partyId} />}
    </Loaded>
  );
}

function LinkForm({ link, partyId = null }: { link?: Link; partyId?: string | null }): ReactElement {
  const navigation = useAppNavigation();
  const show = useShowLink();
  const create = useWrite('createLink');
  const update = useWrite('updateLink');
  const form = useAppForm({
    schema,
    defaultValues: {
      title: link?.title ?? '',
      partyId,
      fixed: link?.fixed ?? false,
      cart: { ...cartFromLines(link?.cartLines ?? []), couponCodes: link?.couponCodes ?? [] },
    },
    record: link,
    async onSubmit({ cart: _priced, ...fields }, sendChanges) {
      const cart = { cartLines: editor.input.lines, couponCodes: editor.input.couponCodes };
      const edited = { ...fields, ...(form.getFieldState('cart').isDirty && cart) };
      const saved = await (link
        ? sendChanges(edited, (body) => update.send({ params: { id: link.id }, body }))
        : create.send({ body: { ...fields, ...cart } }));
      show(saved);
      if (link) navigation.goBack();
      else navigation.replace('LinkDetail', { linkId: saved.id });
    },
  });
  const { control, setValue } = form;
  const chosenId = useWatch({ control, name: 'partyId' });
  const editor: CartEditor = useFormCart(form, { savedCodes: link?.couponCodes, whose: { partyId: chosenId } });
  const inPerson = useRead('getParty', chosenId ? { params: { id: chosenId } } : null).data?.type === 'inPerson';
  // What is bought for an in-person party is handed over there, so the total has no shipping.
  useEffect(() => setValue('cart.handOver', inPerson), [setValue, inPerson, link]);
  const save = { label: link ? 'Save link' : 'Create link', loading: form.saving, onPress: form.submit };

  return (
    <Screen title={link ? 'Edit link' : 'New link'} footer={<CartFooter totals={editor.totals} action={save} />}>
      <CartCard editor={editor} hideStock />
      <FormText form={form} name="title" label="Title" hint="Optional. It heads the page that customers see." />
      <FormSwitch
        form={form}
        name="fixed"
        label="Fixed cart"
        hint="Customers cannot change quantities or drop a line. Use it for a deal or a free gift."
      />
      <FormParty form={form} name="partyId" />
    </Screen>
  );
}
