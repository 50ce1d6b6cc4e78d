export interface Column {
  title: string;
  /** In points. The one column without a width takes what the others leave. */
  width?: number;
  align?: 'right';
}

export interface Figure {
  label: string;
  value: string;
  strong?: boolean;
}

export type Block =
  | { kind: 'text'; heading: string; text: string }
  | { kind: 'table'; heading?: string; columns: Column[]; rows: string[][] }
  | { kind: 'figures'; heading?: string; figures: Figure[] };

/** What a printed document says, apart from how it is drawn. */
export interface Paper {
  title: string;
  issuer: string;
  subtitle: string;
  /** Stands at the head of every page. */
  warning: string | null;
  blocks: Block[];
}
