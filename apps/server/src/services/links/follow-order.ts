import type { OrderFollower } from '../orders/follower';

export const followLink: OrderFollower = async () => {};
