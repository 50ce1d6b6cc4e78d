import type { Books } from '../../db/books';
import { chatPathOf } from '../../services/chat/entry';
import { DAY } from '../../time';
import type { Visit } from '../page';

/* A cart's address gets passed on, so its page leads to the chat only in a browser that has had that chat open. */

const COOKIE = 'openChat';

export function rememberChat({ ctx }: Visit, path: string): void {
  ctx.cookies.set(COOKIE, path, { path: '/pay', maxAge: 90 * DAY, sameSite: 'lax' });
}

export async function wayBackToChat(
  { ctx }: Visit,
  books: Books,
  conversationId: string | null,
): Promise<string | null> {
  const path = await chatPathOf(books, conversationId);
  return path === ctx.cookies.get(COOKIE) ? path : null;
}
