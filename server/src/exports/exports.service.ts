import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  readCompany,
  Refusal,
  type Company,
  type ExportFilters,
  type ExportKind,
  type Fields,
} from '@shelfround/domain';
import { Semaphore } from 'async-mutex';
import { DataSource } from 'typeorm';
import type * as z from 'zod';
import type { Caller } from '../auth/caller.ts';
import { Directory } from '../imports/kinds/references.ts';
import { SettingEntity } from '../settings/setting.entity.ts';
import { RecordTypes } from '../sync/record-types.ts';
import type { Scope } from '../sync/scopes.ts';
import { askableScopes } from '../sync/visibility.ts';
import { csvFile } from './csv-file.ts';
import { LAYOUTS, type Layout } from './layouts.ts';

const ROWS_PER_FETCH = 2000;

type Query = { sql: string; values: unknown[] };

/** A misspelt status would otherwise give an empty file that looks like a true answer. */
function checkFilter(
  kind: ExportKind,
  { shape }: { shape: object },
  filter: string,
  value: string,
): void {
  const field = (shape as Record<string, z.ZodType>)[filter];
  if (!field) throw new Refusal('invalid', `The ${kind} export has no filter "${filter}".`, 400);
  if (!field.safeParse(value).success)
    throw new Refusal('invalid', `The ${kind} export has no ${filter} "${value}".`, 400);
}

/** The day becomes an instant, and not the other way round, so that an index can serve. */
function isBefore(when: NonNullable<Layout['when']>, day: string): string {
  return 'day' in when
    ? `${when.day} < ${day}`
    : `${when.instant} < (${day})::timestamp AT TIME ZONE $1`;
}

/** Whether the scope is among those in $2. */
function isHeld(scope: Scope): string {
  return scope.isAmong?.('$2') ?? `(ARRAY[]::text[] || (${scope.sql})) && $2`;
}

@Injectable()
export class ExportsService {
  /** Each download holds a connection, and slow ones must leave enough for sync. */
  private readonly slots = new Semaphore(4);

  constructor(
    private readonly database: DataSource,
    private readonly types: RecordTypes,
  ) {}

  async file(caller: Caller, kind: ExportKind, filters: ExportFilters): Promise<StreamableFile> {
    const layout = LAYOUTS[kind];
    const company = readCompany(await this.database.manager.find(SettingEntity));
    const batches = this.fetch(this.queryOf(caller, kind, filters, company));
    const names = await this.namesOf(layout);
    const columns = Object.entries(layout.columns);
    const cellsOf = (row: Fields): unknown[] =>
      columns.map(([heading, source]) => {
        if (typeof source === 'function') return source(row, company);
        return layout.references?.[heading] ? names.get(row[heading]) : row[heading];
      });

    // The headings wait for the first rows, so that a failed query is an error and not an empty file.
    async function* lines(): AsyncGenerator<unknown[][]> {
      const unsent = [Object.keys(layout.columns)];
      for await (const rows of batches) yield [...unsent.splice(0), ...rows.map(cellsOf)];
      if (unsent.length > 0) yield unsent;
    }
    return csvFile(kind, lines());
  }

  private queryOf(
    caller: Caller,
    kind: ExportKind,
    filters: ExportFilters,
    { timeZone }: Company,
  ): Query {
    const { recordType, columns, join = '', when, order } = LAYOUTS[kind];
    const type = this.types.get('name', recordType);
    const values: unknown[] = [timeZone, askableScopes(type, caller)];
    const conditions = [
      `($2::text[] IS NULL OR ${type.scopes.map(isHeld).join(' OR ')})`,
      `NOT (${type.hiddenWhen?.(caller) ?? 'false'})`,
    ];
    if ('deleted' in type.schema.shape) conditions.push('NOT r.deleted');
    for (const [filter, value] of Object.entries(filters)) {
      const place = `$${values.push(value)}`;
      if (when && filter === 'from') conditions.push(`NOT ${isBefore(when, `${place}::date`)}`);
      else if (when && filter === 'to') conditions.push(isBefore(when, `${place}::date + 1`));
      else {
        checkFilter(kind, type.schema, filter, value);
        conditions.push(`r."${filter}" = ${place}`);
      }
    }

    const cells = Object.entries(columns).flatMap(([heading, source]) =>
      typeof source === 'string' ? `${source} AS "${heading}"` : [],
    );
    const sql = `SELECT to_json(cells) AS cells
      FROM (SELECT $1::text AS zone) company, "${type.table}" r ${join}, LATERAL (SELECT ${cells.join()}) cells
      WHERE ${conditions.join(' AND ')} ORDER BY ${order}`;
    return { sql, values };
  }

  /** For each id, the code or name that an import takes for that record alone. */
  private async namesOf({ references = {} }: Layout): Promise<Map<unknown, string>> {
    const names = new Map<unknown, string>();
    for (const reference of Object.values(references)) {
      const directory = await Directory.load(this.database.manager, reference);
      for (const { id, code, name } of directory.all) {
        const isItsOwn = directory.matches(code ?? name).every((match) => match.id === id);
        names.set(id, isItsOwn ? (code ?? name) : id);
      }
    }
    return names;
  }

  /** One cursor, so that the whole file is of one moment. */
  private async *fetch({ sql, values }: Query): AsyncGenerator<Fields[]> {
    const [, freeSlot] = await this.slots.acquire();
    const runner = this.database.createQueryRunner();
    try {
      await runner.startTransaction();
      await runner.query(`DECLARE export NO SCROLL CURSOR FOR ${sql}`, values);
      for (;;) {
        const rows = await runner.manager.query<{ cells: Fields }[]>(
          `FETCH ${ROWS_PER_FETCH} FROM export`,
        );
        if (rows.length === 0) return;
        yield rows.map(({ cells }) => cells);
      }
    } finally {
      freeSlot();
      await runner.rollbackTransaction().finally(() => runner.release());
    }
  }
}
