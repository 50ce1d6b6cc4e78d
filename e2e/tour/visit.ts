import type { Locator, Page } from '@playwright/test';
import { expect, shown } from '../support';
import type { Consultant } from '../support/consultant';
import { Network } from '../support/network';
import type { Sample } from './sample';
import type { Stop } from './stops';

/** Opens a stop's address as this consultant, without waiting for its answers. */
export async function open(page: Page, consultant: Consultant, sample: Sample, stop: Stop): Promise<void> {
  const address = typeof stop.at === 'string' ? stop.at : stop.at(sample);
  if (!stop.screen) await page.goto(new URL(address).pathname);
  else if (stop.signedOut) await page.goto(`/app/${address}`);
  else await consultant.open(address);
}

/** Opens a stop, takes its steps, and waits until it has loaded. */
export async function visit(page: Page, consultant: Consultant, sample: Sample, stop: Stop): Promise<void> {
  await open(page, consultant, sample, stop);
  await settled(page);
  if (stop.offline) await reopenOffline(page);
  for (const step of stop.steps ?? []) {
    await (typeof step === 'function' ? step(page) : control(page, step).click());
    await settled(page);
  }
}

export async function reopenOffline(page: Page): Promise<void> {
  await new Network(page).disconnect();
  await page.reload();
  await expect(shown(page, 'You are offline').last()).toBeVisible();
  await drawn(page);
}

function control(page: Page, name: string | RegExp): Locator {
  const named = (role: 'button' | 'tab' | 'radio' | 'link'): Locator => page.getByRole(role, { name, exact: true });
  return named('button').or(named('tab')).or(named('radio')).or(named('link')).last();
}

/** Waits until the screen has its answers. */
export async function settled(page: Page): Promise<void> {
  await page.waitForLoadState('networkidle');
  await drawn(page);
  await page.waitForFunction(() => !document.querySelector('[aria-label="Loading"]')?.checkVisibility());
  await drawn(page);
}

/** Waits for the icons, for a sheet to stop sliding, and for a list to measure its rows. */
export function drawn(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    const finite = document.getAnimations().filter(({ effect }) => effect?.getTiming().iterations === 1);
    await Promise.allSettled(finite.map(({ finished }) => finished));
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
}
