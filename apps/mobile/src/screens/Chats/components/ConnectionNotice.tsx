import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useChatState } from '../../../store/chat/hooks';

export function ConnectionNotice(): ReactElement | null {
  if (useChatState() !== 'reconnecting') return null;
  return <Notice banner tone="warning" icon="sync" message="Reconnecting… You can send again when chat is back." />;
}
