import type { PublicPage } from '../page';
import { chatPage } from './chat-page';
import { salesPage } from './sales-page';

export const chatPages: PublicPage[] = [salesPage, chatPage];
