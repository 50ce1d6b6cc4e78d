import { routes } from '@direct-sales/contract';
import { z } from 'zod';
import { EMPTY_COPY, TABLE_NAMES, tablesOf, type Copy } from './copy';
import { pack, unpack } from './packing';
import { hashOf, PARTS } from './table';

/** The part of AsyncStorage that the copy uses. */
export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: string[]): Promise<void>;
}

/** A release whose records have other fields fetches them afresh. */
const SHAPE = hashOf(JSON.stringify(z.toJSONSchema(routes.listChanges.response, { unrepresentable: 'any' })));

const headOf = ({ cursor, whole }: Copy): string => JSON.stringify({ shape: SHAPE, cursor, whole });

/** Keeps the copy under a prefix: a key for each part of each table, and a head that says how far they have got. */
export class CopyStorage {
  private readonly headKey: string;
  private stored = EMPTY_COPY;
  private closed = false;
  private turn: Promise<unknown> = Promise.resolve();

  /** @param onFull The storage had no room for the copy, which from then on is in memory alone. */
  constructor(
    private readonly storage: KeyValues,
    private readonly prefix: string,
    private readonly onFull: () => void,
  ) {
    this.headKey = `${prefix}head`;
  }

  /** A copy that cannot be read is as good as none, since the server has it all. */
  async load(): Promise<Copy> {
    try {
      const { shape, cursor, whole } = JSON.parse((await this.storage.getItem(this.headKey)) ?? '{}');
      if (shape !== SHAPE) return EMPTY_COPY;
      const texts = new Map(await this.storage.multiGet(TABLE_NAMES.flatMap((name) => this.keysOf(name))));
      const rowsIn = (key: string): object[] => (texts.get(key) ? unpack(texts.get(key) ?? '') : []);
      const tables = tablesOf((name) => EMPTY_COPY.tables[name].with(this.keysOf(name).flatMap(rowsIn) as never[]));
      return (this.stored = { tables, cursor, whole });
    } catch {
      return EMPTY_COPY;
    }
  }

  /** Writes the parts that have changed, and the head last: changes that come a second time do no harm. */
  save(copy: Copy): Promise<void> {
    return this.inTurn(() => this.write(copy)).catch(() => this.giveUp());
  }

  /** Leaves the room to what the server cannot send again. */
  async giveUp(): Promise<void> {
    if (!this.closed) this.onFull();
    await this.wipe().catch(() => undefined);
  }

  /** Removes the copy, and saves no more. */
  wipe(): Promise<void> {
    this.closed = true;
    return this.inTurn(() => this.clear());
  }

  private async write(copy: Copy): Promise<void> {
    if (this.closed || headOf(copy) === headOf(this.stored)) return;
    // Another tab of the browser may have stored parts of another age.
    const isMine = (await this.storage.getItem(this.headKey)) === headOf(this.stored);
    if (!isMine) await this.clear();
    const before = isMine ? this.stored : EMPTY_COPY;
    for (const name of TABLE_NAMES) {
      for (const [index, part] of copy.tables[name].parts.entries()) {
        if (part === before.tables[name].parts[index]) continue;
        await this.storage.setItem(this.keyOf(name, index), pack([...part.values()].map(({ row }) => row)));
      }
    }
    await this.storage.setItem(this.headKey, headOf(copy));
    this.stored = copy;
  }

  private clear(): Promise<void> {
    return this.storage.multiRemove([this.headKey, ...TABLE_NAMES.flatMap((name) => this.keysOf(name))]);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.turn.then(work);
    this.turn = done.catch(() => undefined);
    return done;
  }

  private keyOf(name: string, index: number): string {
    return `${this.prefix}${name}/${index}`;
  }

  private keysOf(name: string): string[] {
    return Array.from({ length: PARTS }, (_, index) => this.keyOf(name, index));
  }
}
