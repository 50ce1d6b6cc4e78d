import { fold, groupBy } from '@direct-sales/domain';
import { useAllContacts } from '../../components/contacts/use-all-contacts';

/** Every tag in use, the most used first. */
export function useTags(): string[] {
  const uses = useAllContacts().flatMap(({ tags }) => tags);
  return [...groupBy(uses, fold).values()].sort((a, b) => b.length - a.length).flatMap(([tag]) => tag ?? []);
}
