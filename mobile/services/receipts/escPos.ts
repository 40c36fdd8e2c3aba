import './imageData';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type { Page } from './receipt';

export const PAPER_WIDTHS = [58, 80] as const;
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

const COLUMNS: Record<PaperWidth, number> = { 58: 32, 80: 48 };

/** The code pages that nearly every ESC/POS printer keeps under these numbers. */
export const CODE_PAGES = { cp437: 0, windows1252: 16, cp852: 18, cp866: 17 };

/** A control character in a name would reach the printer as a command. */
function printable(text: string): string {
  return text
    .normalize()
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Cc}\s]/gu, ' ');
}

/** Searching for a code page is twenty times slower, and most lines need none. */
function codePageFor(text: string): 'cp437' | 'auto' {
  return /^[ -~\s]*$/.test(text) ? 'cp437' : 'auto';
}

export function encodeEscPos({ heading, sections, footer }: Page, width: PaperWidth): Uint8Array {
  const columns = COLUMNS[width];
  const paper = new ReceiptPrinterEncoder({
    columns,
    codepageMapping: CODE_PAGES,
    codepageCandidates: Object.keys(CODE_PAGES) as (keyof typeof CODE_PAGES)[],
    feedBeforeCut: 4,
  });
  paper.initialize().codepage('auto').align('center');
  for (const text of heading) paper.bold(true).line(printable(text)).bold(false);

  paper.align('left');
  for (const lines of sections) {
    paper.rule();
    for (const { text, value = '', strong = false } of lines) {
      paper.codepage(codePageFor(text + value));
      const cells = [text, value].map(
        (part) => (cell: ReceiptPrinterEncoder) =>
          cell.bold(strong).text(printable(part)).bold(false),
      );
      const right = Math.min(value.length, columns / 2);
      if (value)
        paper.table(
          [
            { width: columns - right - 1, marginRight: 1 },
            { width: right, align: 'right' },
          ],
          [cells],
        );
      else paper.bold(strong).line(printable(text)).bold(false);
    }
  }

  if (footer) paper.newline().codepage(codePageFor(footer)).align('center');
  for (const text of footer.split('\n').filter(Boolean)) paper.line(printable(text));
  return paper.cut().encode();
}
