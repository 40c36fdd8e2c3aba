import { Injectable } from '@nestjs/common';
import type { ImportOutline, ImportResult } from '@shelfround/domain';
import type { RefusedRow } from './faults.ts';
import type { Kind } from './kinds/kind.ts';
import { cellText } from './reading/cells.ts';
import { checkColumns, matchColumns, type Columns } from './reading/columns.ts';
import { readCsv } from './reading/csv.ts';
import { readDefaults, readEntries } from './reading/entries.ts';
import { findTable, type Table } from './reading/table.ts';
import type { Upload } from './upload.ts';
import { UpsertService } from './upsert/upsert.service.ts';

const SAMPLE_ROWS = 3;

async function open(
  kind: Kind,
  { bytes, options }: Upload,
): Promise<{ table: Table; columns: Columns }> {
  const countHeadings = (cells: string[]): number => matchColumns(kind, cells, options).size;
  const table = findTable(await readCsv(bytes, options.encoding, countHeadings), countHeadings);
  return { table, columns: matchColumns(kind, table.headings, options) };
}

@Injectable()
export class ImportsService {
  constructor(private readonly upserts: UpsertService) {}

  async outline(kind: Kind, upload: Upload): Promise<ImportOutline> {
    const { table, columns } = await open(kind, upload);
    const firstRows = table.rows.slice(0, SAMPLE_ROWS);
    return {
      rowCount: table.rows.length,
      columns: table.headings.map((heading, index) => ({
        heading,
        samples: firstRows.map(({ cells }) => cellText(cells[index] ?? '')),
      })),
      mapping: Object.fromEntries(
        Object.keys(kind.fields).map((field) => [field, columns.get(field)?.heading ?? null]),
      ),
    };
  }

  async run(kind: Kind, upload: Upload): Promise<ImportResult> {
    const { options } = upload;
    const defaults = readDefaults(kind, options);
    const { table, columns } = await open(kind, upload);
    checkColumns(kind, columns, table.headings, options);

    const unread: RefusedRow[] = [];
    const entries = await readEntries(table, columns, options, unread);
    const { refused, ...counts } = await this.upserts.upsert(kind, entries, {
      defaults,
      dryRun: options.dryRun,
    });
    const errors = [...unread, ...refused]
      .sort((a, b) => a.row - b.row)
      .map(({ row, field, ...reason }) => ({
        row,
        column: field && (columns.get(field)?.heading ?? field),
        ...reason,
      }));
    return { ...counts, errors };
  }
}
