import { fold } from '../text';

/** What tells one person from another. */
export interface Person {
  name: string;
  email?: string | null;
  phone?: string | null;
  otherEmails?: readonly string[];
  otherPhones?: readonly string[];
}

/** `unclear` is for her to settle. Where she is not there to ask, it counts as `different`. */
export type Likeness = 'same' | 'unclear' | 'different';

const NATIONAL_DIGITS = 10;
const NAME_KEY_LENGTH = 300;
const SUFFIX = /^(jr|sr|ii|iii|iv|md|phd|esq|inc|llc|ltd|co)$/;

const wordsIn = (text: string): string[] =>
  fold(text)
    .replace(/['`´ʼ]/g, '')
    .split(/[\s,.()"“”‐-―-]+/)
    .filter(Boolean);

/** A name's words, the given name first: "Cole, Jennifer" starts with `jennifer`. */
function nameWords(name: string): string[] {
  const [before = '', ...rest] = name.split(',');
  const after = wordsIn(rest.join(' '));
  return after.every((word) => SUFFIX.test(word)) ? [...wordsIn(before), ...after] : [...after, ...wordsIn(before)];
}

/** "Cole, Jennifer" as she would be greeted. Any name that is less plainly turned around stays as it is. */
export function givenNameFirst(name: string): string {
  const [, last, first = ''] = /^([^\s,]+), ?([^\s,]+(?: \S\.?)?)$/.exec(name) ?? [];
  return last && !wordsIn(first).every((word) => SUFFIX.test(word)) ? `${first} ${last}` : name;
}

/** Equal for names that agree, whatever their case, accents, punctuation or order. */
export function nameKeyOf(name: string): string {
  return [...nameWords(name).sort().join(' ')].slice(0, NAME_KEY_LENGTH).join('');
}

/** Equal for one number however it is written: its last ten digits, without an extension. */
export function phoneKeyOf(phone: string): string {
  return phone
    .replace(/(?:x|ext).*/i, '')
    .replace(/\D/g, '')
    .slice(-NATIONAL_DIGITS);
}

export const emailKeyOf = (email: string): string => email.trim().toLowerCase();

export const emailsOf = ({ email, otherEmails = [] }: Person): string[] => [...(email ? [email] : []), ...otherEmails];
export const phonesOf = ({ phone, otherPhones = [] }: Person): string[] => [...(phone ? [phone] : []), ...otherPhones];

const emailKeys = (person: Person): string[] => emailsOf(person).map(emailKeyOf);
const phoneKeys = (person: Person): string[] => phonesOf(person).map(phoneKeyOf).filter(Boolean);

/** Every e-mail address and phone number of a person, as they are compared. */
export const detailKeysOf = (person: Person): string[] => [...emailKeys(person), ...phoneKeys(person)];

function sharesDetail(one: Person, other: Person): boolean {
  const keys = detailKeysOf(one);
  return detailKeysOf(other).some((key) => keys.includes(key));
}

/** Both have an e-mail address, or both a number, and none of that kind in common. */
function detailsConflict(one: Person, other: Person): boolean {
  return [emailKeys, phoneKeys].some((keysOf) => {
    const [hers, theirs] = [keysOf(one), keysOf(other)];
    return hers.length > 0 && theirs.length > 0 && !hers.some((key) => theirs.includes(key));
  });
}

/** She has no name, or is filed under her own address or number for want of one. */
export function isNameless(person: Person): boolean {
  return !person.name.trim() || [...emailsOf(person), ...phonesOf(person)].includes(person.name);
}

/** "Jen" and "Jennifer Cole", or a maiden and a married name. Not "Mary Smith" and "Bob Smith". */
function namesResemble(one: Person, other: Person): boolean {
  if (isNameless(one) || isNameless(other)) return true;
  const [hers, theirs] = [nameWords(one.name), nameWords(other.name)];
  const [first = '', second = ''] = [hers[0], theirs[0]];
  const isPartOf = (part: string[], whole: string[]): boolean => part.every((word) => whole.includes(word));
  return first.startsWith(second) || second.startsWith(first) || isPartOf(hers, theirs) || isPartOf(theirs, hers);
}

/** The names must agree, and then any shared e-mail address or phone number settles it. */
export function likenessOf(one: Person, other: Person): Likeness {
  const shared = sharesDetail(one, other);
  if (nameKeyOf(one.name) !== nameKeyOf(other.name))
    return shared && namesResemble(one, other) ? 'unclear' : 'different';
  if (shared) return 'same';
  return detailsConflict(one, other) ? 'different' : 'unclear';
}

export function findSamePerson<Known extends Person>(who: Person, known: readonly Known[]): Known | undefined {
  return known.find((candidate) => likenessOf(who, candidate) === 'same');
}

/**
 * A row of her own file is trusted further than a typed name. It is also the one contact of its full name if no
 * details conflict, and any contact whom it equals in all that it gives.
 */
export function findImportedPerson<Known extends Person>(
  row: Person,
  known: readonly Known[],
  equalsInTheRest: (candidate: Known) => boolean,
): Known | undefined {
  const nameKey = nameKeyOf(row.name);
  const named = isNameless(row) ? known : known.filter(({ name }) => nameKeyOf(name) === nameKey);
  const given = detailKeysOf(row);
  const equals = (candidate: Known): boolean =>
    given.every((key) => detailKeysOf(candidate).includes(key)) && equalsInTheRest(candidate);
  const hasFullName = !isNameless(row) && nameWords(row.name).length > 1;
  const [only] = hasFullName && named.length === 1 ? named : [];
  return named.find(equals) ?? findSamePerson(row, named) ?? (only && !detailsConflict(row, only) ? only : undefined);
}
