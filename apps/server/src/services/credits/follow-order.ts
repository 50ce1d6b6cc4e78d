import type { OrderFollower } from '../orders/follower';

export const followCredit: OrderFollower = async () => {};
