import type { Page } from '@playwright/test';
import type { Taps } from './taps';

/**
 * Taps a button and gives the address that it hands to her phone, text or mail app. The address goes no further,
 * because Chromium would ask which app to open, and take no taps meanwhile.
 */
export async function handedOn(page: Page, taps: Taps, button: string): Promise<string> {
  const caught = await page.evaluateHandle(() => ({
    address: new Promise<string>((resolve) => {
      navigation.addEventListener('navigate', (event) => {
        if (!/^(tel|sms|mailto):/.test(event.destination.url)) return;
        event.preventDefault();
        resolve(event.destination.url);
      });
    }),
  }));
  await taps.on(button);
  return decodeURIComponent(await caught.evaluate(({ address }) => address));
}
