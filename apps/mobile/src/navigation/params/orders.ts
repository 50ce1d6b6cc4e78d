import type { Order } from '@direct-sales/domain';

export type OrdersTabParams =
  { view?: 'history' | 'queue'; status?: Order['status']; kind?: Order['kind'] } | undefined;

export type OrdersParams = {
  OrderDetail: { orderId: string };
  Deliver: { orderId: string; lineId?: string };
  Return: { orderId: string };
};
