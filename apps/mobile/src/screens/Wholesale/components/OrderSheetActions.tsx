import { orderSheet, orderSheetText, type Order } from '@direct-sales/domain';
import { Button, Card, Grow, Inline, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useShare } from '../../../components';
import { useDownload } from '../../../store';

/** Hands her a placed wholesale order as the company takes it. An order of custom products alone has no sheet. */
export function OrderSheetActions({ order }: { order: Order }): ReactElement | null {
  const { copy } = useShare();
  const csv = useDownload('getOrderSheetCsv');
  const pdf = useDownload('getOrderSheetPdf');
  const sheet = orderSheet(order);
  const request = { params: { id: order.id } };
  if (sheet.units === 0) return null;

  const actions = [
    { icon: 'content-copy', label: 'Copy', onPress: () => copy(orderSheetText(sheet)) },
    { icon: 'file-delimited-outline', label: 'CSV', loading: csv.busy, onPress: () => csv.share(request) },
    { icon: 'printer-outline', label: 'Print', loading: pdf.busy, onPress: () => pdf.print(request) },
  ] as const;
  return (
    <Card title="Order sheet">
      <Text variant="caption" tone="secondary">
        SKUs and quantities, to enter on your company’s site.
      </Text>
      <Inline>
        {actions.map((action) => (
          <Grow key={action.label}>
            <Button compact variant="outlined" {...action} />
          </Grow>
        ))}
      </Inline>
    </Card>
  );
}
