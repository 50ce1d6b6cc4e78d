import type { PublicPage } from '../page';
import { answerPages } from './answer';
import { hostPage } from './host';
import { invitationPage } from './invitation';

export const partyPages: PublicPage[] = [invitationPage, ...answerPages, hostPage];
