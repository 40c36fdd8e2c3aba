import { isAscii, isUtf8 } from 'node:buffer';
import { text as readAll } from 'node:stream/consumers';
import { ReadableStream, TextDecoderStream } from 'node:stream/web';
import { Refusal } from '@shelfround/domain';
import Papa from 'papaparse';
import { quote, unreadable } from '../faults.ts';
import { RowList } from '../row-list.ts';
import { SheetSize } from './sheet-size.ts';
import { HEADING_SEARCH_ROWS, type CountHeadings, type Sheet, type SheetRow } from './table.ts';

const SEPARATORS = [',', ';', '\t', '|'];
const CHUNK_CHARACTERS = 256 * 1024;

/** These take any bytes for text, so the decoder cannot tell a wrong choice. */
const SINGLE_BYTE = /^(windows-|iso-8859-|macintosh)/;

function wrongEncoding(
  encoding: string,
  advice = 'Choose its encoding, or save it as CSV UTF-8.',
): Refusal {
  return new Refusal(
    'wrong_encoding',
    `The file is not text in the encoding ${quote(encoding.toUpperCase())}. ${advice}`,
  );
}

async function decode(bytes: Buffer, encoding: string): Promise<string> {
  try {
    // As a stream, because in one piece Node 20 reads Windows-1252 as Latin-1 and loses € and ’.
    const decoder = new TextDecoderStream(encoding, { fatal: true });
    return await readAll(ReadableStream.from([bytes]).pipeThrough(decoder));
  } catch {
    throw wrongEncoding(encoding);
  }
}

async function readText(bytes: Buffer, encoding: string): Promise<string> {
  const text = await decode(bytes, encoding);
  // UTF-16, read as anything else, has a zero beside each Latin letter.
  if (/\0.\0.\0/.test(text.slice(0, 100))) throw wrongEncoding(encoding);
  if (SINGLE_BYTE.test(new TextDecoder(encoding).encoding) && !isAscii(bytes) && isUtf8(bytes))
    throw wrongEncoding(encoding, 'Choose UTF-8.');
  return text;
}

/** The separator that reveals our headings. Papa's own guess is misled by titles and decimal commas. */
function findSeparator(text: string, countHeadings: CountHeadings): string {
  const parseStart = (delimiter?: string): Papa.ParseResult<string[]> =>
    Papa.parse(text.slice(0, CHUNK_CHARACTERS), {
      delimiter,
      preview: HEADING_SEARCH_ROWS,
      skipEmptyLines: 'greedy',
    });
  const counts = SEPARATORS.map((one) => Math.max(...parseStart(one).data.map(countHeadings)));
  return SEPARATORS[counts.indexOf(Math.max(2, ...counts))] ?? parseStart().meta.delimiter;
}

function parseRows(text: string, delimiter: string): Promise<RowList<SheetRow>> {
  const rows = new RowList<SheetRow>();
  const size = new SheetSize();
  let row = 0;

  function take({ data, errors }: Papa.ParseResult<string[]>): void {
    // Past a stray quote mark nobody can tell where rows end, so the whole file is refused.
    const broken = data.length ? errors.find(({ row: at = 0 }) => at < data.length)?.row : 0;
    if (broken !== undefined) {
      throw unreadable(
        `Row ${row + broken + 1} does not end properly. Look for a quote mark (") that is not closed, or one inside a cell that is not doubled.`,
      );
    }
    for (const cells of data) {
      row++;
      size.add(cells.length);
      if (!cells.some((cell) => cell.trim())) continue;
      size.addRow();
      rows.push({ row, cells });
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_CHARACTERS,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        try {
          take(results);
          setImmediate(() => parser.resume());
        } catch (error) {
          reject(error as Error);
        }
      },
      complete: () => resolve(rows),
    } as Papa.ParseConfig<string[]>);
  });
}

export async function readCsv(
  bytes: Buffer,
  encoding: string,
  countHeadings: CountHeadings,
): Promise<Sheet> {
  // Excel does not show a leading "sep=;" line, so it must not count as a row.
  const text = (await readText(bytes, encoding)).replace(/\r\n?/g, '\n').replace(/^sep=.\n/i, '');
  const separator = findSeparator(text, countHeadings);
  return {
    rows: text ? await parseRows(text, separator) : new RowList(),
    pointIsDecimal: separator === ',',
  };
}
