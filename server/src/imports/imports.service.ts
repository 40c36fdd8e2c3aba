import { Injectable } from '@nestjs/common';
import {
  Refusal,
  type ImportOutline,
  type ImportProgress,
  type ImportResult,
} from '@shelfround/domain';
import { quote, toErrors, type RefusedRow } from './faults.ts';
import type { Entry, Kind } from './kinds/kind.ts';
import { cellText } from './reading/cells.ts';
import { checkColumns, type Columns } from './reading/columns.ts';
import { readDefaults, readEntries } from './reading/entries.ts';
import { openFile } from './reading/open-file.ts';
import type { RowList } from './row-list.ts';
import type { Upload } from './upload.ts';
import { UpsertService } from './upsert/upsert.service.ts';

/** A function of its own, so that the file's cells are freed before the saving starts. */
async function readFile(
  kind: Kind,
  upload: Upload,
  unread: RefusedRow[],
): Promise<{ entries: RowList<Entry>; columns: Columns }> {
  const file = await openFile(kind, upload);
  const { table, columns } = file;
  const { workbook } = table;
  checkColumns(kind, columns, table.headings, upload.options);
  if (workbook?.rival) {
    throw new Refusal(
      'sheet_unclear',
      `Both ${quote(workbook.sheet)} and ${quote(workbook.rival)} could be the sheet to import. Choose one.`,
    );
  }
  return { entries: await readEntries(file, upload.options, unread), columns };
}

@Injectable()
export class ImportsService {
  /** By the id of the user who is importing. */
  private readonly underWay = new Map<string, ImportProgress>();

  constructor(private readonly upserts: UpsertService) {}

  async outline(kind: Kind, upload: Upload): Promise<ImportOutline> {
    const { table, columns, survey } = await openFile(kind, upload);
    return {
      rowCount: survey.rowCount,
      sheet: table.workbook?.sheet,
      sheets: table.workbook?.sheets,
      columns: table.headings.map((heading, index) => ({
        heading,
        samples: survey.samples.map((cells) => cellText(cells[index] ?? '')),
      })),
      mapping: Object.fromEntries(
        Object.keys(kind.fields).map((field) => [field, columns.get(field)?.heading ?? null]),
      ),
    };
  }

  async run(kind: Kind, upload: Upload, userId: string): Promise<ImportResult> {
    const defaults = readDefaults(kind, upload.options);
    const unread: RefusedRow[] = [];
    const { entries, columns } = await readFile(kind, upload, unread);
    const total = entries.length + unread.length;
    const { refused, ...counts } = await this.upserts
      .upsert(kind, entries, {
        defaults,
        userId,
        dryRun: upload.options.dryRun,
        onProgress: (left) => this.underWay.set(userId, { done: total - left, total }),
      })
      .finally(() => this.underWay.delete(userId));
    return {
      ...counts,
      errors: toErrors([...unread, ...refused], (field) => columns.get(field)?.heading ?? field),
    };
  }

  progress(userId: string): ImportProgress {
    return this.underWay.get(userId) ?? { done: 0, total: 0 };
  }
}
