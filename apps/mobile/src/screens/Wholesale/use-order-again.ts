import { ApiError } from '@direct-sales/api-client';
import { countOf, type Order, type OrderLine } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useShowError } from '../../components';
import { unitsByProduct } from '../../components/units-by-product';
import { useAppNavigation } from '../../navigation/hooks';
import { callRoute, messageOf, putRead, useAppDispatch, useWrite } from '../../store';

const forHerShelf = ({ qty, fulfillment }: OrderLine): number => (fulfillment === 'dropship' ? 0 : qty);
const naming = (heading: string, names: string[]): string =>
  names.length > 0 ? ` ${heading}: ${names.join(', ')}.` : '';

/** It outlives the screen that began it. A second at the same time would add the same units again. */
let topUpUnderWay: Promise<void> | undefined;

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
    const discontinued: string[] = [];
    for (const { productId, name, units } of wanted) {
      const qty = units - (inCart.get(productId) ?? 0);
      if (qty <= 0) continue;
      try {
        cart = await add.send({ body: { productId, qty } });
        added += qty;
      } catch (error) {
        if (error instanceof ApiError && error.status === 404) gone.push(name);
        else if (error instanceof ApiError && error.code === 'discontinued') discontinued.push(name);
        else if (added === 0) throw error;
        else {
          const progress = `Only ${countOf(added, 'unit')} got into the cart. Order again adds the rest.`;
          return toast(`${messageOf(error)} ${progress}`, { tone: 'danger' });
        }
      }
    }
    dispatch(putRead('getWholesaleCart', {}, cart));
    if (navigation.isFocused()) navigation.navigate('WholesaleCart');
    const leftOut = naming('No longer in your catalog', gone) + naming('Discontinued', discontinued);
    toast(`${added > 0 ? `Added ${countOf(added, 'unit')} by hand.` : 'Nothing to add.'}${leftOut}`);
  }

  function start(): void {
    toast(topUpUnderWay ? 'Still adding to your wholesale cart…' : 'Adding to your wholesale cart…', { tone: 'info' });
    topUpUnderWay ??= topUp()
      .catch(showError)
      .finally(() => (topUpUnderWay = undefined));
  }

  return wanted.length > 0 ? start : undefined;
}
