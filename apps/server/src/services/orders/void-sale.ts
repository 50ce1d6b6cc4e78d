import { Conflict, isLive, voidSaleObstacle, type Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { voidOrderPayment } from '../payments/paying';
import { reverseMendedSince } from '../stock/undoing';
import { cancelOrder, takeBackDelivery } from './after-sale';
import { loadOrder } from './order-rows';

/** Takes back a sale that was rung up by mistake. No money came, so none is refunded. */
export async function voidSale(tx: Transaction, id: string): Promise<Order> {
  const before = await loadOrder(tx, id);
  const obstacle = voidSaleObstacle(before);
  if (obstacle) throw new Conflict('orderState', obstacle);
  let order = before;
  while (order.deliveries.length > 0) order = await takeBackDelivery(tx, order);
  for (const payment of order.payments.filter(isLive)) await voidOrderPayment(tx, id, payment.id);
  order = await cancelOrder(tx, id, 'Taken back: rung up by mistake');
  const [first] = before.deliveries;
  if (first) await reverseMendedSince(tx, before, order, first.at);
  return order;
}
