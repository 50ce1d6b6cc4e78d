import { formatMoney } from '@direct-sales/domain';
import { Notice } from '@direct-sales/ui-kit';
import { useRef, type ReactElement } from 'react';
import { changeOf, describeHanded, remarksOn, standingOf } from '../../../components/sales/sale-words';
import { useAppDispatch, useAppSelector, useShowError } from '../../../store';
import { saleTotal, selectSales, undoSale } from '../../../store/till';

interface Props {
  saleKey: string;
  /** Gets the draft that its cart has become again. */
  onUndone: (draftId: string) => void;
}

/** Where the sale before this one stands, with its change and the way to take it back. */
export function LastSale({ saleKey, onUndone }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const sale = useAppSelector((state) => selectSales(state).find(({ key }) => key === saleKey));
  const isUndoing = useRef(false);
  if (!sale) return null;

  function undo(): void {
    if (isUndoing.current) return;
    isUndoing.current = true;
    void dispatch(undoSale(saleKey))
      .then(({ id }) => onUndone(id), showError)
      .finally(() => (isUndoing.current = false));
  }

  const { label, tone } = standingOf(sale);
  const changeCents = changeOf(sale.memo.handed);
  const change = changeCents > 0 ? [`Change due ${formatMoney(changeCents)}.`] : [];
  const summary = `${label}: ${formatMoney(saleTotal(sale))}, ${describeHanded(sale)}.`;
  return (
    <Notice
      tone={tone}
      icon={sale.state === 'ready' ? 'cellphone-check' : undefined}
      message={[summary, ...change, ...remarksOn(sale)].join(' ')}
      action={{ label: 'Undo', onPress: undo }}
    />
  );
}
