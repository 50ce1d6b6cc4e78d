import { useRoundState } from './use-round-state';

interface Search {
  /** Spread on a `SearchField`. */
  field: { value: string; onChange: (text: string) => void };
  /** The query's `q`, which is undefined while the field is empty. */
  q: string | undefined;
}

export function useSearch(round?: string): Search {
  const [text, setText] = useRoundState('', round);
  return { field: { value: text, onChange: setText }, q: text.trim() || undefined };
}
