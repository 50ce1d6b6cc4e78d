import { ReadyToSendScreen } from '../../screens/Messages/ReadyToSendScreen';
import type { MessagesParams } from '../params/messages';
import type { ScreenTable } from '../screen-table';

export const messagesScreens: ScreenTable<MessagesParams> = {
  ReadyToSend: { component: ReadyToSendScreen, path: 'ready-to-send' },
};
