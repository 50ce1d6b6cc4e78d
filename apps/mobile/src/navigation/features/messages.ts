import { ReadyToSendScreen } from '../../screens/Messages/ReadyToSendScreen';
import type { ScreenTable } from '../screen-table';

export type MessagesParams = {
  ReadyToSend: undefined;
};

export const messagesScreens: ScreenTable<MessagesParams> = {
  ReadyToSend: { component: ReadyToSendScreen, path: 'ready-to-send' },
};
