import { sumOf } from '@direct-sales/domain';
import { MAIN_FACES, NOTO_TEXT, notoFaceFor, type Face, type Weight } from './fonts';

export interface Style {
  weight: Weight;
  size: number;
  color: string;
}

/** Text in one face, after which a line may break. */
interface Piece {
  text: string;
  face: Face;
  /** At a size of 1. */
  width: number;
  /** Whether the PDF library may remember its glyphs. */
  kept: boolean;
}

export type Line = Piece[];

/** DejaVu's, as shares of the size. Every face stands on its baseline. */
export const LINE_HEIGHT = 1.164;
const ASCENT = 0.928;

/** PDFKit keeps the glyphs of every word that it sees, at about 250 bytes a character, unless it is given `features`. */
const KEPT_CHARACTERS = 40_000;
const shaping = (kept: boolean): PDFKit.Mixins.TextOptions => (kept ? {} : { features: [] });

const PIECES = new RegExp(`(${NOTO_TEXT.source})|(?:(?!${NOTO_TEXT.source})\\S)+ ?| `, 'gu');
const LETTERS = /\P{M}\p{M}*|\p{M}+/gu;

/** Breaks text into lines and draws them. PDFKit's own wrapping takes one font at a time, and a name may need several. */
export class Typesetter {
  private readonly known = new Map<string, Piece>();
  private keptCharacters = 0;

  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  async wrap(text: string, { weight, size }: Style, width: number): Promise<Line[]> {
    const room = width / size;
    const lines: Line[] = [];
    for (const paragraph of text.normalize().split(/\r?\n/)) {
      let line: Line = [];
      let used = 0;
      lines.push(line);
      for (const piece of await this.piecesOf(paragraph.trim().replace(/\s/g, ' '), weight, room)) {
        if (used + piece.width > room && used > 0) {
          lines.push((line = []));
          used = 0;
        }
        line.push(piece);
        used += piece.width;
      }
    }
    return lines;
  }

  /** `x` is where the line starts, or with `right` where it ends. */
  draw(line: Line, { size, color }: Style, x: number, top: number, align?: 'right'): void {
    let left = align ? x - sumOf(line, (piece) => piece.width) * size : x;
    this.pdf.fillColor(color);
    for (const { text, face, width, kept } of joined(line)) {
      const options = { lineBreak: false, baseline: 'alphabetic', ...shaping(kept) } as const;
      this.use(face, size).text(text, left, top + size * ASCENT, options);
      left += width * size;
    }
  }

  private async piecesOf(paragraph: string, weight: Weight, room: number): Promise<Piece[]> {
    const pieces: Piece[] = [];
    for (const [text, inNoto] of paragraph.matchAll(PIECES)) {
      const piece = await this.measure(text, weight, Boolean(inNoto));
      if (piece.width <= room) pieces.push(piece);
      // A word that is longer than a line breaks anywhere.
      else
        for (const [letter] of text.matchAll(LETTERS))
          pieces.push({ ...(await this.measure(letter, weight, Boolean(inNoto))), kept: false });
    }
    return pieces;
  }

  private async measure(text: string, weight: Weight, inNoto: boolean): Promise<Piece> {
    const key = weight + text;
    const known = this.known.get(key);
    if (known) return known;
    const face = inNoto ? await notoFaceFor(text, weight) : MAIN_FACES[weight];
    const kept = (this.keptCharacters += text.length) <= KEPT_CHARACTERS;
    const piece = { text, face, kept, width: this.use(face, 1).widthOfString(text, shaping(kept)) };
    if (kept || text.length === 1) this.known.set(key, piece);
    return piece;
  }

  private use({ name, source }: Face, size: number): PDFKit.PDFDocument {
    return this.pdf.registerFont(name, source).font(name).fontSize(size);
  }
}

/** Neighbors in one face as one piece, which takes less to draw. Without a space between them they make a new word. */
function joined(line: Line): Piece[] {
  const runs: Piece[] = [];
  for (const piece of line) {
    const run = runs.at(-1);
    if (run?.face !== piece.face) {
      runs.push({ ...piece });
      continue;
    }
    run.kept &&= piece.kept && run.text.endsWith(' ');
    run.text += piece.text;
    run.width += piece.width;
  }
  return runs;
}
