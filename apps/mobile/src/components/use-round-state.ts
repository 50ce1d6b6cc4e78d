import { useState } from 'react';

/** State that starts afresh when `round` changes. A `key` would do that too, but would build every row again. */
export function useRoundState<Value>(initial: Value, round: string | undefined): [Value, (value: Value) => void] {
  const [value, setValue] = useState(initial);
  const [lastRound, setLastRound] = useState(round);
  if (lastRound === round) return [value, setValue];
  setLastRound(round);
  setValue(initial);
  return [initial, setValue];
}
