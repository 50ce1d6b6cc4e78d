import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { App } from '../app';
import { failureOf } from '../middleware/errors';
import { answerEvent } from './client-events';
import { forwardAppEvents } from './forward';
import { createIdentifier } from './handshake';
import { roomsOf, type ChatServer } from './sockets';
import { sweepSockets } from './sweep';

/** Room for a cart of the most lines that an order takes. A larger frame closes its socket. */
const MAX_FRAME_BYTES = 128 * 1024;
const SWEEP_MS = 15_000;

export async function attachRealtime(app: App, http: HttpServer): Promise<{ close(): Promise<void> }> {
  const { pool } = app.database;
  const adapter = pool && (await import('./postgres-adapter')).createPostgresAdapter(pool, app.log);
  const io: ChatServer = new Server(http, { maxHttpBufferSize: MAX_FRAME_BYTES, ...(adapter && { adapter }) });

  const underWay = new Set<Promise<unknown>>();
  function track(work: Promise<unknown>): void {
    underWay.add(work);
    void work.finally(() => underWay.delete(work));
  }

  const identify = createIdentifier(app);
  io.use((socket, next) => {
    const admitted = identify(socket).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error: unknown) => {
        const { status, body } = failureOf(app, error);
        next(Object.assign(new Error(body.message), { data: { status, error: body } }));
      },
    );
    track(admitted);
  });

  io.on('connection', (socket) => {
    void socket.join(roomsOf(socket.data));
    // One event at a time, so that a socket's messages are stored in the order in which they were sent.
    let turn: Promise<unknown> = Promise.resolve();
    socket.onAny((name: unknown, ...args: unknown[]) => {
      const acknowledge = args.at(-1);
      turn = turn
        .then(() => answerEvent(app, socket.data, name, args[0]))
        .then((answer) => typeof acknowledge === 'function' && acknowledge(answer));
      track(turn);
    });
  });

  forwardAppEvents(app, io);
  const sweeper = setInterval(() => track(sweepSockets(app, io)), SWEEP_MS).unref();

  return {
    /** Closes the sockets, whose clients then reconnect, and waits for the requests and events in flight. */
    async close() {
      clearInterval(sweeper);
      await io.close();
      await Promise.all(underWay);
    },
  };
}
