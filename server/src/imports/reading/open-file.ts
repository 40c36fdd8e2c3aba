import { unreadable } from '../faults.ts';
import type { Kind } from '../kinds/kind.ts';
import type { Upload } from '../upload.ts';
import { matchColumns, type Columns } from './columns.ts';
import { readCsv } from './csv.ts';
import { surveyTable, type Survey } from './survey.ts';
import { findTable, type Table } from './table.ts';
import { readXlsx } from './xlsx.ts';

const ZIP_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';

export type OpenFile = { table: Table; columns: Columns; survey: Survey };

export async function openFile(kind: Kind, { bytes, options }: Upload): Promise<OpenFile> {
  const countHeadings = (cells: string[]): number => matchColumns(kind, cells, options).size;
  const signature = bytes.toString('hex', 0, 4);
  if (signature === XLS_SIGNATURE)
    throw unreadable(
      'This workbook is in the old XLS format, or has a password. Save it as XLSX with no password, or as CSV.',
    );

  const sheet = await (signature === ZIP_SIGNATURE
    ? readXlsx(bytes, options.sheet, countHeadings)
    : readCsv(bytes, options.encoding, countHeadings));
  const table = findTable(sheet, countHeadings);
  const columns = matchColumns(kind, table.headings, options);
  return { table, columns, survey: await surveyTable(table, columns) };
}
