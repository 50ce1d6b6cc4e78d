import { MAX_PICTURE_BYTES } from '@direct-sales/contract';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
let shop: Shop;
let params: { id: string };

beforeEach(async () => {
  shop = await openShop(server);
  params = { id: await shop.product() };
});

const plain = (width: number, height: number) => sharp({ create: { width, height, channels: 3, background: 'pink' } });
const upload = async (body: Buffer) => (await shop.call('setProductPicture', { params, body })).imageUrl!;
const statusOf = async (url: string) => (await fetch(server.url + url)).status;
const download = async (url: string) => Buffer.from(await (await fetch(server.url + url)).arrayBuffer());

test('a phone’s photo comes back small, upright and without its location', async () => {
  const photo = await plain(3200, 2400)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Phonemaker' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(photo.includes('Phonemaker')).toBe(true);

  const stored = await download(await upload(photo));
  const { format, width, height, exif, xmp } = await sharp(stored).metadata();
  expect({ format, width, height, exif, xmp }).toEqual({ format: 'webp', width: 600, height: 800 });
  expect(stored.includes('Phonemaker')).toBe(false);
});

test('a small picture is not enlarged', async () => {
  const stored = await download(await upload(await plain(40, 30).png().toBuffer()));
  expect(await sharp(stored).metadata()).toMatchObject({ width: 40, height: 30 });
});

test('a picture that is replaced, removed or deleted with its product is gone', async () => {
  const picture = await plain(8, 8).png().toBuffer();
  const [first, second] = [await upload(picture), await upload(picture)];
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  await shop.call('removeProductPicture', { params });
  expect(await statusOf(second)).toBe(404);
  const third = await upload(picture);
  await shop.call('deleteProduct', { params });
  expect(await statusOf(third)).toBe(404);
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['text', async () => Buffer.from('SKU,Name')],
  ['a drawing in SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['half a JPEG', async () => (await plain(900, 900).jpeg().toBuffer()).subarray(0, 2000)],
])('%s is refused at the field, and the old picture stays', async (_, make) => {
  const imageUrl = await upload(await plain(8, 8).png().toBuffer());
  const refusal = await shop.refused('setProductPicture', { params, body: await make() });
  expect(refusal).toMatchObject({ status: 422, fields: { picture: expect.stringContaining('JPEG') } });
  expect(await shop.call('getProduct', { params })).toMatchObject({ imageUrl });
});

test('too many bytes or pixels are refused', async () => {
  const vast = await plain(8000, 8000).png({ compressionLevel: 1 }).toBuffer();
  expect(await shop.refused('setProductPicture', { params, body: vast })).toMatchObject({
    status: 413,
    message: expect.stringContaining('megapixels'),
  });
  expect(await shop.refused('setProductPicture', { params, body: Buffer.alloc(MAX_PICTURE_BYTES + 1) })).toMatchObject({
    status: 413,
  });
});

test('another account’s product takes no picture', async () => {
  const body = await plain(8, 8).png().toBuffer();
  expect(await (await openShop(server)).refused('setProductPicture', { params, body })).toMatchObject({ status: 404 });
});
