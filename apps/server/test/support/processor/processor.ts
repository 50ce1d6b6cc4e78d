// A card processor for tests: an HTTP server with records of its own, which can refuse, fail and hang, and whose
// signed notices can be held back, reordered and repeated.
import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

interface Intent {
  id: string;
  amount: number;
  fee?: number;
  metadata: { accountId: string; paymentId: string };
  returnUrl: string;
  state: 'needs_action' | 'processing' | 'paid' | 'declined' | 'canceled';
}

interface Credit {
  id: string;
  intent: string;
  amount: number;
  metadata: { accountId: string; refundId: string };
  state: 'pending' | 'paid' | 'declined';
}

const FIRST_STATES: Record<string, Intent['state']> = {
  approved: 'paid',
  needsStep: 'needs_action',
  slow: 'processing',
};

/** `lose` does the work and then drops the connection. */
type Fault = 'refuse' | 'fail' | 'hang' | 'lose';

export async function startProcessor() {
  const secret = randomUUID();
  const intents = new Map<string, Intent>();
  const credits = new Map<string, Credit>();
  const unsent: string[] = [];
  const sent: string[] = [];

  const tell = (type: string, data: object) => {
    unsent.push(JSON.stringify({ type, data }));
    if (processor.noticesAtOnce) void processor.deliver();
  };
  const post = async (body: string) => {
    const headers = { 'processor-signature': createHmac('sha256', secret).update(body).digest('hex') };
    return (await fetch(processor.noticeUrl, { method: 'POST', body, headers })).status;
  };
  const inTurn = async (bodies: string[]) => {
    const statuses: number[] = [];
    for (const body of bodies) statuses.push(await post(body));
    return statuses;
  };
  const intentOf = (ref: string) =>
    [...intents.values()].find(({ id, metadata }) => [id, metadata.paymentId].includes(ref));
  const creditedTo = (intent: Intent) =>
    [...credits.values()]
      .filter((credit) => credit.intent === intent.id && credit.state !== 'declined')
      .reduce((sum, credit) => sum + credit.amount, 0);

  const calls: Record<string, (input: never) => object | null | undefined> = {
    merchants: () => ({ id: `merchant_${randomUUID()}` }),
    cards: ({ token }: { token: string }) =>
      token in FIRST_STATES ? { id: token, brand: 'Visa', last4: '4242' } : null,
    charge({ key, card, ...details }: Omit<Intent, 'id' | 'state'> & { key: string; card: string }) {
      if (!intents.has(key)) {
        intents.set(key, { ...details, id: `intent_${randomUUID()}`, state: FIRST_STATES[card] ?? 'declined' });
        tell('intent', intents.get(key)!);
        tell('balance', { cents: details.amount });
      }
      return intents.get(key);
    },
    find: ({ ref }: { ref: string }) => intentOf(ref),
    cancel: ({ ref }: { ref: string }) =>
      intentOf(ref)?.state === 'needs_action' ? processor.endCharge(ref, 'canceled') : intentOf(ref),
    step: ({ ref }: { ref: string }) => processor.endCharge(ref, 'paid'),
    dispute: ({ ref }: { ref: string }) => processor.dispute(ref, 'open'),
    refund({ key, ...details }: Omit<Credit, 'id' | 'state'> & { key: string }) {
      const intent = intentOf(details.intent)!;
      const fits = intent.state === 'paid' && creditedTo(intent) + details.amount <= intent.amount;
      if (!credits.has(key)) {
        credits.set(key, {
          ...details,
          id: `credit_${randomUUID()}`,
          state: fits ? processor.refundsStart : 'declined',
        });
        tell('credit', credits.get(key)!);
      }
      return credits.get(key);
    },
    findRefund: ({ ref }: { ref: string }) => [...credits.values()].find(({ id }) => id === ref),
  };

  const server = createServer(async (request, response) => {
    const name = request.url!.slice(1);
    const input = JSON.parse(await text(request));
    const fault = processor.faults[name];
    processor.callCounts[name] = (processor.callCounts[name] ?? 0) + 1;
    if (fault === 'hang') return;
    if (fault === 'refuse' || fault === 'fail') return void response.writeHead(fault === 'refuse' ? 401 : 500).end();
    const answer = JSON.stringify(calls[name]!(input as never) ?? null);
    if (fault === 'lose') response.destroy();
    else response.end(answer);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const processor = {
    /** The settings that the gateway module beside this file reads. */
    env: { PROCESSOR_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, PROCESSOR_SECRET: secret },
    noticeUrl: '',
    noticesAtOnce: false,
    refundsStart: 'paid' as Credit['state'],
    faults: {} as Record<string, Fault | undefined>,
    callCounts: {} as Record<string, number>,

    endCharge(ref: string, state: Intent['state'], fee?: number): Intent {
      const intent = Object.assign(intentOf(ref)!, { state, fee });
      tell('intent', intent);
      return intent;
    },
    endRefund(refundId: string, state: Credit['state']): void {
      tell('credit', Object.assign(credits.get(refundId)!, { state }));
    },
    dispute(ref: string, state: 'open' | 'won' | 'lost'): Intent {
      const intent = intentOf(ref)!;
      tell('dispute', { state, amount: intent.amount - creditedTo(intent), metadata: intent.metadata });
      return intent;
    },
    /** What the customer is out of pocket for a payment, disputes aside. */
    netCents(paymentId: string): number {
      const intent = intentOf(paymentId);
      return intent?.state === 'paid' ? intent.amount - creditedTo(intent) : 0;
    },

    /** Sends the notices that wait, and gives the status of each answer. */
    deliver({ newestFirst = false } = {}): Promise<number[]> {
      const bodies = unsent.splice(0);
      sent.push(...bodies);
      return inTurn(newestFirst ? bodies.reverse() : bodies);
    },
    /** Sends every notice once more, the oldest last. */
    repeatAll: (): Promise<number[]> => inTurn([...sent].reverse()),
    forgetNotices(): void {
      unsent.length = sent.length = 0;
    },
    stop(): void {
      server.closeAllConnections();
      server.close();
    },
  };
  return processor;
}
