import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { chunks, type Fields, type ImportCounts } from '@shelfround/domain';
import { Mutex } from 'async-mutex';
import { DataSource, type EntityManager } from 'typeorm';
import { withAdvisoryLock } from '../../database/advisory-lock.ts';
import { insertRows, loadRows, upsertRows } from '../../database/bulk.ts';
import type { RecordEntity } from '../../database/columns.ts';
import { asRefusal } from '../../database/errors.ts';
import type { RefusedRow } from '../faults.ts';
import { checkingDefaults, type Entry, type Kind, type Values } from '../kinds/kind.ts';
import { sift } from '../sift.ts';
import { identify, type Identified } from './identify.ts';
import { merge } from './merge.ts';
import { referenceResolver } from './references.ts';

/** Bounds how long an import holds row locks that a phone's push may be waiting for. */
const ROWS_PER_TRANSACTION = 1000;

type Options = { defaults: Values; dryRun: boolean };
type Outcome = ImportCounts & { refused: RefusedRow[] };

function total(parts: Partial<Outcome>[]): Outcome {
  const sum = (count: keyof ImportCounts): number =>
    parts.reduce((all, part) => all + (part[count] ?? 0), 0);
  return {
    created: sum('created'),
    updated: sum('updated'),
    unchanged: sum('unchanged'),
    refused: parts.flatMap(({ refused = [] }) => refused),
  };
}

function differs(record: object, stored: object): boolean {
  return Object.entries(record).some(
    ([field, value]) =>
      value !== (stored as Fields)[field] && !isDeepStrictEqual(value, (stored as Fields)[field]),
  );
}

async function applyChunk(
  manager: EntityManager,
  kind: Kind,
  chunk: Identified[],
  { defaults, dryRun }: Options,
): Promise<Outcome> {
  const ids = chunk.flatMap(({ id }) => id ?? []);
  const rows = await loadRows(manager, kind.entity, ids, { lock: !dryRun });
  const byId = new Map(rows.map((row) => [row.id, row]));
  const now = new Date().toISOString();

  const created: RecordEntity[] = [];
  const updated: RecordEntity[] = [];
  const refused: RefusedRow[] = [];
  let unchanged = 0;
  await sift(chunk, refused, ({ id = '', values }) => {
    const stored = byId.get(id);
    const record = merge(kind, values, stored, defaults, now);
    if (!stored) created.push(record);
    else if (differs(record, stored)) updated.push({ ...record, updatedAt: now });
    else unchanged++;
  });

  if (!dryRun) {
    await insertRows(manager, kind.entity, created);
    await upsertRows(manager, kind.entity, updated);
  }
  return { created: created.length, updated: updated.length, unchanged, refused };
}

/** A row that the database refuses, such as a code just taken in the app, fails alone. */
async function commitChunk(
  manager: EntityManager,
  kind: Kind,
  chunk: Identified[],
  options: Options,
): Promise<Outcome> {
  try {
    return await manager.transaction((inner) => applyChunk(inner, kind, chunk, options));
  } catch (error) {
    const message = asRefusal(error)?.message;
    if (!message) throw error;
    if (chunk.length === 1)
      return total([{ refused: chunk.map(({ row }) => ({ row, field: null, message })) }]);

    const parts: Outcome[] = [];
    for (const half of chunks(chunk, Math.ceil(chunk.length / 2)))
      parts.push(await commitChunk(manager, kind, half, options));
    return total(parts);
  }
}

async function applyAll(
  manager: EntityManager,
  kind: Kind,
  entries: Entry[],
  options: Options,
): Promise<Outcome> {
  const refused: RefusedRow[] = [];
  const resolve = await referenceResolver(manager, kind);
  const defaults = checkingDefaults(() => resolve(options.defaults));
  const resolved = await sift(entries, refused, ({ row, values }) => ({
    row,
    values: resolve(values),
  }));
  const identified = await identify(manager, kind, resolved, defaults, refused);

  const parts: Partial<Outcome>[] = [{ refused }];
  for (const chunk of chunks(identified, ROWS_PER_TRANSACTION))
    parts.push(await commitChunk(manager, kind, chunk, { ...options, defaults }));
  return total(parts);
}

/** Creates and updates records by their key, whatever the entries were read from. */
@Injectable()
export class UpsertService {
  /** Callers queue here, not on the database's lock, where each would hold a connection. */
  private readonly turn = new Mutex();

  constructor(private readonly database: DataSource) {}

  /** One at a time across all server processes, or a file sent twice could add its records twice. */
  upsert(kind: Kind, entries: Entry[], options: Options): Promise<Outcome> {
    if (options.dryRun) return applyAll(this.database.manager, kind, entries, options);
    return this.turn.runExclusive(() =>
      withAdvisoryLock(this.database, 'shelfround imports', (manager) =>
        applyAll(manager, kind, entries, options),
      ),
    );
  }
}
