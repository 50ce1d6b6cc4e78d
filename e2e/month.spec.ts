import { Calendar } from './month/calendar';
import { closeTheBooks } from './month/closing';
import type { Day } from './month/hands';
import { planTheParty, runTheParty, spendHostCredit, takeAReturn } from './month/party';
import { placeTheRefill, receiveItShort } from './month/refill';
import { chaseTheInvoice, sellAtTheDoor, sellThroughChat, sendAnInvoice } from './month/selling';
import { setUp } from './month/setting-up';
import { test } from './support/shopping';

const MARCH: [date: number, title: string, work: (day: Day) => Promise<void>][] = [
  [1, 'she signs up, imports her sheets and sets minimums', setUp],
  [4, 'she sells for cash and by split payment', sellAtTheDoor],
  [9, 'she plans a party with two hosts', planTheParty],
  [9, 'the party loses its connection, and is completed', runTheParty],
  [11, 'she places the refill', placeTheRefill],
  [11, 'she sends an invoice', sendAnInvoice],
  [14, 'the refill comes short, and she delivers what is owed', receiveItShort],
  [16, 'a host spends her credit', spendHostCredit],
  [18, 'a return takes some credit back', takeAReturn],
  [27, 'she chases the overdue invoice', chaseTheInvoice],
  [28, 'she sells through chat', sellThroughChat],
  [31, 'the takings, the credit and the shelf agree with her books', closeTheBooks],
];

test('a month on a real account agrees with the books kept on paper', async ({ page, taps, network, newCustomer }) => {
  test.setTimeout(600_000);
  const calendar = await Calendar.open(page);
  try {
    for (const [date, title, work] of MARCH) {
      await test.step(`March ${date}: ${title}`, async () => {
        await calendar.turnTo(date);
        await work({ page, taps, network, newCustomer });
      });
    }
  } finally {
    await calendar.close();
  }
});
