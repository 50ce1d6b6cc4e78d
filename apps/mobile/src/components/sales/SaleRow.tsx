import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import type { Sale } from '../../store/till';
import { WALK_UP } from '../order-words';
import { ReadyRow } from './ReadyRow';
import { describeGoods, describeHanded } from './sale-words';

export function SaleRow({ sale }: { sale: Sale }): ReactElement {
  const navigation = useAppNavigation();
  const { key, memo } = sale;
  return (
    <ReadyRow
      entry={sale}
      icon="cash-register"
      title={memo.draft.customer?.name ?? WALK_UP}
      subtitle={`${describeGoods(sale)}\n${describeHanded(sale)}`}
      firstAction={{
        icon: 'pencil-outline',
        label: 'Correct it',
        onPress: () => navigation.push('CorrectSale', { saleKey: key }),
      }}
    />
  );
}
