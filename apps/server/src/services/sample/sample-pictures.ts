/* Each shape is drawn on a square of 100, in `currentColor` with paper labels, and stands on the line at 84. */

const PAPER = '#FFFDF8';
const INK = '#3B3430';
const GOLD = '#C9A45C';

const box = (x: number, y: number, width: number, height: number, radius: number, fill = 'currentColor'): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const path = (outline: string, fill = 'currentColor'): string => `<path d="${outline}" fill="${fill}"/>`;
const line = (outline: string, stroke: string, width: number): string =>
  `<path d="${outline}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;

/** A centred label with a leaf on it. */
const label = (y: number, width: number): string =>
  box(50 - width / 2, y, width, 18, 2, PAPER) + path(`M46 ${y + 13}q-1-8 8-8q1 8-8 8z`);

const SHAPES = {
  candle: [
    path('M50 14q10 12 5 18q-5 5-10 0q-5-6 5-18z', '#F2A33A'),
    line('M50 31v9', INK, 1.5),
    box(28, 40, 44, 44, 7),
    label(53, 30),
  ],
  melts: [
    box(22, 34, 56, 50, 6, PAPER),
    box(40, 22, 20, 14, 4, PAPER),
    ...[0, 1, 2, 3, 4, 5].map((cube) => box(26 + (cube % 3) * 17, 39 + Math.floor(cube / 3) * 21, 14, 18, 3)),
  ],
  warmer: [
    line('M44 28q-4-5 0-9t0-7M56 28q-4-5 0-9t0-7', PAPER, 2.5),
    path('M36 44h28q14 22 4 40h-36q-10-18 4-40z'),
    path('M25 34h50q-5 12-25 12t-25-12z', INK),
    path('M42 78v-8a8 8 0 0 1 16 0v8z', '#F7D08A'),
  ],
  diffuser: [
    line('M50 50l-17-36M50 50l-5-39M50 50l7-38M50 50l18-34', '#8A6A45', 1.8),
    box(43, 43, 14, 10, 2, GOLD),
    box(30, 51, 40, 33, 10),
    label(59, 24),
  ],
  tube: [path('M32 16h36l-7 56h-22z'), box(39, 72, 22, 12, 2, INK), label(34, 22)],
  dropper: [box(45, 14, 10, 20, 5, INK), box(41, 31, 18, 12, 2, GOLD), box(34, 42, 32, 42, 8), label(55, 22)],
  pump: [line('M50 30v-12h13', INK, 5), box(43, 27, 14, 9, 2, INK), box(33, 35, 34, 49, 8), label(52, 24)],
  stick: [box(43, 16, 14, 28, 3, GOLD), box(40, 42, 20, 42, 4), line('M45 50v26', PAPER, 2)],
  jar: [box(24, 44, 52, 40, 8), box(22, 32, 56, 14, 3, INK), label(55, 34)],
  gift: [
    line('M50 36q-20-2-16-12t16 12q12-22 16-12t-16 12', GOLD, 3.5),
    box(26, 46, 48, 38, 3),
    box(22, 36, 56, 12, 3),
    box(46, 36, 8, 48, 0, GOLD),
  ],
};

export type Drawing = readonly [shape: keyof typeof SHAPES, colour: string];

async function draw([shape, colour]: Drawing): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 100 100" color="${colour}">
    ${box(0, 0, 100, 100, 0, PAPER)}<g opacity="0.22">${box(0, 0, 100, 100, 0)}${box(0, 78, 100, 22, 0)}</g>
    ${SHAPES[shape].join('')}</svg>`;
  return sharp(Buffer.from(svg)).webp({ effort: 1 }).toBuffer();
}

const drawn = new Map<string, Buffer>();

/** A WebP. Every sample account has the same ones, so each is drawn once. */
export async function pictureOf(drawing: Drawing): Promise<Buffer> {
  const picture = drawn.get(drawing.join()) ?? (await draw(drawing));
  drawn.set(drawing.join(), picture);
  return picture;
}
