import type { OrderFollower } from '../orders/follower';

export const followInvoice: OrderFollower = async () => {};
