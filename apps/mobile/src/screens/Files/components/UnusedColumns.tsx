import type { ImportPreview } from '@direct-sales/contract';
import { Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';

/** Names the columns that hold something and are not read. A contact's go into her note. */
export function UnusedColumns({ preview: { kind, columns } }: { preview: ImportPreview }): ReactElement | null {
  const unused = columns.filter(({ unread }) => unread);
  if (unused.length === 0 || kind === 'contacts') return null;
  return <Text tone="secondary">Not imported: {unused.map(({ heading }) => heading).join(', ')}</Text>;
}
