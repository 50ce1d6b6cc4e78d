import type { ImportCounts, ImportPreview, ImportRow } from '@direct-sales/contract';
import type { Transaction } from '../../db/books';
import { inBatches } from './batches';
import type { RawRow } from './reading/table';
import type { Sheet } from './sheet';
import { cellText, RowProblem, shorten } from './values/text';

/** What will happen to each row of a file. */
export class Report {
  readonly rows: ImportRow[] = [];
  readonly notes: string[] = [];
  readonly questions = new Set<ImportPreview['questions'][number]>();

  missingIds: string[] = [];

  add(
    row: number,
    action: ImportRow['action'],
    name: string,
    detail: string,
    warnings: string[] = [],
    match?: ImportRow['match'],
  ): void {
    const warning = warnings.join(' ') || undefined;
    this.rows.push({ row, action, name: shorten(name, 200), detail, warning, match });
  }

  /** A record that is stored already, with what the row changes in it. */
  addMatch(row: number, name: string, changes: string[], warnings: string[] = []): void {
    if (changes.length > 0) this.add(row, 'update', name, changes.join(' · '), warnings);
    else this.add(row, 'unchanged', name, 'Already up to date.', warnings);
  }

  /** Does one row's work. A problem is noted against the row, and the others go on. */
  attempt(row: number, name: string, work: () => void): void {
    try {
      work();
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      this.add(row, 'problem', name, error.message);
      if (error.question) this.questions.add(error.question);
    }
  }

  /** Hands over each row that is a record and has its cells in place. */
  async readRows(
    sheet: Sheet,
    nameOf: (row: RawRow) => string,
    read: (row: RawRow, name: string) => void,
  ): Promise<void> {
    for await (const batch of inBatches(sheet.rows)) {
      for (const row of batch) {
        const [name, aside, damage] = [nameOf(row), sheet.asideOf(row), sheet.damageOf(row)];
        if (aside) this.add(row.number, 'skip', name || cellText(row.cells[0]), aside);
        else if (damage) this.add(row.number, 'problem', name, damage);
        else this.attempt(row.number, name, () => read(row, name));
      }
    }
  }

  get sortedRows(): ImportRow[] {
    return this.rows.sort((a, b) => a.row - b.row);
  }

  get problems(): ImportPreview['problems'] {
    return this.sortedRows.flatMap(({ row, action, detail }) =>
      action === 'problem' ? [{ row, message: detail }] : [],
    );
  }

  get counts(): ImportCounts {
    const count = (wanted: ImportRow['action']): number => this.rows.filter(({ action }) => action === wanted).length;
    const [created, updated] = [count('create'), count('update')];
    const skipped = this.rows.length - created - updated;
    return { created, updated, skipped, unchanged: count('unchanged'), failed: count('problem') };
  }
}

/** What an import would do to the books as they were when it was worked out. */
export interface Plan {
  report: Report;
  write(tx: Transaction, onProgress?: (fraction: number) => void): Promise<void>;
}

export function planOf<Change>(
  report: Report,
  changes: Change[],
  store: (tx: Transaction, batch: Change[]) => Promise<void>,
): Plan {
  return {
    report,
    async write(tx, onProgress) {
      let done = 0;
      for await (const batch of inBatches(changes)) {
        await store(tx, batch);
        done += batch.length;
        onProgress?.(done / changes.length);
      }
    },
  };
}
