import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

export type Weight = 'regular' | 'bold';

/** A font file, or a font made in memory. The name is unique to it. */
export interface Face {
  name: string;
  source: string | Buffer;
}

interface Slice {
  file: string;
  ranges: [first: number, last: number][];
}

const require = createRequire(import.meta.url);

/** DejaVu covers Latin, Greek, Cyrillic and many signs. package.json says where `#dejavu` is. */
export const MAIN_FACES: Record<Weight, Face> = {
  regular: { name: 'regular', source: require.resolve('#dejavu/DejaVuSans.ttf') },
  bold: { name: 'bold', source: require.resolve('#dejavu/DejaVuSans-Bold.ttf') },
};

/** One syllable or sign of the scripts that Noto supplies. Devanagari comes by the word, as its letters join. */
export const NOTO_TEXT =
  /\p{sc=Devanagari}[\p{scx=Devanagari}\u200c\u200d]*|[\p{sc=Han}\p{sc=Hangul}\u3001-\u312f\uff01-\uffee]/u;

const WEIGHTS = { regular: 400, bold: 700 };

/** Each of these fonts is cut into slices of a few hundred characters, so a name loads only one or two. */
function slicesOf(family: string): Slice[] {
  const folder = `@fontsource-variable/${family}`;
  return Object.entries(require(`${folder}/unicode.json`) as Record<string, string>).map(([slice, list]) => ({
    file: `${folder}/files/${family}-${slice.replace(/[[\]]/g, '')}-wght-normal.woff2`,
    ranges: list.split(',').map((range) => {
      const [first = 0, last = first] = range
        .slice(2)
        .split('-')
        .map((hex) => parseInt(hex, 16));
      return [first, last];
    }),
  }));
}

/** The Chinese font's ranges name Korean syllables that it lacks, so Hangul has a list of its own. */
const KOREAN = slicesOf('noto-sans-kr');
const OTHERS = [...slicesOf('noto-sans-devanagari'), ...slicesOf('noto-sans-sc'), ...KOREAN];
const made = new Map<string, Promise<Face>>();

/** A PDF can embed neither WOFF2 nor a variable font, so the slice is turned into plain TrueType of one weight. */
async function makeFace(name: string, { file }: Slice, weight: Weight): Promise<Face> {
  const { default: subsetFont } = await import('subset-font');
  const options = { targetFormat: 'sfnt', keepAllGlyphs: true, variationAxes: { wght: WEIGHTS[weight] } } as const;
  return { name, source: await subsetFont(await readFile(require.resolve(file)), '', options) };
}

/** The face for text that `NOTO_TEXT` has matched. The PDF takes from it only the glyphs that are used. */
export async function notoFaceFor(text: string, weight: Weight): Promise<Face> {
  const code = text.codePointAt(0) ?? 0;
  const slices = /\p{sc=Hangul}/u.test(text) ? KOREAN : OTHERS;
  const slice = slices.find(({ ranges }) => ranges.some(([first, last]) => first <= code && code <= last));
  if (!slice) return MAIN_FACES[weight];
  const name = `${slice.file} ${weight}`;
  const face = made.get(name) ?? makeFace(name, slice, weight);
  made.set(name, face);
  return face;
}
