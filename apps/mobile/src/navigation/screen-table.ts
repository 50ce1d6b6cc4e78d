export interface ScreenEntry {
  // `ScreenProps<Name>` types the props, in the screen's own file.
  component: (props: never) => unknown;
  /** The address in the web build. Params that it does not name go in the query string. */
  path: string;
  /** Turns a param that is not a string back from its text in the address. */
  parse?: Record<string, (text: string) => unknown>;
}

export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;
