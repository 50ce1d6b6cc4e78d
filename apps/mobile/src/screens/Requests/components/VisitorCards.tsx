import { isRequest, type Order } from '@direct-sales/domain';
import { Card, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAnswers } from '../use-answers';
import { AnswerButtons } from './AnswerButtons';
import { ReportedPaymentsCard } from './ReportedPaymentsCard';
import { UsedUpCoupons } from './UsedUpCoupons';

/** What a customer has asked or said about an order on its page, and waits for her to answer. */
export function VisitorCards({ order }: { order: Order }): ReactElement | null {
  const answers = useAnswers();
  const { request } = order;
  if (order.kind !== 'customer' || order.status === 'draft') return null;
  return (
    <>
      <ReportedPaymentsCard orderId={order.id} />
      {request && isRequest(order) && order.status === 'awaitingPayment' && (
        <Card title="Requested online">
          <Text selectable>{[request.name, request.email, request.phone].filter(Boolean).join('\n')}</Text>
          <UsedUpCoupons order={order} />
          <AnswerButtons order={order} answers={answers} />
        </Card>
      )}
    </>
  );
}
