import { useState } from 'react';

interface Search {
  /** Spread on a `SearchField`. */
  field: { value: string; onChange: (text: string) => void };
  /** The query's `q`, which is undefined while the field is empty. */
  q: string | undefined;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  return { field: { value: text, onChange: setText }, q: text.trim() || undefined };
}
