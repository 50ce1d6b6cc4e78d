import { countOf } from '@direct-sales/domain';
import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useOpenTab } from '../../navigation/hooks';

/** Says how many items behind a figure have no cost, and leads to them. */
export function MissingCosts({ count, effect }: { count: number; effect: string }): ReactElement | null {
  const openTab = useOpenTab();
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      message={`${countOf(count, 'item has', 'items have')} no cost, so ${effect}.`}
      action={{ label: 'Enter costs', onPress: () => openTab('Inventory', { filter: 'needsCost' }) }}
    />
  );
}
