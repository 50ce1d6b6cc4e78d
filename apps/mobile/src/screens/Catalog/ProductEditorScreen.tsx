import type { ProductDetail } from '@direct-sales/contract';
import { Button, Grow, Inline } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice, FormMoney, FormRefusal, FormSwitch, FormText, FormWholeNumber } from '../../components';
import { Loaded, Screen, SuggestedText } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useCategories, useRead, useUser } from '../../store';
import { BarcodeField } from './components/BarcodeField';
import { ComponentsField } from './components/ComponentsField';
import { PictureField } from './components/PictureField';
import { useDeleteProduct } from './use-delete-product';
import { useProductForm } from './use-product-form';

const SOURCES = [
  { value: 'custom', label: 'My own product' },
  { value: 'corporate', label: 'From my company' },
];

export function ProductEditorScreen({ route }: ScreenProps<'ProductEditor'>): ReactElement {
  const { productId, likeId, bundle = false } = route.params ?? {};
  const id = productId ?? likeId;
  const product = useRead('getProduct', id ? { params: { id } } : null);
  if (!id) return <ProductEditor bundle={bundle} />;
  return (
    <Loaded read={product} screenTitle={productId ? 'Edit product' : 'New product'}>
      {(data) => (
        <ProductEditor {...(productId ? { product: data } : { like: data })} bundle={data.source === 'bundle'} />
      )}
    </Loaded>
  );
}

interface EditorProps {
  product?: ProductDetail;
  like?: ProductDetail;
  bundle: boolean;
}

function ProductEditor({ product, like, bundle }: EditorProps): ReactElement {
  const categories = useCategories();
  const { wholesaleDiscountPercent } = useUser();
  const deletion = useDeleteProduct();
  const form = useProductForm({ product, like, bundle, guard: !deletion.done });
  const [source, priceCents, costCents] = useWatch({
    control: form.control,
    name: ['source', 'priceCents', 'wholesaleCents'],
  });
  const isDiscounted = source === 'corporate' && wholesaleDiscountPercent !== null;
  const discountHint = isDiscounted ? `Leave empty for ${wholesaleDiscountPercent}% off.` : undefined;
  const noun = bundle ? 'bundle' : 'product';

  return (
    <Screen title={`${product ? 'Edit' : 'New'} ${noun}`} onSave={form.submit} saving={form.saving}>
      <FormRefusal form={form} />
      <FormText form={form} name="name" label="Name" autoFocus={!product && !like} />
      <Inline align="flex-start">
        {!bundle && (
          <Grow>
            <FormText
              form={form}
              name="variant"
              label="Shade or size"
              hint="If it comes in several."
              autoFocus={Boolean(like)}
            />
          </Grow>
        )}
        <Grow>
          <FormText
            form={form}
            name="sku"
            label="SKU"
            kind="code"
            hint={product ? undefined : 'Leave empty to get one.'}
          />
        </Grow>
      </Inline>
      <Inline align="flex-start">
        <Grow>
          <FormMoney form={form} name="priceCents" label="Price" />
        </Grow>
        {!bundle && (
          <Grow>
            <FormMoney
              form={form}
              name="wholesaleCents"
              label="Wholesale cost"
              hint={priceCents && costCents && costCents > priceCents ? 'That is more than its price.' : discountHint}
            />
          </Grow>
        )}
      </Inline>
      {bundle && <ComponentsField form={form} />}
      {!bundle && !product && (
        <Inline align="flex-start">
          <Grow>
            <FormWholeNumber form={form} name="openingQty" label="In stock now" />
          </Grow>
          <Grow>
            <FormWholeNumber form={form} name="minQty" label="Minimum" />
          </Grow>
        </Inline>
      )}
      {!bundle && (
        <FormChoice
          form={form}
          name="source"
          label="Kind"
          options={SOURCES}
          hint="Only your company’s products go on its order sheet."
        />
      )}
      <SuggestedText form={form} name="category" label="Category" suggestions={categories.names} />
      {!bundle && (
        <FormWholeNumber
          form={form}
          name="packSize"
          label="Units in a pack"
          hint="Only if you must order whole packs."
        />
      )}
      <BarcodeField form={form} />
      <FormText form={form} name="description" label="Description" multiline hint="Customers see this." />
      <PictureField form={form} imageUrl={product?.imageUrl ?? null} />
      {product && !bundle && (
        <FormSwitch
          form={form}
          name="discontinued"
          label="Discontinued"
          hint="You can sell what is left. It is no longer refilled."
        />
      )}
      {product && (
        <Button
          variant="outlined"
          destructive
          icon="trash-can-outline"
          label={`Delete ${noun}`}
          loading={deletion.busy}
          onPress={() => void deletion.ask(product)}
        />
      )}
    </Screen>
  );
}
