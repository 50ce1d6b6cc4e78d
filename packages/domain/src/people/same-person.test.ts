import { expect, test } from 'vitest';
import { combineCards } from './details';
import { likelyDuplicates } from './directory';
import { findImportedPerson, likenessOf, type Person } from './same-person';

const email = 'smiths@example.com';
const phone = '312.555.0188';

test.each<[Person, Person, string]>([
  [{ name: 'Cole, Jennifer', email }, { name: 'JENNIFER COLE', email: email.toUpperCase() }, 'same'],
  [{ name: 'Zoë O’Hara', phone }, { name: 'zoe ohara', phone: '+1 (312) 555-0188 x2' }, 'same'],
  [{ name: 'Jo Reed', email: 'a@example.com', otherPhones: [phone] }, { name: 'Jo Reed', email, phone }, 'same'],
  [{ name: 'Mary Smith', email }, { name: 'Bob Smith', email }, 'different'],
  [{ name: 'Smith, Mary', phone }, { name: 'Smith, Bob', phone }, 'different'],
  [{ name: 'Jen', phone }, { name: 'Jennifer', phone }, 'unclear'],
  [{ name: 'Jen Cole', phone }, { name: 'Cole, Jennifer', phone }, 'unclear'],
  [{ name: 'Mary Jones', email }, { name: 'Mary Smith', email }, 'unclear'],
  [{ name: email, email }, { name: 'Mary Smith', email }, 'unclear'],
  [{ name: 'Maya Chen', email }, { name: 'Maya Chen', phone }, 'unclear'],
  [{ name: 'Maya Chen', phone: '312 555 0100' }, { name: 'Maya Chen', phone }, 'different'],
  [{ name: 'Jen', email }, { name: 'Jennifer', phone }, 'different'],
])('C1: %o and %o are %s', (one, other, likeness) => {
  expect([likenessOf(one, other), likenessOf(other, one)]).toEqual([likeness, likeness]);
});

test('C1: an import also takes a full name with one candidate, or a row that equals a contact', () => {
  const [maya, lee] = [{ name: 'Maya Chen', email }, { name: 'Lee' }];
  const find = (row: Person, known: Person[]) => findImportedPerson(row, known, () => true);
  expect(find({ name: 'Chen, Maya', phone }, [maya, lee])).toBe(maya);
  expect(find({ name: 'Maya Chen', phone }, [maya, { name: 'Maya Chen' }])).toBeUndefined();
  expect(find({ name: 'Maya Chen', email: 'other@example.com' }, [maya])).toBeUndefined();
  expect(find({ name: 'Lee', phone }, [lee])).toBeUndefined();
  expect(find({ name: 'Lee' }, [lee])).toBe(lee);
  expect(find({ name: email, email }, [maya])).toBe(maya);
});

test('likely duplicates leave a couple apart', () => {
  const people = [
    { name: 'Mary Smith', email },
    { name: 'Bob Smith', email },
    { name: 'Jennifer', phone },
    { name: 'Jen', phone },
  ].map((person) => ({ ...person, id: person.name, differentFrom: [] as string[] }));
  expect(likelyDuplicates(people)).toEqual([[people[2], people[3]]]);
  people[2]!.differentFrom.push('Jen');
  expect(likelyDuplicates(people)).toEqual([]);
});

test('C2: two cards become one with both sets of details, once', () => {
  const other = { name: 'Jen', email, phone: '3125550188', address: '2 Oak St', birthday: '1980-03-14', note: 'Dry' };
  const card = combineCards(
    { name: 'Jennifer', email: 'j@example.com', phone, address: '1 Elm St', birthday: '03-14' },
    other,
  );
  expect(card).toEqual({
    ...{ name: 'Jennifer', email: 'j@example.com', otherEmails: [email], phone, otherPhones: [] },
    ...{
      address: '1 Elm St',
      birthday: '1980-03-14',
      tags: [],
      note: 'Dry\nAlso known as Jen\nOther address: 2 Oak St',
    },
  });
  expect(combineCards(card, other)).toEqual(card);
});
