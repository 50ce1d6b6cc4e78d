import { searchText } from '../search';
import { fold } from '../text';
import { emailsOf, phoneKeyOf, phonesOf, type Person } from './same-person';

/** Digits with what people put between them, standing apart from any word. */
const NUMBER = /(^| )([+(]*\d[\d\s().‐-―-]*)(?= |$)/g;

const withoutApostrophes = (text: string): string => fold(text).replace(/(\S)'/g, '$1');

/** A name as a search of orders or parties finds it, typed with its apostrophes or without. */
export function nameSearchText(name: string): string {
  const bare = withoutApostrophes(name);
  return searchText(name, bare === fold(name) ? null : bare);
}

export function contactSearchText(person: Person): string {
  const numbers = phonesOf(person).map((phone) => phone.replace(/\D/g, ''));
  return searchText(withoutApostrophes([person.name, ...emailsOf(person)].join(' ')), ...numbers);
}

/** What she typed, as it is looked for in `contactSearchText`: a number is its digits, however it is written. */
export function contactSearchQuery(typed = ''): string {
  return withoutApostrophes(typed)
    .replace(/(\S),/g, '$1 ')
    .replace(NUMBER, (_, space: string, number: string) => space + phoneKeyOf(number.replace(/^\+1(?=.*\d)/, '')));
}

/** The field of a new contact that a search which found nobody belongs in. */
export function fieldOfSearch(typed: string): 'name' | 'email' | 'phone' {
  if (typed.includes('@')) return 'email';
  return /^[+(]*\d[\d\s().-]*$/.test(typed.trim()) ? 'phone' : 'name';
}
