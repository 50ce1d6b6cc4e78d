import type { Page, Route } from '@playwright/test';

export const isApi = (url: URL): boolean => !/^\/app\b/.test(url.pathname);
const drop = (route: Route): Promise<void> => route.abort('internetdisconnected');

/** Breaks the page's connection to the API. The app's own files still load, as they do on a phone. */
export class Network {
  constructor(private readonly page: Page) {}

  async disconnect(): Promise<void> {
    await this.page.route(isApi, drop);
  }

  async reconnect(): Promise<void> {
    await this.page.unroute(isApi, drop);
  }

  /** The next write to a matching address reaches the server, but its answer does not come back. */
  async loseNextAnswer(address: RegExp): Promise<void> {
    let lost = false;
    await this.page.route(address, async (route) => {
      if (lost || route.request().method() === 'GET') return route.fallback();
      lost = true;
      await route.fetch();
      await route.abort('connectionreset');
    });
  }
}
