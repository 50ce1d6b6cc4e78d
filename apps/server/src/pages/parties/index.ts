import type { PublicPage } from '../page';

export const partyPages: PublicPage[] = [];
