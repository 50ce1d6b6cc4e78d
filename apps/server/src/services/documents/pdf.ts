import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { sumOf } from '@direct-sales/domain';
import PDFDocument from 'pdfkit';
import type { Block, Column, Figure, Paper } from './blocks';

type Pdf = PDFKit.PDFDocument;

const fontFile = (name: string): string => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
const REGULAR = fontFile('DejaVuSans');
const BOLD = fontFile('DejaVuSans-Bold');

const COLORS = { primary: '#18435A', text: '#13293D', muted: '#2A628F', rule: '#D8D8D8', danger: '#AB033C' };
const MARGIN = 54;
const WIDTH = 612 - 2 * MARGIN;
const FONT_SIZE = 9.5;
const GUTTER = 8;
const PADDING = 4;
const FIGURE_COLUMNS: Column[] = [
  { title: '', align: 'right' },
  { title: '', width: 110, align: 'right' },
];

function use(pdf: Pdf, font: 'regular' | 'bold', color = COLORS.text, size = FONT_SIZE): Pdf {
  return pdf.font(font).fontSize(size).fillColor(color);
}

/** Starts a new page unless this much room is left, and says whether it did. */
function makeRoom(pdf: Pdf, height: number): boolean {
  const full = pdf.y + height > pdf.page.maxY();
  if (full) pdf.addPage();
  return full;
}

function layOut(pdf: Pdf, columns: Column[], texts: string[]): { height: number; draw: () => void } {
  const rest = WIDTH - sumOf(columns, ({ width = 0 }) => width + GUTTER) + GUTTER;
  const cells = columns.map(({ width = rest, align }, index) => ({ text: texts[index] ?? '', width, align }));
  const height = Math.max(...cells.map(({ text, width }) => pdf.heightOfString(text, { width }))) + 2 * PADDING;
  const draw = (): void => {
    const top = pdf.y;
    let left = MARGIN;
    for (const { text, width, align } of cells) {
      pdf.text(text, left, top + PADDING, { width, align });
      left += width + GUTTER;
    }
    pdf.y = top + height;
  };
  return { height, draw };
}

function drawRule(pdf: Pdf, color: string): void {
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(MARGIN + WIDTH, pdf.y)
    .lineWidth(0.5)
    .stroke(color);
}

function drawHeading(pdf: Pdf, heading: string): void {
  use(pdf, 'bold', COLORS.primary).text(heading, MARGIN, pdf.y, { width: WIDTH }).moveDown(0.2);
}

async function drawTable(pdf: Pdf, columns: Column[], rows: string[][]): Promise<void> {
  const titles = columns.map(({ title }) => title);
  const drawTitles = (): void => {
    layOut(use(pdf, 'bold', COLORS.muted, 8), columns, titles).draw();
    drawRule(pdf, COLORS.primary);
    use(pdf, 'regular');
  };
  drawTitles();
  for (const texts of rows) {
    const row = layOut(pdf, columns, texts);
    if (makeRoom(pdf, row.height)) {
      // Other requests get their turn between the pages of a long order.
      await setImmediate();
      drawTitles();
    }
    row.draw();
    drawRule(pdf, COLORS.rule);
  }
}

function drawFigures(pdf: Pdf, figures: Figure[]): void {
  makeRoom(pdf, Math.min(figures.length, 12) * 20);
  for (const { label, value, strong } of figures) {
    const row = layOut(use(pdf, strong ? 'bold' : 'regular'), FIGURE_COLUMNS, [label, value]);
    makeRoom(pdf, row.height);
    row.draw();
    pdf.y -= PADDING;
  }
}

async function drawBlock(pdf: Pdf, block: Block): Promise<void> {
  pdf.y += 14;
  if (block.kind === 'figures') return drawFigures(pdf, block.figures);
  makeRoom(pdf, 70);
  if (block.heading) drawHeading(pdf, block.heading);
  if (block.kind === 'table') return drawTable(pdf, block.columns, block.rows);
  use(pdf, 'regular').text(block.text.replace(/\r/g, ''), MARGIN, pdf.y, { width: WIDTH });
}

function drawPageMarks(pdf: Pdf, { title, warning }: Paper): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    if (warning) use(pdf, 'bold', COLORS.danger).text(warning, MARGIN, 28, { lineBreak: false });
    const footer = `${title} · Page ${page + 1} of ${count}`;
    use(pdf, 'regular', COLORS.muted, 8).text(footer, MARGIN, pdf.page.height - 38, { lineBreak: false });
  }
}

/** Draws a document on US Letter pages. The embedded font covers the Latin, Greek and Cyrillic scripts. */
export async function drawPdf(paper: Paper): Promise<Buffer> {
  const info = { Title: paper.title, Author: paper.issuer };
  const pdf = new PDFDocument({ size: 'LETTER', margin: MARGIN, bufferPages: true, font: REGULAR, lang: 'en', info });
  pdf.registerFont('regular', REGULAR).registerFont('bold', BOLD);

  use(pdf, 'bold', COLORS.primary, 20).text(paper.title).moveDown(0.2);
  use(pdf, 'bold', COLORS.text, 11).text(paper.issuer).moveDown(0.2);
  use(pdf, 'regular', COLORS.muted).text(paper.subtitle);
  for (const block of paper.blocks) await drawBlock(pdf, block);
  drawPageMarks(pdf, paper);
  pdf.end();
  return buffer(pdf);
}
