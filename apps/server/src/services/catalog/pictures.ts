import { InvalidInput, type Product } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { TooLarge } from '../../errors';
import { storeUpload } from '../uploads/uploads';
import { updateProduct } from './products';

const LONGEST_SIDE = 800;
const MOST_MEGAPIXELS = 60;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

function unreadable(): never {
  throw new InvalidInput('picture', 'That file could not be read as a picture. Use a JPEG, PNG or WebP.');
}

/** A small, upright WebP. Sharp writes no metadata unless it is asked to, so the photo's location is gone. */
export async function shrinkPicture(original: Buffer, longestSide = LONGEST_SIDE): Promise<Buffer> {
  if (original.length === 0) unreadable();
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const picture = sharp(original, { autoOrient: true, limitInputPixels: false });
  const { width, height, format } = await picture.metadata().catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > MOST_MEGAPIXELS * 1e6)
    throw new TooLarge(`A picture can have at most ${MOST_MEGAPIXELS} megapixels.`);
  return picture
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(unreadable);
}

export async function setProductPicture(tx: Transaction, id: string, picture: Buffer): Promise<Product> {
  return updateProduct(tx, id, { imageUrl: await storeUpload(tx, 'image/webp', picture, 'anyone') });
}
