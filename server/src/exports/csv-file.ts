import { Readable } from 'node:stream';
import { StreamableFile } from '@nestjs/common';
import Papa from 'papaparse';
import { markText } from '../imports/reading/cells.ts';

/** Without it Excel does not take the file for UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

type Batches = AsyncIterable<unknown[][]> | unknown[][][];

async function* toText(batches: Batches): AsyncGenerator<string> {
  let start = BYTE_ORDER_MARK;
  for await (const rows of batches) {
    const cells = rows.map((row) =>
      row.map((cell) => (typeof cell === 'string' ? markText(cell) : cell)),
    );
    yield `${start}${Papa.unparse(cells)}\r\n`;
    start = '';
  }
}

/** A download that asks for its next batch of rows only as the last one leaves. */
export function csvFile(name: string, batches: Batches): StreamableFile {
  return new StreamableFile(Readable.from(toText(batches), { objectMode: false }), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${name}.csv"`,
  });
}
