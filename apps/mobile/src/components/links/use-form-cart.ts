import { useCallback } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useCart, type Cart, type CartEditor, type CartOptions, type EditCart } from '../cart';

/** A cart as a form's field. The server checks its lines. */
export const cartField = z.custom<Cart>();

/** Edits a form's `cart`, so that leaving asks about it as about any other field. */
export function useFormCart<Input extends { cart: Cart }>(
  form: UseFormReturn<Input, unknown, unknown>,
  options?: CartOptions,
): CartEditor {
  const { control, getValues, setValue } = form as unknown as UseFormReturn<{ cart: Cart }>;
  const edit = useCallback<EditCart>(
    (change) => setValue('cart', change(getValues('cart')), { shouldDirty: true }),
    [getValues, setValue],
  );
  return useCart(useWatch({ control, name: 'cart' }), edit, options);
}
