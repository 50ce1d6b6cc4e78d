import { formatDecimal } from './money';
import type { Order } from './orders/model';

/** One of her ways to be paid outside the app. `address` is a link, a handle, an e-mail address or a number. */
export interface WayToPay {
  name: string;
  address: string;
}

/** A way to pay, made out for one payment. */
export interface PayTarget extends WayToPay {
  /** Where to send the customer, or null if she has to copy the address. */
  url: string | null;
  hasAmount: boolean;
  hasNote: boolean;
}

interface Service {
  /** What she calls it, where she gives a bare handle. */
  name: RegExp;
  /** Its profile links. Any other link of the service, such as a QR code's, is used as it is. */
  profile: RegExp;
  hasNote: boolean;
  link(handle: string, amount: string, note: string): string;
}

const SERVICES: Service[] = [
  {
    name: /venmo/i,
    profile: /^https:\/\/(?:www\.|account\.)?venmo\.com\/(?:u\/)?(?!code\b)([\w-]+)\/?$/i,
    hasNote: true,
    link: (handle, amount, note) =>
      `https://venmo.com/${handle}?txn=pay&amount=${amount}&note=${encodeURIComponent(note)}`,
  },
  {
    name: /pay ?pal/i,
    profile: /^https:\/\/(?:www\.)?(?:paypal\.me|paypal\.com\/paypalme)\/(\w+)\/?(?:\?.*)?$/i,
    hasNote: false,
    link: (handle, amount) => `https://paypal.me/${handle}/${amount}USD`,
  },
  {
    name: /cash ?app/i,
    profile: /^https:\/\/(?:www\.)?cash\.app\/\$([\w-]+)\/?$/i,
    hasNote: false,
    link: (handle, amount) => `https://cash.app/$${handle}/${amount}`,
  },
];

/** It has a letter, which a phone number has not. */
const HANDLE = /^[@$]?((?=.*[a-z])[\w-]+)$/i;
const LINK = /^(?:https?:\/\/([\w-]+(?:\.[\w-]+)+(?:[/?]\S*)?)|([\w-]+(?:\.[\w-]+)+\/\S*))$/i;

/** The https link that an address stands for, also where it was typed as `paypal.me/dana`. */
function linkOf(address: string): string | null {
  const match = LINK.exec(address);
  return match && `https://${match[1] ?? match[2]}`;
}

/** What the customer is asked to write with her payment. */
export function paymentNoteOf({ invoiceId, number }: Pick<Order, 'invoiceId' | 'number'>): string {
  return `${invoiceId ? 'Invoice' : 'Order'} #${number}`;
}

/** Fills in the amount and the note, as far as the service's public link format takes them. */
export function payTargetOf(way: WayToPay, amountCents: number, note: string): PayTarget {
  const url = linkOf(way.address);
  for (const service of SERVICES) {
    const handle = (
      url ? service.profile.exec(url) : service.name.test(way.name) ? HANDLE.exec(way.address) : null
    )?.[1];
    if (!handle) continue;
    const filled = service.link(handle, formatDecimal(amountCents), note);
    return { ...way, url: filled, hasAmount: true, hasNote: service.hasNote };
  }
  return { ...way, url, hasAmount: false, hasNote: false };
}
