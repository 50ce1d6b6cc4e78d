import type { PublicPage } from '../page';

export const sellingPages: PublicPage[] = [];
