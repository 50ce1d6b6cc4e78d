import type { EmptyStateProps } from '@direct-sales/ui-kit';
import type { ReactElement, ReactNode } from 'react';

/** One of the lists under a party's card. They share one scrolling list, so that switching keeps its place. */
export interface BoardView {
  rows: { key: string; section: string; render: () => ReactElement }[];
  /** Controls above the rows. */
  tools?: ReactNode;
  empty?: EmptyStateProps;
}
