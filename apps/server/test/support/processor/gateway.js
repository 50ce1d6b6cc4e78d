// The gateway module for the stand-in processor beside this file. It is a whole example of what an operator writes.
import { createHmac, timingSafeEqual } from 'node:crypto';

const TIME_OUT_MS = 1500;
const STATUSES = { paid: 'succeeded', declined: 'failed', canceled: 'failed' };

const address = (path) => `${process.env.PROCESSOR_URL}/${path}`;

async function call(name, input = {}) {
  const signal = AbortSignal.timeout(TIME_OUT_MS);
  const answer = await fetch(address(name), { method: 'POST', body: JSON.stringify(input), signal });
  if (!answer.ok) throw new Error(`The processor answered ${answer.status}.`);
  return answer.json();
}

function outcomeOf(record) {
  if (!record) return null;
  return {
    status: STATUSES[record.state] ?? 'pending',
    providerRef: record.id,
    failure: record.state === 'declined' ? 'The bank said no.' : undefined,
    feeCents: record.fee,
    nextStepUrl: record.state === 'needs_action' ? address(`step/${record.id}`) : undefined,
  };
}

function isSigned({ body, headers }) {
  const expected = createHmac('sha256', process.env.PROCESSOR_SECRET).update(body).digest();
  const given = Buffer.from(headers['processor-signature'] ?? '', 'hex');
  return given.length === expected.length && timingSafeEqual(given, expected);
}

export default {
  async startOnboarding({ merchantAccountId: known }) {
    const merchantAccountId = known ?? (await call('merchants')).id;
    return { merchantAccountId, url: address(`apply/${merchantAccountId}`), inBrowser: true };
  },
  cardPageUrl: (_account, returnUrl = '') => address(`card?${new URLSearchParams({ returnUrl })}`),

  async charge({ accountId }, { paymentId, amountCents, cardToken, cardRef, payLater, returnUrl }) {
    const card = payLater ? 'needsStep' : (cardToken ?? cardRef);
    const metadata = { accountId, paymentId };
    return outcomeOf(await call('charge', { key: paymentId, card, amount: amountCents, returnUrl, metadata }));
  },
  lookUp: async (_account, paymentId, providerRef) => outcomeOf(await call('find', { ref: providerRef ?? paymentId })),
  cancel: async (_account, paymentId, providerRef) =>
    outcomeOf(await call('cancel', { ref: providerRef ?? paymentId })),

  async refund({ accountId }, { refundId, providerRef, amountCents }) {
    const metadata = { accountId, refundId };
    return outcomeOf(await call('refund', { key: refundId, intent: providerRef, amount: amountCents, metadata }));
  },
  lookUpRefund: async (_account, _refundId, providerRef) => outcomeOf(await call('findRefund', { ref: providerRef })),

  async keepCard(_account, token) {
    const card = await call('cards', { token });
    return card && { brand: card.brand, last4: card.last4, providerRef: card.id };
  },

  async readNotice(signed) {
    if (!isSigned(signed)) return null;
    const { type, data } = JSON.parse(signed.body);
    if (type === 'intent') return { about: 'charge', ...data.metadata, outcome: outcomeOf(data) };
    if (type === 'credit') return { about: 'refund', ...data.metadata, outcome: outcomeOf(data) };
    if (type === 'dispute') return { about: 'dispute', ...data.metadata, status: data.state, amountCents: data.amount };
    return { about: 'nothing' };
  },
};

export const testMode = {
  merchantAccountId: 'merchant_test',
  cardToken: async (card) => card,
  takeStep: (url) => call('step', { ref: url.split('/').at(-1) }),
  dispute: (providerRef) => call('dispute', { ref: providerRef }),
};
