import type { SalesPage, SalesPageInput } from '@direct-sales/contract';
import { InvalidInput } from '@direct-sales/domain';
import type { App } from '../../app';
import { OPERATOR_ID } from '../../db/account';
import { openBooks, type Books, type Transaction } from '../../db/books';
import { found } from '../../errors';
import { findProducts } from '../catalog/product-rows';
import { removeUpload, storeUpload } from '../uploads/uploads';
import { videoTypeOf } from './video-type';

type Stored = Required<SalesPageInput>;

const BLANK: Stored = { videoUrl: null, socialLinks: [], featuredProductIds: [], showParties: true };

export const salesPagePath = (slug: string): string => `/s/${slug}`;

async function loadStored(books: Books): Promise<Stored> {
  const row = await books.select('salesPages').select('document').executeTakeFirst();
  return row ? (JSON.parse(row.document) as Stored) : BLANK;
}

export async function openBooksBySlug(app: App, slug: string, origin: string): Promise<Books> {
  const bySlug = app.database.reader.selectFrom('accounts').select('id').where('slug', '=', slug);
  return openBooks(app, found(await bySlug.where('id', '!=', OPERATOR_ID).executeTakeFirst(), 'page').id, origin);
}

export async function isFeatured(books: Books, productId: string): Promise<boolean> {
  return (await loadStored(books)).featuredProductIds.includes(productId);
}

/** Her sales page, less the featured products that have since been deleted. */
export async function loadSalesPage(books: Books): Promise<SalesPage> {
  const stored = await loadStored(books);
  const products = await findProducts(books, stored.featuredProductIds);
  const featuredProducts = stored.featuredProductIds.flatMap((id) => products.get(id) ?? []);
  return {
    ...stored,
    userId: books.account.id,
    url: books.origin + salesPagePath(books.account.slug),
    urlIsPublic: books.originIsPublic,
    featuredProductIds: featuredProducts.map(({ id }) => id),
    featuredProducts,
  };
}

export async function updateSalesPage(tx: Transaction, change: Partial<SalesPageInput>): Promise<SalesPage> {
  const wanted = new Set(change.featuredProductIds);
  if ((await findProducts(tx, wanted)).size < wanted.size) {
    throw new InvalidInput('featuredProductIds', 'One of these products is no longer in your catalog.');
  }
  const before = await loadStored(tx);
  const page = { ...before, ...change };
  page.featuredProductIds = [...new Set(page.featuredProductIds)];
  if (page.videoUrl !== before.videoUrl) await removeUpload(tx, before.videoUrl);
  await tx.delete('salesPages').execute();
  await tx.insert('salesPages', [{ document: JSON.stringify(page) }]);
  return loadSalesPage(tx);
}

export async function setWelcomeVideo(tx: Transaction, content: Buffer): Promise<SalesPage> {
  const mediaType = videoTypeOf(content);
  if (!mediaType) throw new InvalidInput('video', 'That file is not a video. Use an MP4, QuickTime or WebM file.');
  return updateSalesPage(tx, { videoUrl: await storeUpload(tx, mediaType, content, 'anyone') });
}
