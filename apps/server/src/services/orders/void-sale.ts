import { Conflict, isLive, voidSaleObstacle, type Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { voidOrderPayment } from '../payments/paying';
import { cancelOrder, undoLatest } from './after-sale';
import { loadOrder } from './order-rows';

/** Takes back a sale that was rung up by mistake. No money came, so none is refunded. */
export async function voidSale(tx: Transaction, id: string): Promise<Order> {
  let order = await loadOrder(tx, id);
  const obstacle = voidSaleObstacle(order);
  if (obstacle) throw new Conflict('orderState', obstacle);
  while (order.deliveries.length > 0) order = await undoLatest(tx, id);
  for (const payment of order.payments.filter(isLive)) await voidOrderPayment(tx, id, payment.id);
  return cancelOrder(tx, id, 'Taken back: rung up by mistake');
}
