import type { OrderFollower } from '../orders/follower';

export const followChat: OrderFollower = async () => {};
