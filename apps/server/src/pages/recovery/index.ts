import type { PublicPage } from '../page';

export const recoveryPages: PublicPage[] = [];
