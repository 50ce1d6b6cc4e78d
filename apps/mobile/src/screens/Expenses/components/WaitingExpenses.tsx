import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useOutbox } from '../../../store';

/** Those that she has entered and that the list below does not have yet. */
export function WaitingExpenses(): ReactElement | null {
  const waiting = useOutbox('createExpense').filter(({ state }) => state === 'waiting');
  if (waiting.length === 0) return null;
  return (
    <Notice
      banner
      icon="cloud-upload-outline"
      title="On this phone, waiting to be sent"
      message={waiting.map(({ title }) => title).join(' · ')}
    />
  );
}
