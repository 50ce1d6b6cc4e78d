import { describeChatHours } from '@direct-sales/domain';
import type { JSX } from 'preact';
import type { Books } from '../../db/books';

/** When a visitor who finds chat offline can expect an answer. */
export function ChatHours({ books: { account, now } }: { books: Books }): JSX.Element {
  const { chatBlocks, timeZone } = account.settings;
  const parts = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' }).formatToParts(now);
  const zone = parts.find(({ type }) => type === 'timeZoneName')?.value;
  return (
    <p class="lines" hidden={chatBlocks.length === 0}>
      {[`Chat hours (${zone}):`, ...describeChatHours(chatBlocks)].join('\n')}
    </p>
  );
}
