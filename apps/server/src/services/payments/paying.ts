import type { PaymentInput } from '@direct-sales/contract';
import { addPayment, assertAction, Conflict, describeTender, formatMoney, InvalidInput } from '@direct-sales/domain';
import { voidPayment, withProgress, type Order, type Payment } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import type { ChargeRequest } from '../../gateways/gateway';
import { newId } from '../../ids';
import { iso, MINUTE } from '../../time';
import { loadOrder } from '../orders/order-rows';
import { priceOrder } from '../orders/pricing';
import { saveOrder } from '../orders/save-order';
import { cardHolderOf, describeCard, loadCardFor } from './cards';
import { askGateway, merchantOf, PAYMENT_DONE_PATH, requireGateway } from './merchant';
import { sendRefunds } from './refunds';
import { paymentOf, savePayment, settlePayment, type PaymentResult } from './settle';

/** `returnUrl` is where the customer goes after confirming it, if she pays on a page of her own. */
type Tender = PaymentInput & { returnUrl?: string };

type Commit = (work: (tx: Transaction) => Promise<PaymentResult>) => Promise<PaymentResult>;

export function assertTotalIs(seenCents: number, { totalCents }: Order): void {
  if (seenCents === totalCents) return;
  const message = `The total has changed from ${formatMoney(seenCents)} to ${formatMoney(totalCents)}. Check it first.`;
  throw new Conflict('totalChanged', message, { totalCents });
}

/** A phone's clock is never quite the server's. */
const CLOCK_SLACK = 2 * MINUTE;

/** A time that she gives for something that has already happened. */
export function pastTime({ now }: Books, time: string, field: string): number {
  const at = Date.parse(time);
  if (at > now + CLOCK_SLACK) throw new InvalidInput(field, 'The date cannot be in the future.');
  return Math.min(at, now);
}

/** A payment that is only bookkeeping, and so has succeeded as soon as it is recorded. */
export function newPayment(
  { id: orderId }: Order,
  {
    method,
    label = null,
    amountCents,
    deliver = false,
  }: Pick<PaymentInput, 'method' | 'label' | 'amountCents' | 'deliver'>,
  at: string,
): Payment {
  const settled = { status: 'succeeded', viaGateway: false, providerRef: null, failure: null } as const;
  return { id: newId(), orderId, method, label, amountCents, ...settled, deliver, at };
}

/** Stores a payment: as settled where it is only bookkeeping, and as pending, with its charge, where money must move. */
async function recordPayment(
  tx: Transaction,
  orderId: string,
  input: Tender,
): Promise<{ result: PaymentResult; charge: ChargeRequest | null }> {
  const { method, amountCents, cardToken } = input;
  const before = await loadOrder(tx, orderId);
  assertAction(before, 'pay');
  const { order, products } = await priceOrder(tx, before);
  // Without a stated total, a payment is against the one last shown, unless its amount is the whole new one.
  assertTotalIs(
    input.expectedTotalCents ?? (amountCents === order.totalCents ? amountCents : before.totalCents),
    order,
  );

  const card = method === 'card' && input.savedCardId ? await loadCardFor(tx, order, input.savedCardId) : null;
  const cardRef = card?.providerRef ?? undefined;
  const movesMoney = (method === 'card' || method === 'payLater') && amountCents > 0;
  const viaGateway = movesMoney && (order.kind === 'customer' || Boolean(cardToken ?? cardRef));
  if (viaGateway && input.receivedAt)
    throw new InvalidInput('receivedAt', 'A payment through the card processor always has today’s date.');
  const payment: Payment = {
    ...newPayment(order, input, iso(input.receivedAt ? pastTime(tx, input.receivedAt, 'receivedAt') : tx.now)),
    ...(card && { label: describeCard(card) }),
    ...(viaGateway && { viaGateway, status: 'pending' }),
  };
  const confirmationNumber = input.confirmationNumber ?? order.confirmationNumber;
  const paying = addPayment({ ...order, confirmationNumber }, payment, merchantOf(tx));

  if (viaGateway) requireGateway(tx);
  if (viaGateway && method === 'card' && !cardToken && !cardRef) throw new InvalidInput('cardToken', 'Choose a card.');
  if (method === 'company' && !confirmationNumber) {
    throw new InvalidInput('confirmationNumber', 'Enter the company’s confirmation number.');
  }
  const saveCard = Boolean(input.saveCard && cardToken && method === 'card');
  if (saveCard && !cardHolderOf(order)) throw new InvalidInput('saveCard', 'Choose a contact to save the card for.');

  const result = await savePayment(tx, before, paying, payment, { products });
  const payee = order.kind === 'wholesale' ? 'company' : 'consultant';
  const charge = {
    paymentId: payment.id,
    payee,
    payLater: method === 'payLater',
    amountCents,
    cardToken,
    cardRef,
    saveCard,
    returnUrl: input.returnUrl ?? tx.origin + PAYMENT_DONE_PATH,
  } as const;
  return { result, charge: viaGateway ? charge : null };
}

/**
 * Takes one tender. A card payment is stored as pending, which holds its stock and its part of the balance, and only
 * then goes to the gateway. If no answer comes, it stays pending until a notice or the job settles it.
 */
export async function payOrder(
  books: Books,
  orderId: string,
  input: Tender,
  commit: Commit = (work) => books.transact(work),
): Promise<PaymentResult> {
  let charge = null as ChargeRequest | null;
  const recorded = await commit(async (tx) => {
    const outcome = await recordPayment(tx, orderId, input);
    charge = outcome.charge;
    return outcome.result;
  });
  const request = charge;
  if (!request) return recorded;

  const outcome = await askGateway(books, 'a charge', (gateway, account) => gateway.charge(account, request));
  if (!outcome) return recorded;
  const { payment, order } = await books.transact((tx) => settlePayment(tx, orderId, recorded.payment.id, outcome));
  return { payment, order: await sendRefunds(books, order) };
}

export async function voidOrderPayment(tx: Transaction, orderId: string, paymentId: string): Promise<Order> {
  const before = await loadOrder(tx, orderId);
  const payment = paymentOf(before, paymentId);
  const order = voidPayment(before, payment);
  const withdrawnCents = before.refundedCents - withProgress(order, iso(tx.now)).refundedCents;
  const withdrawn = withdrawnCents > 0 ? `; a refund of ${formatMoney(withdrawnCents)} is no longer due` : '';
  return saveOrder(
    tx,
    before,
    order,
    `${describeTender(payment)} ${formatMoney(payment.amountCents)} voided${withdrawn}`,
  );
}
