import { expect, field, shown } from '../support';
import { handedOn } from '../support/other-apps';
import { row, total } from '../support/selling';
import { dollars, sales } from './books';
import { addContact, expectPaid, expectShelf, openFromMore, openTab, pay, pick, type Day } from './hands';

export async function sellAtTheDoor(day: Day): Promise<void> {
  const { page, taps } = day;
  await taps.on('New sale');
  await pick(day, 'Rose balm', 'Rose balm');
  await taps.on(page.getByRole('radio', { name: 'Hand over' }).last());
  await taps.on(row(page, 'Take payment'));
  await pay(day, 'Cash', 50);
  await expectPaid(day, sales.walkUp.total);
  await expect(shown(page, 'Change due').locator('..')).toContainText(dollars(5000 - sales.walkUp.total));
  await taps.on('Done');

  await taps.on('New sale');
  await pick(day, 'Night cream', 'Clay mask', 'Clay mask');
  await taps.on('Review cart');
  await taps.on('New customer');
  await field(page, 'Name').fill('Maya Chen');
  await taps.on('Add customer');
  await taps.on('Take payment');
  await pay(day, 'Cash', 30);
  await pay(day, 'Venmo');
  await expectPaid(day, sales.maya.total);
  await taps.on('Done');

  await expect(page.getByRole('button', { name: 'Low stock, 1' })).toBeVisible();
  await taps.on('Orders to fulfill, 1');
  await taps.on(/Maya Chen.*Ready/);
  await taps.on('Deliver');
  await taps.on('Mark 3 units delivered');
  await taps.on('Back');
  await expectShelf(day, { 'Rose balm': 8, 'Night cream': 3, 'Gift set': 2, 'Clay mask': 4 });
}

export async function sendAnInvoice(day: Day): Promise<void> {
  const { page, taps } = day;
  await openFromMore(day, 'Invoices');
  await taps.on('Create an invoice');
  await taps.on(/^Customer/);
  await addContact(day, 'Cleo Diaz', '202 555 0143');
  await taps.on('Add products');
  await pick(day, 'Night cream');
  await taps.on('Done');
  await expect(total(page)).toContainText(dollars(sales.invoice.total));
  await taps.on('Send invoice');
  await textCleo(day, /^You sent it to Cleo Diaz/);
}

async function textCleo({ page, taps }: Day, outcome: string | RegExp = 'Nothing to send'): Promise<void> {
  expect(await handedOn(page, taps, 'Text: Cleo Diaz')).toContain(dollars(sales.invoice.total));
  await taps.on('I sent it');
  await expect(shown(page, outcome)).toBeVisible();
}

export async function chaseTheInvoice(day: Day): Promise<void> {
  const { page, taps } = day;
  await expect(page.getByRole('button', { name: 'Unpaid invoices, 1' })).toBeVisible();
  await taps.on(/^Ready to send/);
  await textCleo(day);
  await taps.on('Back');
  await taps.on(/new notification/);
  await taps.on(/overdue/);
  await expect(shown(page, /^Overdue$/)).toBeVisible();
  await taps.on('Take payment');
  await pay(day, 'Check');
  await expectPaid(day, sales.invoice.total);
  await taps.on('Done');
  await expect(shown(page, 'Paid Mar 27, 2030')).toBeVisible();
}

export async function sellThroughChat(day: Day): Promise<void> {
  const { page, taps } = day;
  await openFromMore(day, 'Sales page');
  const address = await shown(page, /^http:/).innerText();
  await taps.on('Back');
  await openTab(day, 'Home');

  const customer = await day.newCustomer();
  await customer.goto(address);
  await customer.getByLabel('Your name').fill('Lena Novak');
  await customer.getByLabel('Message').fill('A balm and a mask, please');
  await customer.getByRole('button', { name: /Start chat|Leave message/ }).click();

  await taps.on('Unread chats, 1');
  await taps.on(/^Lena Novak/);
  await openTab(day, 'Cart');
  await taps.on('Add products');
  await pick(day, 'Rose balm', 'Clay mask');
  await taps.on('Done');
  await taps.on('Send cart link');

  await customer.getByRole('link', { name: 'Open your cart' }).click();
  await expect(customer.getByRole('table', { name: 'Items and total' })).toContainText(dollars(sales.chat.total));
  await customer.getByLabel('Your name').fill('Lena Novak');
  await customer.getByLabel('Phone').fill('202 555 0177');
  await customer.getByLabel('Delivery address').fill('4 Oak Lane, Springfield');
  await customer.getByRole('button', { name: 'Place order' }).click();
  await expect(customer.getByText('Venmo me, or pay on delivery.')).toBeVisible();
  await customer.close();

  await openTab(day, /^Cart/);
  await taps.on(row(page, 'Take payment'));
  await pay(day, 'Venmo');
  await expectPaid(day, sales.chat.total);
  await taps.on('Done');
  await expect(shown(page, /^Order #\d+ · Paid$/)).toBeVisible();
}
