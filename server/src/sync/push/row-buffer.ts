import { groupBy, id as idSchema, type Op } from '@shelfround/domain';
import type { EntityManager, ObjectLiteral } from 'typeorm';
import { loadRows, upsertRows } from '../../database/bulk.ts';
import type { Condition } from '../record-type.ts';
import type { KnownType } from '../record-types.ts';

/** Rows by id. Undefined marks one that does not exist. */
type Rows = Map<string, ObjectLiteral | undefined>;

function rowsOf(tables: Map<KnownType, Rows>, type: KnownType): Rows {
  const rows = tables.get(type) ?? (new Map() as Rows);
  tables.set(type, rows);
  return rows;
}

/**
 * The rows that a batch of ops reads and writes. Each op sees those before it, yet the database
 * gets about one read and one write a table.
 */
export class RowBuffer {
  private readonly known = new Map<KnownType, Rows>();
  private readonly unwritten = new Map<KnownType, Rows>();
  private readonly wholeTables = new Map<KnownType, ObjectLiteral[]>();
  /** Ids that are likely to be wanted together, such as every `productId` in the batch. */
  private readonly idsByField = new Map<string, Set<string>>();

  /** What has been read with a lock, and by `findBy`, for each type. */
  private readonly asked = new Map<KnownType, Set<string>>();

  constructor(private readonly manager: EntityManager) {}

  /** Locks and reads the records that the ops write, in an order that all pushes share. */
  async prepare(ops: readonly Op[], targets: Map<KnownType, string[]>): Promise<void> {
    ops.forEach(({ payload }) => this.noteIds(payload));
    for (const [type, ids] of [...targets].sort(([a], [b]) => a.table.localeCompare(b.table))) {
      if (type.writes?.idOf && type.writes.createdOnce) await this.lockIds(ids);
      (await this.load(type, ids, true)).forEach((row) => this.noteIds(row));
    }
  }

  async find(type: KnownType, id: string): Promise<ObjectLiteral | undefined> {
    const known = rowsOf(this.known, type);
    if (!known.has(id))
      await this.load(
        type,
        this.alike(id).filter((other) => !known.has(other)),
        false,
      );
    return known.get(id);
  }

  async lock(type: KnownType, id: string): Promise<ObjectLiteral | undefined> {
    const ids = this.notYetAsked(type, 'lock', id).filter(
      (other) => !this.unwritten.get(type)?.has(other),
    );
    if (ids.length > 0) await this.load(type, ids, true);
    return this.find(type, id);
  }

  async findBy(
    type: KnownType,
    field: string,
    id: string,
    { sql, holds }: Condition<ObjectLiteral>,
  ): Promise<ObjectLiteral[]> {
    const known = rowsOf(this.known, type);
    const ids = this.notYetAsked(type, field + sql, id);
    const stored =
      ids.length > 0
        ? await loadRows(this.manager, type.entity, ids, { by: field, where: sql })
        : [];
    for (const row of stored) if (!known.has(row.id as string)) known.set(row.id as string, row);
    return [...known.values()].filter(
      (row): row is ObjectLiteral => row?.[field] === id && holds(row),
    );
  }

  async all(type: KnownType): Promise<ObjectLiteral[]> {
    let rows = this.wholeTables.get(type);
    if (!rows) {
      const stored = await this.manager.find(type.entity);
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

  /** Rolling back to a savepoint releases the locks taken since. */
  forgetLocks(): void {
    this.asked.clear();
  }

  async flush(): Promise<void> {
    for (const [type, rows] of this.unwritten) {
      const goneIds = [...rows.keys()].filter((id) => !rows.get(id));
      if (goneIds.length) await this.manager.delete(type.entity, goneIds);
      // A new row lacks the server's own columns, and one statement writes one set of them.
      const kept = [...rows.values()].filter((row) => row !== undefined);
      for (const group of groupBy(kept, (row) => Object.keys(row).sort().join()).values())
        await upsertRows<ObjectLiteral>(this.manager, type.entity, group);
    }
    this.unwritten.clear();
  }

  /** Two users can make the same document at once if its id is derived, and there is no row to lock yet. */
  private async lockIds(ids: string[]): Promise<void> {
    await this.manager.query(
      'SELECT pg_advisory_xact_lock(hashtextextended(id, 0)) FROM unnest($1::text[]) id',
      [[...ids].sort()],
    );
  }

  private alike(id: string): string[] {
    return [...([...this.idsByField.values()].find((ids) => ids.has(id)) ?? [id])];
  }

  /** Nothing if this has been asked about the id before. Otherwise the id, and those like it. */
  private notYetAsked(type: KnownType, question: string, id: string): string[] {
    const asked = this.asked.get(type) ?? new Set();
    this.asked.set(type, asked);
    if (asked.has(question + id)) return [];
    return this.alike(id).filter(
      (other) => !asked.has(question + other) && asked.add(question + other),
    );
  }

  private async load(type: KnownType, ids: string[], lock: boolean): Promise<ObjectLiteral[]> {
    const known = rowsOf(this.known, type);
    const rows = await loadRows(this.manager, type.entity, ids, { lock });
    ids.forEach((id) => known.set(id, undefined));
    rows.forEach((row) => known.set(row[type.keyField] as string, row));
    return rows;
  }

  private noteIds(record: object, depth = 0): void {
    for (const [field, value] of Object.entries(record) as [string, unknown][]) {
      if (typeof value === 'object' && value && depth < 2) this.noteIds(value, depth + 1);
      const id =
        typeof value === 'string' && field.endsWith('Id') && idSchema.safeParse(value).data;
      if (id) this.idsByField.set(field, (this.idsByField.get(field) ?? new Set()).add(id));
    }
  }
}
