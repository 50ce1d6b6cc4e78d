import { formatMoney } from '@direct-sales/domain';
import type { Page } from '@playwright/test';

const TIMES = 100;

const LONGER: [RegExp, string][] = [
  [/\b(Ruiz|Olsen|Diaz|Kim|Liu|Novak|Kelly)\b/g, '$1 Featherstonehaugh-Montgomery de la Cruz'],
  [/(Candle|Serum|Soak|Scrub|Diffuser|Melts|Gift Set)(?=["<])/g, '$1, Limited Holiday Edition, 14.5 oz Three-Wick Jar'],
  [/(at Ana’s|at Carla’s|brunch|Gift set)(?=["<])/g, '$1 with the Wednesday Neighborhood Book Club'],
  [/Sample shop/g, 'Alexandria Featherstonehaugh Home Fragrance'],
  [/Sample Street/g, 'North Commonwealth Boulevard, Apartment 1204, Springfield, MA 01103'],
  [/@example\.com/g, '.featherstonehaugh@mail.example.com'],
];

function lengthen(answer: string): string {
  return LONGER.reduce((text, [short, long]) => text.replace(short, long), answer)
    .replace(/(?<=Cents":)-?\d+/g, (cents) => String(Number(cents) * TIMES))
    .replace(/\$[\d,]+\.\d\d/g, (amount) => formatMoney(Number(amount.replace(/\D/g, '')) * TIMES));
}

/** Rewrites the sample's answers and public pages on their way in: long names, and amounts a hundred times as big. */
export async function lengthenNames(page: Page): Promise<void> {
  await page.route(
    ({ pathname }) => !/^\/(app|socket\.io)\//.test(pathname),
    async (route) => {
      const response = await route.fetch({ maxRedirects: 0 });
      const isText = /json|html/.test(response.headers()['content-type'] ?? '');
      if (!isText) return route.fulfill({ response });
      await route.fulfill({ response, body: lengthen(await response.text()) });
    },
  );
}
