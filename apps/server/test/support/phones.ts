import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { RouteName } from '@direct-sales/contract';
import type { Request } from './client';
import type { Shop } from './shop';

export const STOCK = 500_000;
const MOST_TRIES = 3000;

/** Phones that sell without a break. As the app does, a phone repeats a write that got no answer, under the same key. */
export abstract class Phones<Sale> {
  readonly sales: Sale[] = [];
  acknowledged = 0;
  repeated = 0;
  private open = true;
  private phones: Promise<unknown> = Promise.resolve();

  protected constructor(
    readonly shop: Shop,
    protected readonly productId: string,
    protected readonly contactId: string,
  ) {}

  /** Waits until this many more sales have been made. */
  async sellMore(count: number): Promise<void> {
    const goal = this.sales.length + count;
    while (this.sales.length < goal) await Promise.race([pause(10), this.phones]);
  }

  async stop(): Promise<void> {
    this.open = false;
    await this.phones;
  }

  protected abstract sell(): Promise<Sale>;

  protected begin(phones: number): this {
    const keepSelling = async () => {
      while (this.open) this.sales.push(await this.sell());
    };
    this.phones = Promise.all(Array.from({ length: phones }, keepSelling));
    // `stop` reports a failure.
    this.phones.catch(() => (this.open = false));
    return this;
  }

  protected async write<Name extends RouteName>(name: Name, request: Request<Name>) {
    const keyed = { ...request, key: randomUUID() };
    for (let tries = 1; ; tries++) {
      try {
        const answer = await this.shop.call(name, keyed);
        this.acknowledged++;
        if (tries > 1) this.repeated++;
        return answer;
      } catch (error) {
        // fetch throws a TypeError for a broken connection.
        const unanswered = error instanceof TypeError || /answered 503/.test(String(error));
        if (!unanswered || tries === MOST_TRIES) throw error;
        await pause(20);
      }
    }
  }
}
