import type { Order } from './model';
import { isLive } from './progress';

/** Whether nothing has been stored of the order but its cart, so that a whole sale can take its place. */
export function isBareCart({ kind, status, frozen, invoiceId }: Order): boolean {
  return kind === 'customer' && status === 'draft' && !frozen && !invoiceId;
}

/** Why a sale cannot be taken back as if it had never happened, or null if it can. */
export function voidSaleObstacle(order: Order): string | null {
  if (order.kind !== 'customer' || order.invoiceId || !order.frozen) return 'Only a recorded sale can be taken back.';
  if (order.status === 'cancelled') return 'This sale is already cancelled.';
  if (order.payments.some((payment) => payment.viaGateway && isLive(payment)))
    return 'A card payment has to be refunded. Use a return.';
  const hasMovedOn = order.writtenOffAt || order.refunds.length > 0 || order.lines.some((line) => line.returnedQty > 0);
  return hasMovedOn ? 'This sale has a return, a refund or a write-off, so it cannot be taken back.' : null;
}
