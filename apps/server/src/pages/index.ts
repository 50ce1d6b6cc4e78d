import type Router from '@koa/router';
import type { App } from '../app';
import { chatPages } from './chat';
import { mountPage } from './page';
import { partyPages } from './parties';
import { paymentDonePage } from './payment-done';
import { recoveryPages } from './recovery';
import { sandboxPages } from './sandbox';
import { sellingPages } from './selling';

export const PUBLIC_PAGES = [
  ...sellingPages,
  ...partyPages,
  ...chatPages,
  ...recoveryPages,
  ...sandboxPages,
  paymentDonePage,
];

export function mountPages(app: App, router: Router): void {
  for (const page of PUBLIC_PAGES) mountPage(app, router, page);
}
