import type {
  ImportChoices,
  ImportResult,
  ImportKind,
  ImportPreview,
  ImportRow,
  ImportUpload,
} from '@direct-sales/contract';
import { Conflict, type Refusal } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import type { StoredImport } from '../../db/tables/files';
import { found, NotFound } from '../../errors';
import { newId } from '../../ids';
import { DAY } from '../../time';
import { toCsv } from '../exports/csv';
import { inTurn } from './limits';
import { assertColumns, planAhead, planImport } from './planning';
import { previewOf, reportOn } from './preview';
import { loadRemembered, remember } from './remembered';
import { openSheet, type Sheet } from './sheet';

/** A command's last step, which its route runs in the request's one transaction. */
type Write<Answer> = (tx: Transaction) => Promise<Answer>;

const KEPT_PREVIEWS = 10;
/** The part of the progress bar that reading and planning take. */
const BEFORE_WRITING = 0.3;

/** An open transaction can tell nothing through the database, so only the process that applies a file knows this. */
const progress = new Map<string, number>();

const ACTIONS: Record<ImportRow['action'], string> = {
  create: 'New',
  update: 'Changed',
  unchanged: 'Unchanged',
  skip: 'Skipped',
  problem: 'Problem',
};

const alreadyApplied = (): Refusal => new Conflict('alreadyApplied', 'This file has already been imported.');

async function loadWaiting(books: Books, id: string): Promise<StoredImport & { content: Buffer }> {
  const file = await books.select('imports').selectAll().where('id', '=', id).executeTakeFirst();
  if (!file || file.expiresAt <= books.now) {
    throw Object.assign(new NotFound('preview'), { message: 'That preview has expired. Choose the file again.' });
  }
  if (!file.content) throw alreadyApplied();
  return { ...file, content: file.content };
}

function withSheet<T>(
  books: Books,
  { kind, content }: { kind: ImportKind; content: Buffer },
  choices: ImportChoices,
  work: (sheet: Sheet) => Promise<T>,
): Promise<T> {
  return inTurn(content, async () => work(await openSheet(kind, content, choices, await loadRemembered(books, kind))));
}

export async function startImport(
  books: Books,
  kind: ImportKind,
  upload: ImportUpload,
  content: Buffer,
): Promise<Write<ImportPreview>> {
  const file = { id: newId(), kind, ...upload, expiresAt: books.now + DAY, choices: '{}', content };
  const preview = await withSheet(books, file, {}, (sheet) => previewOf(books, sheet, file));
  return async (tx) => {
    await tx.insert('imports', [file]);
    const latest = tx.select('imports').select('id').orderBy('id', 'desc').limit(KEPT_PREVIEWS);
    await tx.delete('imports').where('id', 'not in', latest).execute();
    return preview;
  };
}

export async function correctImport(books: Books, id: string, choices: ImportChoices): Promise<Write<ImportPreview>> {
  const file = await loadWaiting(books, id);
  const preview = await withSheet(books, file, choices, (sheet) => previewOf(books, sheet, file));
  return async (tx) => {
    await tx
      .update('imports')
      .set({ choices: JSON.stringify(choices) })
      .where('id', '=', id)
      .execute();
    return preview;
  };
}

export async function writeReport(books: Books, id: string): Promise<string> {
  const file = await loadWaiting(books, id);
  const choices = JSON.parse(file.choices) as ImportChoices;
  const { sortedRows } = await withSheet(books, file, choices, (sheet) => reportOn(books, sheet, file));
  return toCsv(
    ['Row', 'Result', 'Name', 'Details', 'Warning'],
    sortedRows.map(({ row, action, name, detail, warning }) => [row, ACTIONS[action], name, detail, warning]),
  );
}

/** Applies a preview to the books as they are now. `commit` runs the one transaction. */
export async function applyImport(
  books: Books,
  id: string,
  corrections: ImportChoices,
  commit: (write: Write<ImportResult>) => Promise<ImportResult>,
): Promise<ImportResult> {
  const file = await loadWaiting(books, id);
  const { kind, source, choices } = file;
  const saved = JSON.parse(choices) as ImportChoices;
  const mapping = { ...saved.mapping, ...corrections.mapping };
  return withSheet(books, file, { ...saved, ...corrections, mapping }, async (sheet) => {
    assertColumns(sheet);
    progress.set(id, BEFORE_WRITING / 2);
    const planFor = await planAhead(books, (current) => planImport(current, sheet, source));
    return commit(async (tx) => {
      const waiting = tx.update('imports').set({ content: null }).where('id', '=', id).where('content', 'is not', null);
      if (!(await waiting.returning('id').executeTakeFirst())) throw alreadyApplied();
      const plan = await planFor(tx);
      await plan.write(tx, (written) => progress.set(id, BEFORE_WRITING + written * (1 - BEFORE_WRITING)));
      const { headings, chosen, headerRow } = sheet;
      const hasChosen = Object.keys(chosen).length > 0 || sheet.choices.headerRow !== undefined;
      if (hasChosen && headerRow > 0) await remember(tx, kind, { headings, chosen });
      return { ...plan.report.counts, missingIds: plan.report.missingIds };
    });
  }).finally(() => progress.delete(id));
}

export async function progressOf(books: Books, id: string): Promise<{ fraction: number }> {
  const query = books.select('imports').select((row) => row('content', 'is', null).as('applied'));
  const { applied } = found(await query.where('id', '=', id).executeTakeFirst(), 'preview');
  return { fraction: applied ? 1 : (progress.get(id) ?? 0) };
}
