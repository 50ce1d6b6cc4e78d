import { ApiError } from '@direct-sales/api-client';
import { productInputSchema, unitsField, type ProductDetail } from '@direct-sales/contract';
import type { Product } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useRef } from 'react';
import { z } from 'zod';
import { useAppForm, type AppForm } from '../../components';
import type { PickedFile } from '../../device/types';
import { useAppNavigation } from '../../navigation/hooks';
import { messageOf, useAppDispatch, useWrite } from '../../store';
import { makeCount, saveCounts } from '../../store/counts/thunks';

const formSchema = productInputSchema.extend({
  picture: z.custom<PickedFile | 'kept' | 'none'>(),
  openingQty: unitsField.optional(),
  minQty: unitsField.optional(),
});
/** An imported product that came without a SKU can stay so. */
const noSkuSchema = formSchema.partial({ sku: true }) as unknown as typeof formSchema;

export type ProductForm = AppForm<z.input<typeof formSchema>>;

const BLANK = { name: '', sku: '', barcode: '', description: '', components: [], picture: 'none' as const };

interface Options {
  product: ProductDetail | undefined;
  bundle: boolean;
  guard: boolean;
}

/** Saves the product, and then its minimum, opening count and picture. */
export function useProductForm({ product, bundle, guard }: Options): ProductForm {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const create = useWrite('createProduct');
  const update = useWrite('updateProduct');
  const setPicture = useWrite('setProductPicture');
  const removePicture = useWrite('removeProductPicture');
  const setMinimum = useWrite('setMinimum');
  // Where a later step fails, the form stays open, and saving again must change this product and not add another.
  const stored = useRef<Product | undefined>(product);
  const counted = useRef<number>(undefined);

  async function savePicture({ id, imageUrl }: Product, picture: PickedFile | 'kept' | 'none'): Promise<void> {
    try {
      if (typeof picture === 'object') await setPicture.send({ params: { id }, body: picture.body });
      else if (picture === 'none' && imageUrl) await removePicture.send({ params: { id } });
    } catch (error) {
      const message = `All but the picture is saved. ${messageOf(error)}`;
      throw new ApiError(422, { code: 'picture', message, fields: { picture: message } });
    }
  }

  return useAppForm({
    schema: product?.sku === '' ? noSkuSchema : formSchema,
    guard,
    defaultValues: product ? { ...product, picture: 'kept' } : { ...BLANK, source: bundle ? 'bundle' : 'custom' },
    async onSubmit({ picture, openingQty, minQty, ...body }) {
      const before = stored.current;
      const saved = await (before ? update.send({ params: { id: before.id }, body }) : create.send({ body }));
      stored.current = saved;
      const { id, name } = saved;

      if (minQty) await setMinimum.send({ params: { productId: id }, body: { minQty } });
      if (openingQty && openingQty !== counted.current) {
        counted.current = openingQty;
        void dispatch(saveCounts([dispatch(makeCount({ productId: id, name }, openingQty))]));
      }
      await savePicture(saved, picture);
      toast(`${name} saved`, { tone: 'success' });
      navigation.goBack();
    },
  });
}
