import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { freePort } from '../../apps/server/test/support/postgres';
import { startServerAt, type TestServer } from '../support/server';

/** One server living through March 2030, whatever today’s date is. The app takes its clock from the server. */
export class Calendar {
  private server?: TestServer;

  private constructor(
    private readonly page: Page,
    readonly env: { DATA_DIR: string; PORT: string },
  ) {}

  static async open(page: Page): Promise<Calendar> {
    const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'direct-sales-month-'));
    return new Calendar(page, { DATA_DIR, PORT: String(await freePort()) });
  }

  /** Opens the app at noon on that day. The server starts anew, and so runs its daily jobs. */
  async turnTo(dayOfMarch: number): Promise<void> {
    const noon = Date.UTC(2030, 2, dayOfMarch, 18);
    await this.page.goto('about:blank');
    await this.server?.stop();
    this.server = await startServerAt(noon, this.env);
    await this.page.goto(`${this.server.url}/app/`);
  }

  async close(): Promise<void> {
    await this.server?.stop();
    await rm(this.env.DATA_DIR, { recursive: true, force: true });
  }
}
