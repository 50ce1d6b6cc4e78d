import { ApiError } from '@direct-sales/api-client';
import { productInputSchema, unitsField, type ProductDetail, type ProductInput } from '@direct-sales/contract';
import { nameWithVariant, parentNameOf, type Product } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useRef } from 'react';
import { z } from 'zod';
import { useAppForm, type AppForm } from '../../components';
import type { PickedFile } from '../../device/types';
import { useAppNavigation } from '../../navigation/hooks';
import { messageOf, useAppDispatch, useUser, useWrite } from '../../store';
import { makeCount, saveCounts } from '../../store/counts/thunks';

const formSchema = productInputSchema.extend({
  picture: z.custom<PickedFile | 'kept' | 'none'>(),
  openingQty: unitsField.optional(),
  minQty: unitsField.optional(),
});

export type ProductForm = AppForm<z.input<typeof formSchema>>;

const BLANK = { name: '', sku: '', barcode: '', description: '', components: [], picture: 'none' as const };

/** The form has the name without its shade, and only a cost that is the product's own. */
function sharedByShades(product: Product): Partial<ProductInput> {
  const { source, category, packSize, description, priceCents } = product;
  const wholesaleCents = product.costFromDiscount ? null : product.wholesaleCents;
  return { name: parentNameOf(product), source, category, packSize, description, priceCents, wholesaleCents };
}

interface Options {
  product: ProductDetail | undefined;
  /** The product that a new one is another shade or size of. */
  like?: ProductDetail;
  bundle: boolean;
  guard: boolean;
}

/** Saves the product, and then its minimum, opening count and picture. */
export function useProductForm({ product, like, bundle, guard }: Options): ProductForm {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  // With a discount, most of what she adds is the company's, and only that gets its cost from it.
  const usualSource = useUser().wholesaleDiscountPercent === null ? 'custom' : 'corporate';
  const create = useWrite('createProduct');
  const update = useWrite('updateProduct');
  const setPicture = useWrite('setProductPicture');
  const removePicture = useWrite('removeProductPicture');
  const setMinimum = useWrite('setMinimum');
  // Where a later step fails, the form stays open, and saving again must change this product and not add another.
  const added = useRef<{ id?: string; minQty: number; openingQty: number }>({ minQty: 0, openingQty: 0 });

  async function saveNew(body: ProductInput): Promise<Product> {
    const { id } = added.current;
    const saved = await (id ? update.send({ params: { id }, body }) : create.send({ body }));
    added.current.id = saved.id;
    return saved;
  }

  async function saveStock({ id: productId, name }: Product, minQty = 0, openingQty = 0): Promise<void> {
    if (minQty !== added.current.minQty) await setMinimum.send({ params: { productId }, body: { minQty } });
    if (openingQty !== added.current.openingQty) {
      void dispatch(saveCounts([dispatch(makeCount({ productId, name }, openingQty))]));
    }
    added.current = { ...added.current, minQty, openingQty };
  }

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
    schema: formSchema,
    guard,
    record: product,
    defaultValues: product
      ? { ...product, ...sharedByShades(product), picture: 'kept' }
      : { ...BLANK, source: bundle ? 'bundle' : usualSource, ...(like && sharedByShades(like)) },
    async onSubmit({ picture, openingQty, minQty, ...typed }, sendChanges) {
      const body = { ...typed, name: nameWithVariant(typed.name, typed.variant ?? null) };
      const saved = await (product
        ? sendChanges(body, (changes) => update.send({ params: { id: product.id }, body: changes }))
        : saveNew(body));
      await saveStock(saved, minQty, openingQty);
      await savePicture(saved, picture);
      toast(`${saved.name} saved`, { tone: 'success' });
      navigation.goBack();
    },
  });
}
