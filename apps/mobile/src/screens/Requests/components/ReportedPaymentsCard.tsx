import { Card } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useRead } from '../../../store';
import { ReportedPaymentRow } from './ReportedPaymentRow';

/** What the customer of one order says that she has paid, if anything. */
export function ReportedPaymentsCard({ orderId }: { orderId: string }): ReactElement | null {
  const reports = useRead('listReportedPayments', { query: { orderId } }).data?.items ?? [];
  if (reports.length === 0) return null;
  return (
    <Card flush title="Your customer says it’s paid">
      {reports.map((report) => (
        <ReportedPaymentRow key={report.id} report={report} />
      ))}
    </Card>
  );
}
