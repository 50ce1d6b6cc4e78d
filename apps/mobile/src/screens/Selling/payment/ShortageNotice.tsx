import { describeShortage, isGivenUp, isHolding, orderShortages, partsOf, type Order } from '@direct-sales/domain';
import { Button, Notice, Stack } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useCurrentProducts } from '../../../components/cart';
import { putRead, useAppDispatch, useUser, useWrite } from '../../../store';

interface Props {
  order: Order;
  /** The server's words, once it has refused a payment for want of stock. */
  refusal: string | undefined;
  onCovered: () => void;
  onEdit: (() => void) | undefined;
}

/** Names what is short before she takes any money, and offers the ways out. */
export function ShortageNotice({ order, refusal, onCovered, onEdit }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const takesOpenOrders = useUser().fulfillmentOptions.includes('openOrder');
  const coverShortages = useWrite('coverShortages');
  const needsStock = order.kind === 'customer' && !isGivenUp(order) && !isHolding(order);
  const parts = needsStock ? order.lines.flatMap(partsOf) : [];
  const products = useCurrentProducts(parts.map(({ productId }) => productId));
  const shortages = needsStock ? orderShortages(order, (id) => products.get(id)?.available ?? Infinity) : [];
  if (!refusal && shortages.length === 0) return null;

  function cover(): void {
    coverShortages.run({ params: { id: order.id } }, (covered) => {
      dispatch(putRead('getOrder', { params: { id: covered.id } }, covered));
      onCovered();
    });
  }

  return (
    <Stack gap="sm">
      {refusal ? (
        <Notice tone="danger" title="Nothing was taken" message={refusal} />
      ) : (
        <Notice tone="warning" title="There is not enough stock" message={shortages.map(describeShortage).join(' ')} />
      )}
      {takesOpenOrders && <Button label="Sell the rest as open-order" loading={coverShortages.busy} onPress={cover} />}
      {onEdit && <Button label="Change the order" variant="outlined" onPress={onEdit} />}
    </Stack>
  );
}
