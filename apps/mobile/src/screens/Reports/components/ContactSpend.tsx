import { countOf, formatMoney } from '@direct-sales/domain';
import { Card, Text, ValueRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { useRead } from '../../../store';

/** What a contact has spent in all, and what she usually buys. Nothing, before her first paid order. */
export function ContactSpend({ contactId }: { contactId: string }): ReactElement | null {
  const dates = useDates();
  const spend = useRead('getContactSpend', { params: { id: contactId } }).data;
  if (!spend?.lastOn) return null;
  return (
    <Card>
      <ValueRow
        strong
        label="Lifetime spend"
        value={formatMoney(spend.goodsCents)}
        caption={`${countOf(spend.orders, 'order')}, without tax or shipping. Last bought ${dates.date(spend.lastOn)}.`}
      />
      {spend.usual.length > 0 && <Text variant="strong">Usually buys</Text>}
      {spend.usual.map(({ productId, name, orders }) => (
        <ValueRow key={productId} label={name} value={countOf(orders, 'time')} />
      ))}
    </Card>
  );
}
