import { ApiError } from '@direct-sales/api-client';
import { countOf, type Order, type OrderLine } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useShowError } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { callRoute, putRead, useAppDispatch, useWrite } from '../../store';
import { unitsByProduct } from '../../components/units-by-product';

const forHerShelf = ({ qty, fulfillment }: OrderLine): number => (fulfillment === 'dropship' ? 0 : qty);

/**
 * Tops the wholesale cart up to what a past order had for her shelf, and opens it. Units that are in the cart already
 * count, so neither a refill nor a second tap orders anything twice.
 */
export function useOrderAgain(order: Order): (() => void) | undefined {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const showError = useShowError();
  const add = useWrite('addToWholesaleCart');
  const wanted = unitsByProduct(order.lines, forHerShelf);

  async function topUp(): Promise<void> {
    let cart = await dispatch(callRoute('getWholesaleCart', {}));
    const inCart = new Map(unitsByProduct(cart.lines, forHerShelf).map(({ productId, units }) => [productId, units]));
    let added = 0;
    const gone: string[] = [];
    for (const { productId, name, units } of wanted) {
      const qty = units - (inCart.get(productId) ?? 0);
      if (qty <= 0) continue;
      try {
        cart = await add.send({ body: { productId, qty } });
        added += qty;
      } catch (error) {
        if (!(error instanceof ApiError && error.status === 404)) throw error;
        gone.push(name);
      }
    }
    dispatch(putRead('getWholesaleCart', {}, cart));
    navigation.navigate('WholesaleCart');
    const leftOut = gone.length > 0 ? ` No longer in your catalog: ${gone.join(', ')}.` : '';
    toast(`${added > 0 ? `Added ${countOf(added, 'unit')} by hand.` : 'Nothing to add.'}${leftOut}`);
  }

  return wanted.length > 0 ? () => void topUp().catch(showError) : undefined;
}
