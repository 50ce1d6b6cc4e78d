import { detailKeysOf, likenessOf, nameKeyOf, type Person } from './same-person';

/** A name or number that this many contacts have, such as a shop's own, says nothing about the next one. */
const MOST_PER_KEY = 10;

/** People by their names and details, so that finding who someone may be does not mean reading them all. */
export class Directory<Known extends Person> {
  private readonly byKey = new Map<string, Set<Known>>();

  constructor(people: Iterable<Known> = []) {
    for (const person of people) this.add(person);
  }

  private static keysOf(person: Person): string[] {
    const [name, details] = [nameKeyOf(person.name), detailKeysOf(person)];
    return [...details.map((detail) => `${detail}\n${name}`), ...details, `\n${name}`];
  }

  /** Call it again for someone whose name or details have changed. */
  add(person: Known): void {
    for (const key of Directory.keysOf(person)) {
      const people = this.byKey.get(key) ?? new Set();
      if (people.size < MOST_PER_KEY) this.byKey.set(key, people.add(person));
    }
  }

  /** Everyone who shares a name, an e-mail address or a number with someone. */
  near(who: Person): Known[] {
    return [...new Set(Directory.keysOf(who).flatMap((key) => [...(this.byKey.get(key) ?? [])]))];
  }

  /** Those who are this person or may be, the surest first. */
  twinsOf(who: Person): Known[] {
    return this.near(who).filter((candidate) => likenessOf(who, candidate) !== 'different');
  }
}

interface Listed extends Person {
  id: string;
  differentFrom: readonly string[];
}

/** Whether she has said, of either, that it is not the other. */
export function areToldApart(a: Listed, b: Listed): boolean {
  return a.differentFrom.includes(b.id) || b.differentFrom.includes(a.id);
}

/** Each person who is or may be someone earlier in the list, with the likeliest of those that she has not ruled out. */
export function likelyDuplicates<Known extends Listed>(people: readonly Known[]): [earlier: Known, later: Known][] {
  const directory = new Directory<Known>();
  return people.flatMap((person): [Known, Known][] => {
    const twin = directory.twinsOf(person).find((other) => !areToldApart(person, other));
    directory.add(person);
    return twin ? [[twin, person]] : [];
  });
}
