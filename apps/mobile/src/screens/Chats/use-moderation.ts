import type { Conversation } from '@direct-sales/contract';
import { useConfirm, useToast, type MenuAction } from '@direct-sales/ui-kit';
import { useAppNavigation } from '../../navigation/hooks';
import { useWrite } from '../../store';

/** Blocking or unblocking a conversation's visitor, and deleting the conversation. */
export function useModeration({ id, visitorName, blocked }: Conversation): Record<'toggle' | 'remove', MenuAction> {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const update = useWrite('updateConversation');
  const remove = useWrite('deleteConversation');
  const params = { id };

  const toggle = (): void =>
    update.run({ params, body: { blocked: !blocked } }, () =>
      toast(`${visitorName} is ${blocked ? 'unblocked' : 'blocked'}`),
    );

  async function askToDelete(): Promise<void> {
    const message = `Its messages go for good, and its orders stay. ${visitorName} can then start a new chat.`;
    const sure = await confirm({ title: 'Delete this chat?', message, confirmLabel: 'Delete', destructive: true });
    if (sure) remove.run({ params }, () => navigation.goBack());
  }

  return {
    toggle: {
      icon: blocked ? 'account-check' : 'account-cancel',
      label: blocked ? 'Unblock' : 'Block',
      onPress: toggle,
    },
    remove: { icon: 'delete-outline', label: 'Delete chat', destructive: true, onPress: askToDelete },
  };
}
