import { useState } from 'react';

/** A write drops from the cache what no screen in view reads. A covered screen keeps what it had until the next answer. */
export function useLastAnswer<Answer>(key: string | null, answer: Answer | undefined): Answer | undefined {
  const [last, setLast] = useState({ key, answer });
  if (answer !== undefined && (answer !== last.answer || key !== last.key)) setLast({ key, answer });
  return answer ?? (last.key === key ? last.answer : undefined);
}
