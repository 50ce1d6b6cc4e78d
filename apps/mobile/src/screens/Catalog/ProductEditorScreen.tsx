import type { ProductDetail } from '@direct-sales/contract';
import { Button, Grow, Inline } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FormChoice, FormMoney, FormRefusal, FormSwitch, FormText, FormWholeNumber } from '../../components';
import { Loaded, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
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
  const id = route.params?.productId;
  const product = useRead('getProduct', id ? { params: { id } } : null);
  if (!id) return <ProductEditor bundle={route.params?.bundle ?? false} />;
  return (
    <Loaded read={product} screenTitle="Edit product">
      {(data) => <ProductEditor product={data} bundle={data.source === 'bundle'} />}
    </Loaded>
  );
}

function ProductEditor({ product, bundle }: { product?: ProductDetail; bundle: boolean }): ReactElement {
  const deletion = useDeleteProduct();
  const form = useProductForm({ product, bundle, guard: !deletion.done });
  const noun = bundle ? 'bundle' : 'product';

  return (
    <Screen title={`${product ? 'Edit' : 'New'} ${noun}`} onSave={form.submit} saving={form.saving}>
      <FormRefusal form={form} />
      <FormText form={form} name="name" label="Name" autoFocus={!product} />
      <FormText form={form} name="sku" label="SKU" kind="code" />
      <Inline align="flex-start">
        <Grow>
          <FormMoney form={form} name="priceCents" label="Price" />
        </Grow>
        {!bundle && (
          <Grow>
            <FormMoney form={form} name="wholesaleCents" label="Wholesale cost" />
          </Grow>
        )}
      </Inline>
      {bundle && <ComponentsField form={form} parts={product?.parts ?? []} />}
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
