import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { sumOf } from '@direct-sales/domain';
import PDFDocument from 'pdfkit';
import type { Block, Column, Paper } from './blocks';
import { MAIN_FACES } from './fonts';
import { LINE_HEIGHT, Typesetter, type Line, type Style } from './typesetter';

const COLORS = { primary: '#18435A', text: '#13293D', muted: '#2A628F', rule: '#D8D8D8', danger: '#AB033C' };
const MARGIN = 54;
const WIDTH = 612 - 2 * MARGIN;
const BOTTOM = 792 - MARGIN;
const GUTTER = 8;
const PADDING = 4;
const WHOLE_WIDTH: Column[] = [{ title: '' }];
const FIGURE_COLUMNS: Column[] = [
  { title: '', align: 'right' },
  { title: '', width: 110, align: 'right' },
];

const BODY: Style = { weight: 'regular', size: 9.5, color: COLORS.text };
const STRONG: Style = { ...BODY, weight: 'bold' };
const STYLES = {
  title: { weight: 'bold', size: 20, color: COLORS.primary },
  issuer: { ...STRONG, size: 11 },
  subtitle: { ...BODY, color: COLORS.muted },
  heading: { ...STRONG, color: COLORS.primary },
  columnTitle: { weight: 'bold', size: 8, color: COLORS.muted },
  warning: { ...STRONG, color: COLORS.danger },
  footer: { weight: 'regular', size: 8, color: COLORS.muted },
} satisfies Record<string, Style>;

interface Row {
  height: number;
  drawAt(top: number): void;
}

/** The bytes of each page as it is finished. */
type Pages = AsyncGenerator<Buffer>;

/** Fills US Letter pages from the top, and holds only the one that it is on. */
class Printer {
  private readonly pdf: PDFKit.PDFDocument;
  private readonly typesetter: Typesetter;
  private page = 1;
  private y = MARGIN;

  constructor(private readonly paper: Paper) {
    const info = { Title: paper.title, Author: paper.issuer };
    this.pdf = new PDFDocument({
      size: 'LETTER',
      margin: 0,
      font: String(MAIN_FACES.regular.source),
      lang: 'en',
      info,
    });
    this.typesetter = new Typesetter(this.pdf);
  }

  async *print(): Pages {
    for (const part of ['title', 'issuer', 'subtitle'] as const) yield* this.text(this.paper[part], STYLES[part]);
    for (const block of this.paper.blocks) yield* this.block(block);
    await this.markPage(` of ${this.page}`);
    this.pdf.end();
    yield* this.pdf as AsyncIterable<Buffer>;
  }

  private async *block(block: Block): Pages {
    this.y += 14;
    if (block.kind === 'figures') {
      yield* this.makeRoom(Math.min(block.figures.length, 12) * 20);
      if (block.heading) yield* this.text(block.heading, STYLES.heading);
      for (const { label, value, strong } of block.figures) {
        const row = await this.row(FIGURE_COLUMNS, [label, value], strong ? STRONG : BODY);
        yield* this.makeRoom(row.height + PADDING);
        this.place(row, PADDING, 0);
      }
      return;
    }
    yield* this.makeRoom(70);
    if (block.heading) yield* this.text(block.heading, STYLES.heading);
    yield* block.kind === 'table' ? this.table(block.columns, block.rows) : this.text(block.text, BODY);
  }

  private async *text(text: string, style: Style): Pages {
    const height = style.size * LINE_HEIGHT;
    for (const line of await this.typesetter.wrap(text, style, WIDTH)) {
      yield* this.makeRoom(height);
      this.place({ height, drawAt: (top) => this.typesetter.draw(line, style, MARGIN, top) }, 0, 0);
    }
    this.y += height * 0.2;
  }

  private async *table(columns: Column[], rows: string[][]): Pages {
    const titles = await this.row(
      columns,
      columns.map(({ title }) => title),
      STYLES.columnTitle,
    );
    this.placeRuled(titles, COLORS.primary);
    for (const texts of rows) {
      const row = await this.row(columns, texts, BODY);
      const page = this.page;
      yield* this.makeRoom(row.height + 2 * PADDING);
      if (this.page > page) this.placeRuled(titles, COLORS.primary);
      this.placeRuled(row, COLORS.rule);
      // Other requests get their turn between the rows of a long order.
      await setImmediate();
    }
  }

  private async row(columns: Column[], texts: string[], style: Style): Promise<Row> {
    const rest = WIDTH - sumOf(columns, ({ width = 0 }) => width + GUTTER) + GUTTER;
    const lineHeight = style.size * LINE_HEIGHT;
    const cells: { lines: Line[]; x: number; align?: 'right' }[] = [];
    let left = MARGIN;
    for (const [index, { width = rest, align }] of columns.entries()) {
      cells.push({
        lines: await this.typesetter.wrap(texts[index] ?? '', style, width),
        x: align ? left + width : left,
        align,
      });
      left += width + GUTTER;
    }
    return {
      height: Math.max(...cells.map(({ lines }) => lines.length)) * lineHeight,
      drawAt: (top) => {
        for (const { lines, x, align } of cells) {
          lines.forEach((line, index) => this.typesetter.draw(line, style, x, top + index * lineHeight, align));
        }
      },
    };
  }

  private place(row: Row, above: number, below: number): void {
    row.drawAt(this.y + above);
    this.y += above + row.height + below;
  }

  private placeRuled(row: Row, color: string): void {
    this.place(row, PADDING, PADDING);
    this.pdf
      .moveTo(MARGIN, this.y)
      .lineTo(MARGIN + WIDTH, this.y)
      .lineWidth(0.5)
      .stroke(color);
  }

  /** Sends this page and starts the next, unless this much room is left. */
  private async *makeRoom(height: number): Pages {
    if (this.y + height <= BOTTOM) return;
    await this.markPage(', continued on the next');
    this.pdf.addPage();
    this.page += 1;
    this.y = MARGIN;
    for (let bytes; (bytes = this.pdf.read() as Buffer | null);) yield bytes;
  }

  /** A page is sent before the count of pages is known, so it says whether another follows. */
  private async markPage(ending: string): Promise<void> {
    const { title, warning } = this.paper;
    if (warning) (await this.row(WHOLE_WIDTH, [warning], STYLES.warning)).drawAt(28);
    (await this.row(WHOLE_WIDTH, [`${title} · Page ${this.page}${ending}`], STYLES.footer)).drawAt(BOTTOM + 16);
  }
}

/** Draws no faster than the reader takes the pages, and stops if the reader goes away. */
export function drawPdf(paper: Paper): Readable {
  return Readable.from(new Printer(paper).print(), { objectMode: false });
}
