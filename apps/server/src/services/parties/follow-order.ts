import type { OrderFollower } from '../orders/follower';

export const followParty: OrderFollower = async () => {};
