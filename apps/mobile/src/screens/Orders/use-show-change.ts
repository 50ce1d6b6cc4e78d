import type { Order } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { putRead, useAppDispatch } from '../../store';

/** Makes the `onDone` of a write that answers with the order: its screens show it at once, with a word on what changed. */
export function useShowChange(): (message: string) => (order: Order) => void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return (message) => (order) => {
    dispatch(putRead('getOrder', { params: { id: order.id } }, order));
    toast(message);
  };
}
