import { useToast } from '@direct-sales/ui-kit';
import { useAppDispatch, useShowError } from '../../../store';
import { undoSale } from '../../../store/till';

/** Tells her of a sale whose screen she is leaving, with the way to take it back. */
export function useSoldToast(): (sold: { key: string; message: string }) => void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const showError = useShowError();
  return ({ key, message }) =>
    toast(message, {
      onUndo: () => void dispatch(undoSale(key)).then(() => toast('Sale taken back. Its cart is a draft.'), showError),
    });
}
