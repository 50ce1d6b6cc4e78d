import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { newId } from '../../ids';
import type { ChargeOutcome, ChargeRequest, GatewayAccount, Notice, PaymentGateway, SignedNotice } from '../gateway';

/** What a gateway module exports as `testMode`, so that `check-gateway` can drive its processor's test account. */
export interface TestMode {
  /** A test merchant that is already approved. */
  merchantAccountId: string;
  /** A fresh token for a test card. */
  cardToken(card: 'approved' | 'declined' | 'needsStep'): Promise<string>;
  /** Does what the customer would do on a next step's page. */
  takeStep?(url: string): Promise<void>;
  /** Has a customer dispute the charge. */
  dispute?(providerRef: string): Promise<void>;
}

/** One run of the checks against a gateway, and the notices that have come so far. */
export class Trial {
  readonly account: GatewayAccount;
  readonly notices: SignedNotice[] = [];

  constructor(
    readonly gateway: PaymentGateway,
    readonly testMode: TestMode,
    origin: string,
    private readonly patienceMs: number,
  ) {
    this.account = { accountId: newId(), merchantAccountId: testMode.merchantAccountId, origin };
  }

  /** Charges $20.00 to a test card, or to a kept one. */
  async charge(
    card: Parameters<TestMode['cardToken']>[0] | { cardRef: string },
  ): Promise<ChargeOutcome & { paymentId: string; request: ChargeRequest }> {
    const request: ChargeRequest = {
      paymentId: newId(),
      payee: 'consultant',
      amountCents: 2000,
      payLater: false,
      saveCard: false,
      returnUrl: `${this.account.origin}/payments/done`,
      ...(typeof card === 'string' ? { cardToken: await this.testMode.cardToken(card) } : card),
    };
    return { ...(await this.gateway.charge(this.account, request)), paymentId: request.paymentId, request };
  }

  /** Asks again and again until there is an answer, since a processor takes its time. */
  async eventually<T>(what: string, ask: () => Promise<T | undefined>): Promise<T> {
    const deadline = Date.now() + this.patienceMs;
    for (;;) {
      const answer = await ask();
      if (answer !== undefined) return answer;
      assert.ok(Date.now() < deadline, `Waited in vain for ${what}.`);
      await pause(100);
    }
  }

  noticeOf(what: string, matches: (notice: Notice) => boolean): Promise<{ signed: SignedNotice; notice: Notice }> {
    return this.eventually(what, async () => {
      for (const signed of this.notices) {
        const notice = await this.gateway.readNotice(signed);
        if (notice && matches(notice)) return { signed, notice };
      }
      return undefined;
    });
  }
}
