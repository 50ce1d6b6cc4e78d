import { isChatOnline } from '@direct-sales/domain';
import type { JSX } from 'preact';
import type { Books } from '../../db/books';
import { newSecret } from '../../ids';
import { Field, type FormState } from '../Field';
import { Problem } from '../selling/parts';

interface Props {
  books: Books;
  form: FormState;
  /** Why the form was refused. */
  problem?: string;
  /** The page of the conversation that this browser already has. */
  ownChat: string | null;
  open: boolean;
}

/** The way into chat: whether she is there, and the form that starts a conversation. */
export function ChatEntry({ books, form, problem, ownChat, open }: Props): JSX.Element {
  const { settings } = books.account;
  const online = isChatOnline(settings, books.now);
  return (
    <details class={online ? 'card success' : 'card'} open={open || problem !== undefined}>
      <summary>
        {online ? `Chat is online: talk to ${settings.displayName}` : 'Chat is offline: leave a message'}
      </summary>
      {ownChat && (
        <a class="button outlined" href={ownChat}>
          Go back to your chat
        </a>
      )}
      <form method="post">
        <Problem message={!form.errors.name && !form.errors.text && problem} />
        <input type="hidden" name="key" value={newSecret()} />
        <Field form={form} name="name" label="Your name" autocomplete="name" required />
        <Field form={form} name="text" label="Message" type="multiline" required />
        <button>{online ? 'Start chat' : 'Leave message'}</button>
      </form>
    </details>
  );
}
