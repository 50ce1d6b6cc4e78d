import type { Acknowledgement, ClientEventName, EventAnswer, EventInput, ServerEvents } from '@direct-sales/contract';
import { io, type Socket } from 'socket.io-client';
import { ApiError } from './api-error';

const ANSWER_MS = 10_000;
const BACK_OFF = { reconnectionDelay: 500, reconnectionDelayMax: 10_000 };

/** `refused` is for good: the server no longer takes the token. */
export type ChatState = 'connecting' | 'connected' | 'reconnecting' | 'refused';

type ChatEvents = ServerEvents & { state: ChatState };

/** The consultant's socket. Once opened, it reconnects with back-off until it is closed or refused. */
export class ChatClient {
  state: ChatState = 'connecting';

  private readonly socket: Socket;
  private readonly stateListeners = new Set<(state: ChatState) => void>();
  private retry?: ReturnType<typeof setTimeout>;

  constructor(serverUrl: string, token: string) {
    // With WebSocket alone, several server processes need no sticky sessions.
    const options = { auth: { token }, transports: ['websocket'], autoConnect: false, forceNew: true, ...BACK_OFF };
    this.socket = io(serverUrl, options);
    this.socket.on('connect', () => this.enter('connected'));
    this.socket.on('disconnect', (reason) => {
      this.enter('reconnecting');
      // The next handshake tells whether the session is over.
      if (reason === 'io server disconnect') this.retryIn(BACK_OFF.reconnectionDelay);
    });
    this.socket.on('connect_error', ({ data }: Error & { data?: { status: number } }) => {
      this.enter(data?.status === 401 ? 'refused' : 'reconnecting');
      // Socket.IO retries a lost connection by itself, but not one that the server turned away.
      if (data && data.status !== 401) this.retryIn(BACK_OFF.reconnectionDelayMax);
    });
  }

  /** Connects now, without waiting out the back-off. */
  open(): void {
    clearTimeout(this.retry);
    if (this.state === 'reconnecting') this.socket.disconnect();
    this.socket.connect();
  }

  close(): void {
    clearTimeout(this.retry);
    this.socket.disconnect();
  }

  /** Listens until the function that it gives back is called. */
  on<Name extends keyof ChatEvents>(name: Name, listener: (payload: ChatEvents[Name]) => void): () => void {
    if (name === 'state') {
      const stateListener = listener as (state: ChatState) => void;
      this.stateListeners.add(stateListener);
      return () => void this.stateListeners.delete(stateListener);
    }
    const event: string = name;
    this.socket.on(event, listener);
    return () => void this.socket.off(event, listener);
  }

  /** Sends an event and gives its answer. Rejects with an ApiError, at once if there is no connection. */
  async send<Name extends ClientEventName>(name: Name, payload: EventInput<Name>): Promise<EventAnswer<Name>> {
    if (this.state !== 'connected') throw ApiError.offline('Chat is reconnecting, so nothing was sent.');
    const event: string = name;
    const answer: Acknowledgement<EventAnswer<Name>> = await this.socket
      .timeout(ANSWER_MS)
      .emitWithAck(event, payload)
      .catch(() => Promise.reject(ApiError.offline()));
    if (!answer.ok) throw new ApiError(answer.status, answer.error);
    return answer.data;
  }

  private retryIn(ms: number): void {
    clearTimeout(this.retry);
    this.retry = setTimeout(() => this.socket.connect(), ms);
  }

  private enter(state: ChatState): void {
    if (state === this.state) return;
    this.state = state;
    for (const listener of this.stateListeners) listener(state);
  }
}
