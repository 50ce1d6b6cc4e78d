import { isChatOnline } from '@direct-sales/domain';
import type { JSX } from 'preact';
import type { Books } from '../../db/books';
import type { ConversationRow } from '../../db/tables/chat';
import { newSecret } from '../../ids';
import { chatPagePath } from '../../services/chat/entry';
import { Field, type FormState } from '../Field';
import { Problem } from '../selling/parts';
import { ChatHours } from './ChatHours';

interface Props {
  books: Books;
  form: FormState;
  /** Why the form was refused. */
  problem?: string;
  /** The conversation that this browser already has, which the form then adds to. */
  own?: ConversationRow;
  open: boolean;
}

/** The way into chat: whether she is there, and the form that starts a conversation. */
export function ChatEntry({ books, form, problem, own, open }: Props): JSX.Element | null {
  if (own?.blocked) return null;
  const { settings } = books.account;
  const online = isChatOnline(settings, books.now);
  return (
    <details class={online ? 'card success' : 'card'} open={open || problem !== undefined}>
      <summary>
        {online ? `Chat is online: talk to ${settings.displayName}` : 'Chat is offline: leave a message'}
      </summary>
      {!online && <ChatHours books={books} />}
      {own && (
        <a class="button outlined" href={chatPagePath(own.secret)}>
          Go back to your chat
        </a>
      )}
      <form method="post">
        <Problem message={!form.errors.name && !form.errors.text && problem} />
        <input type="hidden" name="key" value={newSecret()} />
        {own ? (
          <input type="hidden" name="name" value={own.visitorName} />
        ) : (
          <Field form={form} name="name" label="Your name" autocomplete="name" required />
        )}
        <Field form={form} name="text" label="Message" type="multiline" required />
        <button>{online ? (own ? 'Send' : 'Start chat') : 'Leave message'}</button>
      </form>
    </details>
  );
}
