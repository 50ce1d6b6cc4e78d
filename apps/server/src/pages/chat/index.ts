import type { PublicPage } from '../page';

export const chatPages: PublicPage[] = [];
