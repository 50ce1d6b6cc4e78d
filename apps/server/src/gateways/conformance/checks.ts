import assert from 'node:assert/strict';
import type { RefundOutcome } from '@direct-sales/domain';
import { newId } from '../../ids';
import type { RefundRequest } from '../gateway';
import type { Trial } from './trial';

/** It throws if the gateway fails it, and gives the reason if it could not be tried. */
type Check = (trial: Trial) => Promise<string | undefined> | Promise<void>;

function assertSecure(url: string | undefined): void {
  const address = URL.parse(url ?? '');
  assert.ok(address?.protocol === 'https:' || address?.hostname === '127.0.0.1', `${url} is not an https address.`);
}

async function finalRefund(trial: Trial, request: RefundRequest): Promise<RefundOutcome['status']> {
  const { gateway, account } = trial;
  const first = await gateway.refund(account, request);
  if (first?.status !== 'pending') return first?.status ?? 'succeeded';
  assert.ok(gateway.lookUpRefund, 'A gateway whose refunds can be pending needs lookUpRefund.');
  return trial.eventually('a pending refund to end', async () => {
    const outcome = await gateway.lookUpRefund?.(account, request.refundId, first.providerRef);
    return outcome?.status === 'pending' ? undefined : outcome?.status;
  });
}

export const CHECKS: Record<string, Check> = {
  async 'the application and the card page have https addresses'({ gateway, account }) {
    const { merchantAccountId, url } = await gateway.startOnboarding({ ...account, merchantAccountId: null });
    assert.ok(merchantAccountId, 'No merchant id was given.');
    assertSecure(url);
    assertSecure(gateway.cardPageUrl(account));
  },

  async 'a card is charged once, however often it is asked for'(trial) {
    const { status, providerRef, request } = await trial.charge('approved');
    assert.equal(status, 'succeeded');
    assert.ok(providerRef, 'The charge has no providerRef.');
    const again = await trial.gateway.charge(trial.account, request);
    assert.equal(again.providerRef, providerRef, 'The same paymentId made a second charge.');
  },

  async 'a declined card is an answer with a reason, and no error'(trial) {
    const { status, failure } = await trial.charge('declined');
    assert.equal(status, 'failed');
    assert.ok(failure, 'No reason was given.');
  },

  async 'a charge is found again, also if its answer was lost'(trial) {
    const { gateway, account } = trial;
    const { paymentId, providerRef } = await trial.charge('approved');
    assert.equal((await gateway.lookUp(account, paymentId, providerRef))?.status, 'succeeded');
    const search = async () => (await gateway.lookUp(account, paymentId, null))?.providerRef ?? undefined;
    assert.equal(await trial.eventually('a look-up by paymentId alone', search), providerRef);
    assert.equal(await gateway.lookUp(account, newId(), null), null, 'A payment that was never sent was found.');
  },

  async 'a refund is made once, and one that cannot be made fails'(trial) {
    const { paymentId, providerRef } = await trial.charge('approved');
    const refundOf = (amountCents: number) => ({ refundId: newId(), paymentId, providerRef, amountCents });
    const first = refundOf(500);
    assert.equal(await finalRefund(trial, first), 'succeeded');
    assert.equal(await finalRefund(trial, first), 'succeeded');
    assert.equal(await finalRefund(trial, refundOf(1500)), 'succeeded', 'The same refundId refunded twice.');
    assert.equal(await finalRefund(trial, refundOf(100)), 'failed', 'More was refunded than was paid.');
  },

  async 'a kept card can be charged'(trial) {
    const card = await trial.gateway.keepCard(trial.account, await trial.testMode.cardToken('approved'));
    assert.ok(card?.providerRef, 'The card was not kept.');
    assert.match(card.last4, /^\d{4}$/);
    assert.equal((await trial.charge({ cardRef: card.providerRef })).status, 'succeeded');
  },

  async 'a charge waits for its next step, and succeeds after it'(trial) {
    const { gateway, account, testMode } = trial;
    if (!testMode.takeStep) return 'testMode has no takeStep';
    const { status, nextStepUrl = '', paymentId, providerRef } = await trial.charge('needsStep');
    assert.equal(status, 'pending');
    assertSecure(nextStepUrl);
    await testMode.takeStep(nextStepUrl);
    await trial.eventually('the charge to succeed', async () =>
      (await gateway.lookUp(account, paymentId, providerRef))?.status === 'succeeded' ? true : undefined,
    );
    return undefined;
  },

  async 'a waiting charge can be cancelled, and a finished one stands'(trial) {
    const { gateway, account } = trial;
    if (!gateway.cancel) return 'the gateway has no cancel';
    const [waiting, paid] = [await trial.charge('needsStep'), await trial.charge('approved')];
    assert.equal((await gateway.cancel(account, waiting.paymentId, waiting.providerRef))?.status, 'failed');
    assert.equal((await gateway.cancel(account, paid.paymentId, paid.providerRef))?.status, 'succeeded');
    return undefined;
  },

  async 'a notice names its account and payment, and is refused if changed or unsigned'(trial) {
    const { paymentId } = await trial.charge('approved');
    const { signed, notice } = await trial.noticeOf(
      'the notice of a charge',
      (each) => each.about === 'charge' && each.paymentId === paymentId && each.outcome.status === 'succeeded',
    );
    assert.equal('accountId' in notice && notice.accountId, trial.account.accountId);
    assert.deepEqual(await trial.gateway.readNotice(signed), notice, 'A repeated notice was read differently.');
    const changed = { ...signed, body: Buffer.concat([signed.body, Buffer.from(' ')]) };
    assert.equal(await trial.gateway.readNotice(changed), null, 'A changed notice was believed.');
    assert.equal(await trial.gateway.readNotice({ ...signed, headers: {} }), null, 'An unsigned notice was believed.');
  },

  async 'a dispute is reported with its payment and amount'(trial) {
    if (!trial.testMode.dispute) return 'testMode has no dispute';
    const { paymentId, providerRef } = await trial.charge('approved');
    await trial.testMode.dispute(providerRef ?? '');
    const { notice } = await trial.noticeOf(
      'the notice of a dispute',
      (each) => each.about === 'dispute' && each.paymentId === paymentId && each.status === 'open',
    );
    assert.equal('amountCents' in notice && notice.amountCents, 2000);
    return undefined;
  },

  async 'every notice that the processor sent is accepted, needed or not'({ gateway, notices }) {
    assert.ok(notices.length > 0, 'No notice came.');
    for (const signed of notices) assert.ok(await gateway.readNotice(signed), 'A signed notice was read as null.');
  },
};
