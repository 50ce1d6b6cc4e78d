/* global document, window */

/* The visitor's chat page. Whatever anyone typed goes into the page as text, never as markup. */

/** @import { Acknowledgement, ChatMessage, EventAnswer, ServerListeners, VisitorCart } from '@direct-sales/contract' */
/** @import { DefaultEventsMap } from '@socket.io/component-emitter' */
/** @import { io, Socket } from 'socket.io-client' */

const RETRY_MS = 5000;
const ANSWER_MS = 10_000;

const part = (/** @type {string} */ id) => /** @type {HTMLElement} */ (document.getElementById(id));
const log = part('messages');
const input = /** @type {HTMLTextAreaElement} */ (part('text'));
const sendButton = /** @type {HTMLButtonElement} */ (part('send'));
const { secret, conversationId, consultant = '' } = log.dataset;

/** @type {Socket<ServerListeners, DefaultEventsMap>} */
const socket = /** @type {Window & { io: typeof io }} */ (/** @type {Window} */ (window)).io({
  auth: { visitor: secret },
  transports: ['websocket'],
});

let lastSeq = 0;
/** @type {VisitorCart | null} */
let shownCart = null;
/** A message that the server has not acknowledged. It keeps its id, so sending it again stores it once. */
let unsent = /** @type {{ clientId: string, text: string } | null} */ (null);

/**
 * @param {string} tag
 * @param {object} properties
 * @param {(Node | string)[]} children
 */
function element(tag, properties, ...children) {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

/** @param {'connected' | 'reconnecting' | 'closed'} state */
function showConnection(state) {
  part('reconnecting').hidden = state !== 'reconnecting';
  part('closed').hidden = state !== 'closed';
  sendButton.disabled = state !== 'connected';
}

/** @param {{ online: boolean }} presence */
function showPresence({ online }) {
  part('online').hidden = !online;
  part('offline').hidden = online;
}

/** @param {VisitorCart | null} cart */
function showCart(cart) {
  if (!cart) return;
  if (shownCart && (cart.orderNumber - shownCart.orderNumber || cart.revision - shownCart.revision) < 0) return;
  shownCart = cart;
  const rows = cart.rows.map(({ label, amount }) =>
    element('tr', {}, element('th', { scope: 'row' }, label), element('td', { className: 'figure' }, amount)),
  );
  part('cart-rows').replaceChildren(...rows);
  part('cart-total').textContent = cart.total;
  part('cart-state').textContent = cart.state;
  part('cart').hidden = rows.length === 0;
}

/** @param {ChatMessage} message */
function showMessage({ seq, sender, text, cartUrl, at }) {
  if (seq <= lastSeq) return;
  if (seq > lastSeq + 1) return void catchUp();
  lastSeq = seq;
  const mine = sender === 'visitor';
  const time = new Date(at).toLocaleString([], { weekday: 'short', hour: 'numeric', minute: '2-digit' });
  const heading = element('small', {}, `${mine ? 'You' : consultant} · ${time}`);
  const link = cartUrl ? [element('a', { className: 'button', href: cartUrl }, 'Open your cart')] : [];
  log.append(element('p', { className: mine ? 'mine' : '' }, heading, text, ...link));
  log.scrollTop = log.scrollHeight;
}

/** Gives null when the connection drops or the server stays silent. */
function ask(/** @type {string} */ name, /** @type {object} */ payload) {
  return socket
    .timeout(ANSWER_MS)
    .emitWithAck(name, { conversationId, ...payload })
    .catch(() => null);
}

async function catchUp() {
  /** @type {Acknowledgement<EventAnswer<'join'>> | null} */
  const answer = await ask('join', { afterSeq: lastSeq });
  if (!answer?.ok) return void setTimeout(() => socket.connected && catchUp(), RETRY_MS);
  answer.data.messages.forEach(showMessage);
  showPresence(answer.data);
  showCart(answer.data.cart);
  if (answer.data.more) await catchUp();
}

async function deliver() {
  const sending = unsent;
  if (!sending) return;
  /** @type {Acknowledgement<ChatMessage> | null} */
  const answer = await ask('message', sending);
  const problem = answer?.ok ? '' : (answer?.error.message ?? 'Your message is not sent yet. It is still here.');
  part('problem').textContent = problem;
  if (answer && (answer.ok || answer.status < 500) && unsent === sending) unsent = null;
  if (!answer?.ok) return;
  if (input.value.trimStart().startsWith(sending.text)) input.value = input.value.trim().slice(sending.text.length);
  showMessage(answer.data);
}

part('composer').addEventListener('submit', (event) => {
  event.preventDefault();
  const text = input.value.trim();
  if (!text || !socket.connected) return;
  if (unsent?.text !== text) unsent = { clientId: crypto.getRandomValues(new Uint32Array(4)).join('-'), text };
  void deliver();
});

input.addEventListener('keydown', (event) => {
  if (event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
  event.preventDefault();
  sendButton.click();
});

socket.on('connect', () => {
  showConnection('connected');
  void catchUp().then(deliver);
});
socket.on('disconnect', () => showConnection(socket.active ? 'reconnecting' : 'closed'));
socket.on('connect_error', (/** @type {Error & { data?: { status: number } }} */ error) => {
  const gone = error.data?.status === 404;
  showConnection(gone ? 'closed' : 'reconnecting');
  // Socket.IO retries a lost connection by itself, but not one that the server turned away.
  if (!gone && !socket.active) setTimeout(() => socket.connect(), RETRY_MS);
});
socket.on('message', showMessage);
socket.on('presence', showPresence);
socket.on('cart', ({ cart }) => showCart(cart));
