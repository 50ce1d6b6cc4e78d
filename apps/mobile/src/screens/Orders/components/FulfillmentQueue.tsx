import type { QueuedOrder } from '@direct-sales/contract';
import { dueQty } from '@direct-sales/domain';
import type { Action, BadgeProps } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { OrderRow, PagedList, useDates } from '../../../components';
import { usePages } from '../../../store';
import { waitBadge } from '../waits';

const GROUPS = ['Owed from parties', 'Paid orders, oldest first'];
const WAITS_SHOWN = 2;

function readinessOf({ waitingFor, lines }: QueuedOrder): BadgeProps[] {
  if (waitingFor.length === 0) {
    const companyShips = lines.every((line) => line.fulfillment === 'dropship' || dueQty(line) === 0);
    return [
      companyShips
        ? { label: 'The company ships it', tone: 'info', icon: 'truck-outline' }
        : { label: 'Ready', tone: 'success', icon: 'check' },
    ];
  }
  const more = waitingFor.length - WAITS_SHOWN;
  const shown = waitingFor.slice(0, WAITS_SHOWN).map((wait) => waitBadge(wait));
  return more > 0 ? [...shown, { label: `Waits for ${more} more` }] : shown;
}

export function FulfillmentQueue({ create }: { create: Action }): ReactElement {
  const dates = useDates();
  return (
    <PagedList
      pages={usePages('listFulfillmentQueue')}
      keyOf={(order) => order.id}
      sectionOf={(order) => GROUPS[order.priority] ?? 'With open-order items'}
      renderItem={(order) => (
        <OrderRow order={order} unitsOf={dueQty} badges={readinessOf(order)} caption={dates.date(order.createdAt)} />
      )}
      empty={{
        icon: 'package-variant-closed-check',
        title: 'Nothing to deliver',
        message: 'Paid orders wait here until you have handed everything over.',
        action: create,
      }}
    />
  );
}
