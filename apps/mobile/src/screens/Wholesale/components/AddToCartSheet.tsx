import { qtyField } from '@direct-sales/contract';
import { useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import { putRead, useAppDispatch, useWrite } from '../../../store';
import { UnitsSheet } from '../../../components';

interface Props {
  productId: string;
  name: string;
  /** She is somewhere else, so the confirmation offers the way to the cart. */
  offerCart?: boolean;
  onClose: () => void;
}

/** Adds units of a product to the wholesale cart by hand. */
export function AddToCartSheet({ productId, name, offerCart, onClose }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const add = useWrite('addToWholesaleCart');

  function save(qty: number): void {
    add.run({ body: { productId, qty } }, (cart) => {
      dispatch(putRead('getWholesaleCart', {}, cart));
      const action = { label: 'View cart', onPress: () => navigation.navigate('WholesaleCart') };
      if (offerCart) toast(`Added ${qty} to the wholesale cart`, { action });
      onClose();
    });
  }

  return (
    <UnitsSheet
      title="Order by hand"
      subtitle={name}
      initial={1}
      rule={qtyField}
      hint="These come on top of any refill."
      submitLabel="Add"
      submitting={add.busy}
      onSubmit={save}
      onClose={onClose}
    />
  );
}
