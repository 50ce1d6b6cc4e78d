import type { PublicPage } from '../page';
import { answerPages } from './answer';
import { invitationPage } from './invitation';

export const partyPages: PublicPage[] = [invitationPage, ...answerPages];
