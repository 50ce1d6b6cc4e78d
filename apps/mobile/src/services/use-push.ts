import type { Notification } from '@direct-sales/contract';
import { useToast } from '@direct-sales/ui-kit';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AppState } from 'react-native';
import { push } from '../device/push';
import { useOpenSubject } from '../screens/Chats/notification-subjects';
import { registerPush } from '../screens/Chats/use-push-permission';
import { useChat } from '../store/chat/hooks';

/** A notification that the system fails to show is still in her list, and in a toast. */
const ignore = (): void => undefined;

/** Turns the socket's notifications into the phone's, shows each in a toast, and opens the one that she taps. */
export function usePush(): void {
  const chat = useChat();
  const toast = useToast();
  const navigation = use(NavigationContainerRefContext);
  const open = useOpenSubject();

  useEffect(() => {
    if (!push.system.asksOnlyOnTap) void registerPush();
    return () => void push.system.clear().catch(ignore);
  }, []);

  useEffect(() => {
    function isInView({ refId }: Notification): boolean {
      const params: { conversationId?: string } | undefined = navigation?.getCurrentRoute()?.params;
      return AppState.currentState !== 'background' && params?.conversationId === refId;
    }
    const stops = [
      chat.on('notification', (notice) => isInView(notice) || push.fire(notice).catch(ignore)),
      push.onReceive((notice) =>
        toast(notice.text, { tone: 'info', action: { label: 'Open', onPress: () => open(notice) } }),
      ),
      push.system.onOpen(open),
    ];
    return () => stops.forEach((stop) => stop());
  }, [chat, toast, navigation, open]);
}
