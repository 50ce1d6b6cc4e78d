import type { Page } from '@playwright/test';
import { field, shown } from '../support';
import { chooseFile } from '../support/files';
import { Network } from '../support/network';
import { STOPS, type Stop } from './stops';

const SHEET = `Item #,Description,Retail,Shelf,Reorder at
0012,Fig candle in the three-wick holiday jar,"$1,018.00",4,6
0013,Cedar candle,ask Jo,2,1`;

/** A stop that is some steps on from another. */
const from = (stop: Stop, ...steps: NonNullable<Stop['steps']>): Stop => ({
  ...stop,
  steps: [...(stop.steps ?? []), ...steps],
});

const typing = (texts: Record<string, string>) => async (page: Page) => {
  for (const [label, text] of Object.entries(texts)) await field(page, label).fill(text);
};

/** Where a redirect has led, the page comes with long names only when it is asked for again. */
const reload = (page: Page) => page.reload();

const order = (name: 'partPaid' | 'completed' | 'wholesale'): Stop => ({
  screen: 'OrderDetail',
  at: (sample) => `orders/${sample[`${name}Order`]}`,
});
const payment = (name: 'paid' | 'wholesale'): Stop => ({
  screen: 'Payment',
  at: (sample) => `orders/${sample[`${name}Order`]}/payment`,
});

const until = (text: string | RegExp) => (page: Page) => shown(page, text).first().waitFor();
const disconnect = (page: Page) => new Network(page).disconnect();

const stranger = typing({ 'E-mail': 'nobody@example.com', Password: 'not her password' });
const guest = typing({ 'Your name': 'Lena Novak', 'E-mail': 'lena@example.com' });
const hostCart: Stop = {
  screen: 'OrderBuilder',
  at: ({ host, product }) => `sale?contactId=${host}&productId=${product}`,
};
const offlineCart: Stop = { ...STOPS.cart, offline: true };
const noting = from(offlineCart, 'Take payment', 'Cash', 'Add');
const waiting = from(noting, 'Mark as ready', /^1 sale to record/);
const importPreview = from(STOPS.import, (page) => chooseFile(page, 'stock.csv', SHEET));
const publicCard = from(STOPS['public-cart'], guest, typing({ 'Delivery address': '5 Elm Street' }), 'Pay by card');
const publicAnswer = from(STOPS['public-rsvp'], guest, 'Send my answer', reload);

/** The sheets, pickers, dialogs and further views that the stops lead to. */
export const SIDE_STOPS = {
  'server-address': from(STOPS['sign-in'], /^Server:/),
  'sign-in-refused': from(STOPS['sign-in'], stranger, 'Sign in', until(/e-mail.*password/i)),
  'sign-in-offline': from(STOPS['sign-in'], stranger, disconnect, 'Sign in', until('You are offline')),
  'sign-up-refused': from(STOPS['sign-up'], 'Sign up'),

  'inventory-menu': from(STOPS.inventory, 'More actions'),
  'inventory-selection': from(STOPS.inventory, 'More actions', 'Select several', 'Select all'),
  scan: from(STOPS.inventory, 'Scan a barcode'),
  adjust: from(STOPS.item, 'Adjust'),
  minimum: from(STOPS.item, /^Minimum, /),
  'order-by-hand': from(STOPS.item, 'Add to wholesale cart'),
  'count-review': from(STOPS.count, /^Brown Sugar.*expected/, '4', 'Next', 'Close', 'Review differences'),
  'wholesale-entry': from(STOPS['wholesale-cart'], /^Fig & Cedar/),
  'corporate-coupon': from(STOPS['wholesale-cart'], /^Add a coupon/),
  checkout: from(STOPS['wholesale-cart'], 'Checkout'),
  'receive-damaged': from(STOPS.receive, (page) => page.getByRole('switch').first().click()),

  picked: from(STOPS['new-sale'], /^Brown Sugar/),
  'cart-line': from(STOPS.cart, /^Eucalyptus.*×/),
  'cart-coupon': from(STOPS.cart, /^Add a coupon/),
  'cart-discount': from(STOPS.cart, /^Discount the whole order/),
  'cart-amount': from(STOPS.cart, /^Add an amount/),
  'past-sale': from(hostCart, 'More actions', 'Record as a past sale'),
  'cart-tax': from(STOPS.cart, /^Sales tax/),
  'cart-totals': from(STOPS.cart, /^Total/),
  'customer-picker': from(STOPS.cart, /^Customer/),
  'new-customer': from(STOPS.cart, 'New customer'),
  'host-cart': hostCart,
  'offline-payment': noting,
  'sales-waiting': { ...waiting, screen: 'ReadySales' },
  correcting: { ...from(waiting, /Ready/, 'Correct it'), screen: 'CorrectSale' },
  'other-tender': from(STOPS.payment, /^Other/),
  'new-card': from(STOPS.payment, /^New card/),
  paid: payment('paid'),
  'wholesale-payment': payment('wholesale'),
  'part-paid-order': order('partPaid'),
  'completed-order': order('completed'),
  'wholesale-order': order('wholesale'),
  'order-menu': from(STOPS.order, 'More actions'),
  'order-details': from(STOPS.order, 'Edit details'),
  'write-off': from(order('partPaid'), 'More actions', /^Write off/),
  'cancel-order': from(order('partPaid'), 'More actions', 'Cancel order'),

  'party-carts': from(STOPS.party, /^Carts/),
  'party-owed': from(STOPS.party, /^Owed/),
  invite: from(STOPS.party, 'Invite'),
  'add-guests': from(STOPS.party, 'Add guests'),
  'host-page': from(STOPS.party, 'More actions', 'Share the host’s page'),
  'call-off': from(STOPS.party, 'More actions', 'Call off party'),
  'new-party': { screen: 'PartyEditor', at: 'party-editor' },
  calendar: from(STOPS['party-editor'], /^Date, /),
  clock: from(STOPS['party-editor'], /^Time, /),
  'credit-by-hand': from(STOPS['credit-ledger'], 'Credit by hand'),

  'chat-cart': from(STOPS.conversation, 'Cart'),
  'party-picker': from(STOPS['link-editor'], /^Party, /),
  'takings-year': from(STOPS.takings, 'Year'),
  'takings-dates': from(STOPS.takings, 'Dates'),
  'import-preview': importPreview,
  'import-columns': from(importPreview, 'Check columns'),
  'add-hours': from(STOPS['chat-hours'], 'Add hours'),
  'time-zones': from(STOPS.profile, /^Time zone, /),

  'public-product': from(STOPS['public-sales-page'], /^Buy/),
  'public-card': publicCard,
  'public-confirm': from(publicCard, /which is approved/, reload),
  'public-answer': publicAnswer,
  'public-chat': from(publicAnswer, /^Chat and shop/, reload),
  'public-dead-link': { at: ({ urls }) => `${urls.link}x` },
} satisfies Record<string, Stop>;
