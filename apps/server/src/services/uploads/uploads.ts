import type { Kysely } from 'kysely';
import type { App } from '../../app';
import type { Transaction } from '../../db/books';
import type { Tables } from '../../db/tables';
import { found } from '../../errors';
import { newSecret } from '../../ids';

/** Files are kept in pieces, so that serving part of a video never loads all of it. */
const CHUNK_BYTES = 256 * 1024;
const PREFIX = '/uploads/';
/** What the id of a file starts with that only its owner can fetch. */
const PRIVATE = 'private-';

export const isPrivateUpload = (id: string): boolean => id.startsWith(PRIVATE);

/** Keeps a file in the database, and gives its address, relative to the server. */
export async function storeUpload(
  tx: Transaction,
  mediaType: string,
  content: Buffer,
  audience: 'anyone' | 'owner',
): Promise<string> {
  const id = (audience === 'owner' ? PRIVATE : '') + newSecret();
  await tx.insert('uploads', [{ id, mediaType, size: content.length }]);
  for (let start = 0; start < content.length; start += CHUNK_BYTES) {
    await tx.insert('uploadChunks', [{ uploadId: id, start, bytes: content.subarray(start, start + CHUNK_BYTES) }]);
  }
  return PREFIX + id;
}

/** Removes the file behind an address, if it is an upload of this account's. */
export async function removeUpload(tx: Transaction, url: string | null): Promise<void> {
  if (!url?.startsWith(PREFIX)) return;
  const id = url.slice(PREFIX.length);
  await tx.delete('uploadChunks').where('uploadId', '=', id).execute();
  await tx.delete('uploads').where('id', '=', id).execute();
}

type Upload = Tables['uploads'];

/** A private file is found only for the account that it belongs to. */
export async function findUpload({ database }: App, id: string, askingAccountId?: string): Promise<Upload> {
  const upload = await database.reader.selectFrom('uploads').selectAll().where('id', '=', id).executeTakeFirst();
  return found(isPrivateUpload(id) && upload?.accountId !== askingAccountId ? undefined : upload, 'file');
}

/** The bytes of an upload from `first` to `last`, both included. */
export async function* readUpload(
  db: Kysely<Tables>,
  upload: Upload,
  first: number,
  last: number,
): AsyncGenerator<Buffer> {
  const chunks = db
    .selectFrom('uploadChunks')
    .select('bytes')
    .where('accountId', '=', upload.accountId)
    .where('uploadId', '=', upload.id);
  for (let start = first - (first % CHUNK_BYTES); start <= last; start += CHUNK_BYTES) {
    const { bytes } = await chunks.where('start', '=', start).executeTakeFirstOrThrow();
    yield bytes.subarray(Math.max(0, first - start), last - start + 1);
  }
}
