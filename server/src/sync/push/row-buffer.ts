import { id as idSchema, type Op } from '@shelfround/domain';
import type { EntityManager, ObjectLiteral } from 'typeorm';
import { loadRows, upsertRows } from '../../database/bulk.ts';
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

  constructor(private readonly manager: EntityManager) {}

  /** Locks and reads the records that the ops write, in an order that all pushes share. */
  async prepare(ops: readonly Op[], targets: Map<KnownType, string[]>): Promise<void> {
    ops.forEach(({ payload }) => this.noteIds(payload));
    for (const [type, ids] of [...targets].sort(([a], [b]) => a.table.localeCompare(b.table))) {
      (await this.load(type, ids, true)).forEach((row) => this.noteIds(row));
    }
  }

  async find(type: KnownType, id: string): Promise<ObjectLiteral | undefined> {
    const known = rowsOf(this.known, type);
    if (!known.has(id)) {
      const alike = [...this.idsByField.values()].find((ids) => ids.has(id)) ?? [id];
      await this.load(
        type,
        [...alike].filter((other) => !known.has(other)),
        false,
      );
    }
    return known.get(id);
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
    this.unwritten.get(type)?.delete(id);
    this.wholeTables.delete(type);
  }

  hasUnwritten(type: KnownType): boolean {
    return Boolean(this.unwritten.get(type)?.size);
  }

  async flush(): Promise<void> {
    for (const [type, rows] of this.unwritten) {
      const goneIds = [...rows.keys()].filter((id) => !rows.get(id));
      if (goneIds.length) await this.manager.delete(type.entity, goneIds);
      await upsertRows<ObjectLiteral>(
        this.manager,
        type.entity,
        [...rows.values()].filter((row) => row !== undefined),
      );
    }
    this.unwritten.clear();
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
