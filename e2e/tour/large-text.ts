import type { Page } from '@playwright/test';

const SCALE = 2;

/** Runs in the page. Scales each text as a phone does, heeding the limits in its React props, which a browser drops. */
function scaleText(scale: number): void {
  interface Fiber {
    memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
    return: Fiber | null;
  }
  const seen = new WeakSet<Element>();

  function limitOf(fiber: Fiber | null): number {
    if (!fiber) return scale;
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    return allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? limitOf(fiber.return));
  }

  function measure(element: HTMLElement): () => void {
    seen.add(element);
    const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as Fiber;
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    const factor = /material/i.test(fontFamily) ? 1 : Math.min(scale, limitOf(fiber));
    return () => {
      if (factor === 1) return;
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    };
  }

  new MutationObserver(() => {
    if (!/^\/app\b/.test(location.pathname)) return void (document.documentElement.style.fontSize = `${scale}00%`);
    const texts = [...document.querySelectorAll<HTMLElement>('body [dir], input, textarea')];
    for (const enlarge of texts.filter((text) => !seen.has(text)).map(measure)) enlarge();
  }).observe(document, { childList: true, subtree: true });
}

/** Shows the app as on a phone whose text is set to 200%, and public pages as in such a browser. */
export async function enlargeText(page: Page): Promise<void> {
  await page.addInitScript(scaleText, SCALE);
  // React Native for Web reports a fixed scale.
  await page.route('**/app/**/*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll('fontScale:1', `fontScale:${SCALE}`) });
  });
}
