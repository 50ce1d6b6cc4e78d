import { useEffect, useState } from 'react';

const PAUSE_MS = 120;

interface Search {
  /** Spread on a `SearchField`. */
  field: { value: string; onChange: (text: string) => void };
  /** The query's `q`: it follows her typing after a short pause, and is undefined while the field is empty. */
  q: string | undefined;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [settled, setSettled] = useState('');
  const typed = text.trim();

  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), typed ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  return { field: { value: text, onChange: setText }, q: (typed && settled) || undefined };
}
