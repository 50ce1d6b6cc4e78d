import type { FollowUp } from '@direct-sales/contract';
import { describeDay, isNameless, type FollowUpKind } from '@direct-sales/domain';
import type { IconName } from '@direct-sales/ui-kit';

export const FOLLOW_UP_ICONS: Record<FollowUpKind, IconName> = {
  thankYou: 'heart',
  checkIn: 'chat-question',
  reorder: 'refresh',
  birthday: 'cake-variant',
  date: 'calendar',
  backInStock: 'package-variant',
};

/** Why she should get in touch. */
export function describeReason({ kind, about, dueOn, status, productName, note }: FollowUp): string {
  const day = describeDay(about.slice('YYYY-'.length));
  const reason = {
    thankYou: `Say thanks · delivered ${day}`,
    checkIn: `Check in · delivered ${day}`,
    reorder: `Offer a reorder · delivered ${day}`,
    birthday: `Birthday · ${day}`,
    date: note ? null : 'Get in touch',
    backInStock: dueOn && status === 'open' ? `${productName} is in stock` : `Asked for ${productName}`,
  }[kind];
  return [reason, note].filter(Boolean).join(' · ');
}

function firstNameOf(followUp: FollowUp): string {
  const given = followUp.name.split(',').at(-1) ?? '';
  return isNameless(followUp) ? 'there' : given.trim().split(/\s+/)[0] || 'there';
}

/** A start for her to edit in her own app. Her note is private, so it is never in it. */
export function draftOf(followUp: FollowUp, sender: string, today: string): { subject: string; text: string } {
  const { kind, about, productName } = followUp;
  const birthday = about < today ? 'Happy belated birthday' : about > today ? 'Happy early birthday' : 'Happy birthday';
  const [subject, words] = {
    thankYou: ['Thank you', 'Thank you for your order! Is everything as you hoped?'],
    checkIn: ['How is it going?', 'How are you liking your order? I’m happy to help with any questions.'],
    reorder: ['Running low?', 'Are you running low on anything? I’d be glad to put an order together for you.'],
    birthday: [birthday, `${birthday}! Wishing you a wonderful year.`],
    date: ['Checking in', 'I’m checking in to see how you are.'],
    backInStock: [
      `${productName} is in`,
      `${productName} is back in stock. Would you like me to set it aside for you?`,
    ],
  }[kind] as [string, string];
  return { subject, text: `Hi ${firstNameOf(followUp)}, it’s ${sender}. ${words}` };
}
