import type { InventoryItem } from '@direct-sales/contract';
import { expectedCount } from '@direct-sales/domain';
import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement, ReactNode } from 'react';
import { UnitsSheet } from '../../../components';

interface Props {
  item: InventoryItem;
  /** What she entered before. Otherwise it starts at what the books expect, so that a match is one tap. */
  initial?: number;
  submitLabel: string;
  onCount: (counted: number, expected: number) => void;
  onClose: () => void;
  children?: ReactNode;
}

function adviceFor({ setAside, handedOver, owed }: InventoryItem): string {
  return [
    setAside > 0 && `Leave out ${setAside} set aside for paid orders.`,
    handedOver > 0 && `Count in ${handedOver} that you handed over from a cart still in draft.`,
    owed > 0 && `The ${owed} you owe will come out of what you count.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function compare(counted: number, expected: number): string {
  if (counted === expected) return `Matches the ${expected} expected`;
  return `${Math.abs(counted - expected)} ${counted > expected ? 'more' : 'fewer'} than the ${expected} expected`;
}

export function CountSheet({ item, initial, onCount, children, ...sheet }: Props): ReactElement {
  const expected = expectedCount(item);
  const advice = adviceFor(item);
  return (
    <UnitsSheet
      {...sheet}
      title="Count"
      subtitle={item.name}
      initial={initial ?? expected}
      hint={(text) => compare(Number(text), expected)}
      onSubmit={(counted) => onCount(counted, expected)}
    >
      {advice ? <Notice message={advice} /> : null}
      {children}
    </UnitsSheet>
  );
}
