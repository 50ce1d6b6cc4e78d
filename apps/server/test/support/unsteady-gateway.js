// A card processor that keeps its charges in a file, and whose card token says what befalls the server meanwhile.
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

const chargesFile = () => join(process.env.DATA_DIR, 'charges');
const succeeded = (paymentId) => ({ status: 'succeeded', providerRef: paymentId });

export default {
  async charge(_account, { paymentId, cardToken }) {
    if (cardToken === 'token_killedBefore') process.kill(process.pid, 'SIGKILL');
    if (cardToken === 'token_unanswered') throw Object.assign(new Error('No answer'), { request: { cardToken } });
    appendFileSync(chargesFile(), `${paymentId}\n`);
    if (cardToken === 'token_killedAfter') process.kill(process.pid, 'SIGKILL');
    if (cardToken === 'token_stopped') {
      process.kill(process.pid, 'SIGTERM');
      await pause(500);
    }
    return succeeded(paymentId);
  },
  async lookUp(_account, paymentId) {
    return existsSync(chargesFile()) && readFileSync(chargesFile(), 'utf8').includes(paymentId)
      ? succeeded(paymentId)
      : null;
  },
};
