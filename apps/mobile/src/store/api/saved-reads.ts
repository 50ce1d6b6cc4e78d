import type { Page, RouteName } from '@direct-sales/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { shallowEqual } from 'react-redux';
import { accountKey, keysUnder, removeKeys } from '../account-keys';
import type { z } from 'zod';

// A browser allows 5 MB in all, and Expo Go on Android 6. The rest is for the copy, the drafts and the outbox.
const MAX_ENTRY_BYTES = 375_000;
const MAX_TOTAL_BYTES = 1_250_000;
const MAX_ENTRIES = 400;
const MAX_ROWS = 1000;

interface Entry {
  at: number;
  value: unknown;
  bytes: number;
  /** Loaded from storage, where an earlier release may have left an answer of another shape. */
  unchecked?: boolean;
}

const bytesOf = (text: string): number => new TextEncoder().encode(text).length;

/** Losing a copy costs her nothing that the server lacks, so a full or failing disk is no error here. */
const ignore = (): void => undefined;

/** The latest answer to each read, a key apiece in AsyncStorage. The longest unused go first when room runs out. */
export class SavedReads {
  private constructor(
    private prefix: string | null,
    /** Oldest first. */
    private readonly entries = new Map<string, Entry>(),
  ) {}

  /** Loads one account's copies. */
  static async open(accountId: string | null): Promise<SavedReads> {
    if (accountId === null) return new SavedReads(null);
    const prefix = accountKey(accountId, 'reads/');
    const keys = await keysUnder(prefix);
    try {
      const stored = await AsyncStorage.multiGet(keys);
      const entries = stored.flatMap(([key, text]): [string, Entry][] =>
        text ? [[key.slice(prefix.length), { ...JSON.parse(text), bytes: bytesOf(key + text), unchecked: true }]] : [],
      );
      return new SavedReads(prefix, new Map(entries.sort(([, a], [, b]) => a.at - b.at)));
    } catch {
      await removeKeys(keys).catch(ignore);
      return new SavedReads(prefix);
    }
  }

  get(key: string, schema?: z.ZodType): unknown {
    const entry = this.entries.get(key);
    if (entry?.unchecked && schema)
      Object.assign(entry, { value: schema.safeParse(entry.value).data, unchecked: false });
    return entry?.value;
  }

  /** Every saved row of a list, whatever its filter, each once and as last seen. */
  rowsOf(name: RouteName): unknown[] {
    const rows = [...this.entries]
      .filter(([key]) => key.startsWith(`${name}/`))
      .flatMap(([, { value }]) => [value as Page<{ id?: string; productId?: string }> | undefined].flat())
      .flatMap((page) => page?.items ?? []);
    return [...new Map(rows.map((row) => [row.id ?? row.productId ?? row, row])).values()];
  }

  put(key: string, value: unknown): boolean {
    if (this.prefix === null) return false;
    const at = Date.now();
    const saved = this.entries.get(key);
    this.entries.delete(key);
    if (saved && shallowEqual(saved.value, value)) {
      this.entries.set(key, saved);
      return true;
    }
    const text = JSON.stringify({ at, value });
    const bytes = bytesOf(this.prefix + key + text);
    if (bytes > MAX_ENTRY_BYTES) {
      AsyncStorage.removeItem(this.prefix + key).catch(ignore);
      return false;
    }
    this.entries.set(key, { at, value, bytes });
    removeKeys(this.evict().map((old) => this.prefix + old)).catch(ignore);
    AsyncStorage.setItem(this.prefix + key, text).catch(ignore);
    return true;
  }

  /** Saves as many of a list's first pages as fit. */
  putPages(key: string, pages: Page<unknown>[]): void {
    let rows = 0;
    let kept = pages.filter((page) => (rows += page.items.length) <= MAX_ROWS);
    while (kept.length > 0 && !this.put(key, kept)) kept = kept.slice(0, kept.length >> 1);
  }

  /** Removes every copy from the phone's storage. */
  async makeRoom(): Promise<void> {
    if (this.prefix !== null) await removeKeys(await keysUnder(this.prefix));
  }

  /** Removes every copy, and saves no more. */
  async wipe(): Promise<void> {
    const { prefix } = this;
    this.prefix = null;
    this.entries.clear();
    if (prefix !== null) await removeKeys(await keysUnder(prefix));
  }

  private evict(): string[] {
    let total = [...this.entries.values()].reduce((sum, entry) => sum + entry.bytes, 0);
    const evicted: string[] = [];
    for (const [key, { bytes }] of this.entries) {
      if (total <= MAX_TOTAL_BYTES && this.entries.size <= MAX_ENTRIES) break;
      this.entries.delete(key);
      evicted.push(key);
      total -= bytes;
    }
    return evicted;
  }
}
