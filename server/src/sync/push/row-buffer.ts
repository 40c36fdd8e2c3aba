import { setImmediate } from 'node:timers/promises';
import { groupBy, type Op } from '@shelfround/domain';
import type { EntityManager, ObjectLiteral } from 'typeorm';
import { deleteRows, insertRows, loadAllRows, loadRows, upsertRows } from '../../database/bulk.ts';
import { pipelined } from '../../database/pipeline.ts';
import type { Condition } from '../record-type.ts';
import type { KnownType, RecordTypes } from '../record-types.ts';
import { hasNaturalKey } from './decide.ts';
import { NamedIds } from './named-ids.ts';

/** Rows by id. Undefined marks one that does not exist. */
type Rows = Map<string, ObjectLiteral | undefined>;

function rowsOf(tables: Map<KnownType, Rows>, type: KnownType): Rows {
  if (!tables.has(type)) tables.set(type, new Map());
  return tables.get(type) as Rows;
}

/**
 * The rows that a batch of ops reads and writes. Each op sees those before it, yet the database
 * gets only a few reads and writes a table.
 */
export class RowBuffer {
  private readonly known = new Map<KnownType, Rows>();
  private readonly unwritten = new Map<KnownType, Rows>();
  private readonly wholeTables = new Map<KnownType, ObjectLiteral[]>();
  private readonly named = new NamedIds();
  /** What has been read with a lock, and by `findBy`, for each type. */
  private readonly asked = new Map<KnownType, Set<string>>();
  /** Ids that the batch brings. They are inserted, which is quicker, and a clash fails the try. */
  private readonly newIds = new Set<string>();
  /** The writes sent so far. Every read waits for them. */
  written: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly manager: EntityManager,
    private readonly types: RecordTypes,
  ) {}

  /**
   * Locks and reads the records that the ops write, in an order that all pushes share, and reads
   * those that they refer to.
   */
  async prepare(ops: readonly Op[], targets: Map<KnownType, string[]>): Promise<void> {
    const sorted = [...targets].sort(([a], [b]) => (a.table < b.table ? -1 : 1));
    await this.lockIds(
      sorted.flatMap(([{ writes }, ids]) => (writes?.idOf && writes.createdOnce ? ids : [])),
    );
    await pipelined([
      ...sorted.map(([type, ids]) => this.load(type, ids, true)),
      setImmediate().then(() => this.loadReferences(ops, targets)),
    ]);
    for (const [type, ids] of targets) {
      for (const id of ids) {
        const row = this.peek(type, id);
        if (row) this.named.note(row);
        else if (!hasNaturalKey(type)) this.newIds.add(id);
      }
    }
  }

  /** The row as the batch has left it so far, if the buffer holds it. */
  peek(type: KnownType, id: string): ObjectLiteral | undefined {
    return this.known.get(type)?.get(id);
  }

  async find(type: KnownType, id: string): Promise<ObjectLiteral | undefined> {
    const known = rowsOf(this.known, type);
    if (!known.has(id))
      await this.load(
        type,
        this.named.alike(id).filter((other) => !known.has(other)),
      );
    return known.get(id);
  }

  lock(type: KnownType, id: string): Promise<void> {
    const ids = this.notYetAsked(type, 'lock', id).filter(
      (other) => !this.unwritten.get(type)?.has(other),
    );
    return this.load(type, ids, true);
  }

  async findBy(
    type: KnownType,
    field: string,
    id: string,
    { sql, holds }: Condition<ObjectLiteral>,
  ): Promise<ObjectLiteral[]> {
    const known = rowsOf(this.known, type);
    const ids = this.notYetAsked(type, field + sql, id);
    if (ids.length > 0) {
      await this.written;
      for (const row of await loadRows(this.manager, type.entity, ids, { by: field, where: sql }))
        if (!known.has(row.id as string)) known.set(row.id as string, row);
    }
    return [...known.values()].filter(
      (row): row is ObjectLiteral => row?.[field] === id && holds(row),
    );
  }

  async all(type: KnownType): Promise<ObjectLiteral[]> {
    let rows = this.wholeTables.get(type);
    if (!rows) {
      await this.written;
      const stored = await loadAllRows(this.manager, type.entity);
      const byId: Rows = new Map(stored.map((row) => [row[type.keyField] as string, row]));
      this.unwritten.get(type)?.forEach((row, id) => byId.set(id, row));
      rows = [...byId.values()].filter((row) => row !== undefined);
      this.wholeTables.set(type, rows);
    }
    return rows;
  }

  set(type: KnownType, id: string, row: ObjectLiteral | undefined): void {
    rowsOf(this.known, type).set(id, row);
    rowsOf(this.unwritten, type).set(id, row);
    this.wholeTables.delete(type);
  }

  /** For a row that was changed, or rolled back, behind the buffer's back. */
  forget(type: KnownType, id: string): void {
    this.known.get(type)?.delete(id);
    this.asked.delete(type);
    this.unwritten.get(type)?.delete(id);
    this.wholeTables.delete(type);
  }

  /** Rolling back to a savepoint releases the locks taken since, and undoes a failed write. */
  rollBack(): void {
    this.asked.clear();
    this.written = Promise.resolve();
  }

  /** Sends each table's unwritten rows, if it has `least` of them. A failure shows in `written`. */
  startWriting(least = 1): void {
    for (const [type, rows] of this.unwritten) {
      if (rows.size < least) continue;
      const writes = [this.written];
      const goneIds = [...rows.keys()].filter((id) => !rows.get(id));
      if (goneIds.length) writes.push(deleteRows(this.manager, type.entity, goneIds));
      // A new row lacks the server's own columns, and one statement writes one set of them.
      const kept = [...rows.values()].filter((row) => row !== undefined);
      const groups = groupBy(kept, (row) => type.privateFields.filter((one) => one in row).join());
      for (const group of groups.values()) {
        const added = group.filter(({ id }) => this.newIds.delete(id as string));
        const write = added.length === group.length ? insertRows : upsertRows;
        writes.push(write<ObjectLiteral>(this.manager, type.entity, group));
      }
      this.unwritten.delete(type);
      this.written = pipelined(writes);
      this.written.catch(() => undefined);
    }
  }

  /** Before a handler uses the database itself, where it may write any row. */
  async flush(): Promise<void> {
    this.startWriting();
    this.newIds.clear();
    await this.written;
  }

  /** Two users can make the same document at once if its id is derived, and there is no row to lock yet. */
  private async lockIds(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.manager.query(
      'SELECT pg_advisory_xact_lock(hashtextextended(id, 0)) FROM unnest($1::text[]) id',
      [ids.sort()],
    );
  }

  /** Nothing if this has been asked about the id before. Otherwise the id, and those like it. */
  private notYetAsked(type: KnownType, question: string, id: string): string[] {
    const asked = this.asked.get(type) ?? new Set();
    this.asked.set(type, asked);
    if (asked.has(question + id)) return [];
    return this.named
      .alike(id)
      .filter((other) => !asked.has(question + other) && asked.add(question + other));
  }

  private loadReferences(ops: readonly Op[], targets: Map<KnownType, string[]>): Promise<void> {
    for (const { payload } of ops) this.named.note(payload);
    const references = [...targets.keys()].flatMap((type) => type.references);
    return pipelined(
      [...groupBy(references, ({ entity }) => entity)].map(([entity, group]) => {
        const type = this.types.get('entity', entity);
        const ids = new Set(group.flatMap(({ field }) => [...this.named.of(field)]));
        targets.get(type)?.forEach((id) => ids.delete(id));
        return this.load(type, [...ids]);
      }),
    );
  }

  private async load(type: KnownType, ids: string[], lock = false): Promise<void> {
    if (ids.length === 0) return;
    await this.written;
    const known = rowsOf(this.known, type);
    const rows = await loadRows(this.manager, type.entity, ids, { lock });
    ids.forEach((id) => known.set(id, undefined));
    rows.forEach((row) => known.set(row[type.keyField] as string, row));
  }
}
