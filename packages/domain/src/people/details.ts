import { describeDay } from '../calendar';
import { fold } from '../text';
import { MAX_TAGS } from '../limits';
import { emailKeyOf, emailsOf, isNameless, nameKeyOf, phoneKeyOf, phonesOf, type Person } from './same-person';

/** How many more e-mail addresses a contact can have beside her main one, and likewise numbers. */
export const MAX_OTHER_DETAILS = 10;

export interface Card extends Person {
  address?: string | null;
  birthday?: string | null;
  tags?: string[];
  note?: string | null;
}

type FullCard = Required<Omit<Card, 'otherEmails' | 'otherPhones'>> & { otherEmails: string[]; otherPhones: string[] };

export function distinctBy(values: readonly string[], keyOf: (value: string) => string): string[] {
  const keys = values.map(keyOf);
  return values.filter((value, index) => keys.indexOf(keyOf(value)) === index);
}

const plain = (text: string): string => fold(text.replace(/[.,]/g, ' '));

/** Two cards of one person as one. The first keeps all that it has, and what has no room on it goes into its note. */
export function combineCards(kept: Card, other: Card): FullCard {
  const [email = null, ...otherEmails] = distinctBy([...emailsOf(kept), ...emailsOf(other)], emailKeyOf);
  const [phone = null, ...otherPhones] = distinctBy([...phonesOf(kept), ...phonesOf(other)], phoneKeyOf);
  const name = isNameless(kept) && !isNameless(other) ? other.name : kept.name;
  const address = kept.address ?? other.address ?? null;
  const birthdays = [kept.birthday, other.birthday].flatMap((day) => day ?? []);
  const birthday = birthdays.filter((day) => day.endsWith(birthdays[0] ?? '')).pop() ?? null;
  const tags = distinctBy([...(kept.tags ?? []), ...(other.tags ?? [])], fold);
  const spare = [
    ...(other.note ?? '').split('\n'),
    !isNameless(other) && nameKeyOf(other.name) !== nameKeyOf(name) && `Also known as ${other.name}`,
    other.address && !plain(address ?? '').includes(plain(other.address)) && `Other address: ${other.address}`,
    other.birthday && !birthday?.endsWith(other.birthday) && `Other birthday: ${describeDay(other.birthday)}`,
    ...otherEmails.splice(MAX_OTHER_DETAILS),
    ...otherPhones.splice(MAX_OTHER_DETAILS),
    ...tags.splice(MAX_TAGS),
  ];
  const noted = plain(kept.note ?? '');
  const news = spare.filter((line) => line && !noted.includes(plain(line)));
  const note = [kept.note, ...news].filter(Boolean).join('\n') || null;
  return { name, email, phone, otherEmails, otherPhones, address, birthday, tags, note };
}
