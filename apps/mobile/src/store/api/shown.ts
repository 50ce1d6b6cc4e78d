interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isUninitialized: boolean;
  isFetching: boolean;
}

interface Shown<Data> {
  currentData: Data | undefined;
  error: unknown;
  /** The first answer has yet to come. */
  awaited: boolean;
}

/** What a screen shows of a query. A fetch that brings the same answer changes none of it, and so draws nothing. */
export function selectShown<Data>({ currentData, error, isUninitialized, isFetching }: QueryState<Data>): Shown<Data> {
  return { currentData, error, awaited: currentData === undefined && (isUninitialized || isFetching) };
}
