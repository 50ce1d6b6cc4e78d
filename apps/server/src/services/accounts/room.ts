import type { Books } from '../../db/books';
import { TooLarge } from '../../errors';

function isFull({ account, app }: Books): boolean {
  return account.storedBytes > app.config.accountBytes;
}

/** Holds a write of hers to the account's rate and storage limit. Settling a payment that is under way, signing in and deleting never ask. */
export async function admitWrite(books: Books): Promise<void> {
  await books.app.limits.take('write', books.account.id);
  if (!isFull(books)) return;
  const limit = (books.app.config.accountBytes / 2 ** 20).toLocaleString('en-US');
  const ways =
    'Delete pictures, your welcome video or old chats and wait a minute, or ask whoever runs the server for more room.';
  throw new TooLarge(`This was not saved: your account has used its ${limit} MB. ${ways}`, 'storageFull');
}

/** For what a visitor of her public pages starts. */
export function assertRoomForVisitors(books: Books): void {
  if (isFull(books)) {
    throw new TooLarge(`${books.account.settings.displayName} cannot take this online right now.`, 'storageFull');
  }
}
