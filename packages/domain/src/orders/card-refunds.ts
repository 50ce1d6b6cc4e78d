import { Conflict } from '../errors';
import type { Dispute, Order, Payment, Refund, RefundOutcome } from './model';
import { isRefundByHand, refundExcess, type Stamp } from './refunds';
import { withPayment } from './tenders';

/*
 * What a card processor's word does to an order's refunds. Its notices come late, twice and out of order, so each
 * function gives back the very same order for news that is no news.
 */

const STATUSES = { pending: 'pending', succeeded: 'succeeded', failed: 'due', unanswered: 'due' } as const;

/** The id of the card refund that went through although she had paid it by hand. */
const twiceId = ({ id }: Refund): string => `${id}-twice`;

function withRefund(order: Order, changed: Refund): Order {
  const refunds = order.refunds.filter(({ id }) => id !== twiceId(changed));
  return { ...order, refunds: refunds.map((each) => (each.id === changed.id ? changed : each)) };
}

function withNewRefund(order: Order, refund: Refund): Order {
  return { ...order, refunds: [...order.refunds, refund] };
}

/** A refund can fail after it has succeeded, when the bank sends it back. Nothing follows a failure. */
function isNews({ gateway, status }: Refund, outcome: RefundOutcome): boolean {
  const heard = gateway?.status ?? (status === 'pending' ? 'unanswered' : 'succeeded');
  return heard !== outcome.status && heard !== 'failed' && (heard !== 'succeeded' || outcome.status === 'failed');
}

/** One that fails is due from her by hand. One that succeeds after she has paid it by hand is booked a second time. */
export function hearRefund(order: Order, refund: Refund, gateway: RefundOutcome, stamp: Stamp): Order {
  if (!isNews(refund, gateway)) return order;
  const { givenAs, paymentId, amountCents } = refund;
  const heard = withRefund(order, { ...refund, gateway, status: givenAs ? refund.status : STATUSES[gateway.status] });
  if (!givenAs || gateway.status !== 'succeeded') return refundExcess(heard, stamp);
  const twice = { id: twiceId(refund), paymentId, amountCents, status: 'succeeded', at: stamp.at } as const;
  return refundExcess(withNewRefund(heard, { ...twice, unasked: 'twice' }), stamp);
}

const UNANSWERED = { status: 'unanswered', providerRef: null } as const;

/** Stops sending a refund that the processor never answers, which leaves it to her. */
export function stopSendingRefund(order: Order, refund: Refund): Order {
  return withRefund(order, { ...refund, status: 'due', gateway: UNANSWERED });
}

/** She has paid a refund herself. For one that the processor still has, she must say how. */
export function tickRefund(order: Order, refund: Refund, givenAs?: Refund['givenAs']): Order {
  if (refund.status === 'succeeded') return order;
  if (refund.status === 'pending' && !givenAs) {
    throw new Conflict('refundWithGateway', 'The card processor is sending this refund. Say how you paid it instead.');
  }
  const gateway = refund.gateway ?? (refund.status === 'pending' ? UNANSWERED : undefined);
  return withRefund(order, { ...refund, status: 'succeeded', givenAs, gateway });
}

/** Takes the tick back. The refund then stands as the processor last left it, or else is due from her. */
export function untickRefund(order: Order, refund: Refund, stamp: Stamp): Order {
  if (refund.status === 'due') return order;
  if (!isRefundByHand(order, refund)) throw new Conflict('refundWithGateway', 'This refund went back to the card.');
  const status = STATUSES[refund.gateway?.status ?? 'unanswered'];
  return refundExcess(withRefund(order, { ...refund, status, givenAs: undefined }), stamp);
}

/** Money for a payment that was given up pays for nothing, and goes straight back. */
export function refundLateMoney(order: Order, payment: Payment, { at, newId }: Stamp): Order {
  const refund: Refund = {
    id: newId(),
    paymentId: payment.id,
    amountCents: payment.amountCents,
    status: 'pending',
    at,
  };
  return withNewRefund(withPayment(order, { ...payment, status: 'late' }), refund);
}

/**
 * An open dispute only marks its payment. A lost one takes the money, so that the order owes it again, as after a
 * bounced check. The first verdict stands.
 */
export function hearDispute(order: Order, payment: Payment, dispute: Dispute, stamp: Stamp): Order {
  const heard = payment.dispute?.status;
  if (heard === dispute.status || heard === 'won' || heard === 'lost') return order;
  const amountCents = Math.min(dispute.amountCents, payment.amountCents);
  const marked = withPayment(order, { ...payment, dispute: { status: dispute.status, amountCents } });
  if (dispute.status !== 'lost') return marked;
  const taken = { id: stamp.newId(), paymentId: payment.id, amountCents, status: 'succeeded', at: stamp.at } as const;
  return refundExcess(withNewRefund(marked, { ...taken, unasked: 'dispute' }), stamp);
}
