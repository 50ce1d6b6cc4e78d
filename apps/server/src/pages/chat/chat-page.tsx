import { MAX_MESSAGE_LENGTH } from '@direct-sales/contract';
import { isChatOnline } from '@direct-sales/domain';
import { readPublicFile } from '../../public-files';
import { chatPagePath, findVisit } from '../../services/chat/entry';
import { salesPagePath } from '../../services/chat/sales-page';
import { closingOfParty } from '../../services/links/closing';
import { Layout } from '../Layout';
import type { PublicPage } from '../page';
import { ChatHours } from './ChatHours';
import { rememberChat } from './way-back';

const script = readPublicFile('chat.js');

/** A visitor's own conversation. The script fills in the messages and the cart, and keeps them live. */
export const chatPage: PublicPage = {
  path: chatPagePath(':secret'),
  script,
  async get(visit) {
    const { app, ctx, origin, param } = visit;
    const { books, conversation } = await findVisit(app, param('secret'), origin);
    const { account } = books;
    const name = account.settings.displayName;
    if (conversation.blocked) {
      ctx.status = 410;
      return (
        <Layout title={`Chat with ${name}`} account={account}>
          <p class="card">This chat has ended.</p>
        </Layout>
      );
    }
    rememberChat(visit, chatPagePath(conversation.secret));
    const partyOff = await closingOfParty(books, conversation.partyId);
    const online = isChatOnline(account.settings, books.now);
    return (
      <Layout title={`Chat with ${name}`} account={account}>
        {partyOff && <p class="card danger">This party was called off. You can still write to {name} here.</p>}
        <div role="status">
          <p id="online" class="card success" hidden={!online}>
            <strong>Online.</strong> You are chatting as {conversation.visitorName}.
          </p>
          <div id="offline" class="card" hidden={online}>
            <p>
              <strong>Offline.</strong> Leave a message, and come back to this page for the answer.
            </p>
            <ChatHours books={books} />
          </div>
        </div>
        <div
          id="messages"
          class="chat"
          role="log"
          aria-label="Messages"
          tabindex={0}
          data-secret={conversation.secret}
          data-conversation-id={conversation.id}
          data-consultant={name}
        />
        <form id="composer">
          <div class="error" role="alert">
            <span id="reconnecting" hidden>
              Reconnecting…{' '}
            </span>
            <span id="closed" hidden>
              This chat has ended.{' '}
            </span>
            <span id="problem" />
            <noscript>Chat needs JavaScript. Turn it on to see your messages.</noscript>
          </div>
          <label for="text">Message</label>
          <textarea id="text" rows={2} maxlength={MAX_MESSAGE_LENGTH} enterkeyhint="send" />
          <button id="send" disabled>
            Send
          </button>
        </form>
        <section id="cart" class="card" aria-labelledby="cart-heading" aria-live="polite" hidden>
          <h2 id="cart-heading">Your cart</h2>
          <table>
            <tbody id="cart-rows" />
            <tfoot>
              <tr class="total">
                <th scope="row">Total</th>
                <td id="cart-total" class="figure" />
              </tr>
            </tfoot>
          </table>
          <p id="cart-state" class="muted" />
        </section>
        <a class="button outlined" href={salesPagePath(account.slug)}>
          Visit the shop
        </a>
        <script src="/socket.io/socket.io.min.js" />
        <script type="module" dangerouslySetInnerHTML={{ __html: script }} />
      </Layout>
    );
  },
};
