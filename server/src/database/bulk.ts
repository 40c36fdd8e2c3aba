import type { EntityManager, EntityMetadata, EntityTarget, ObjectLiteral } from 'typeorm';
import { wireColumns, type Column } from './wire-sql.ts';

// Many rows in one statement: several times quicker than building entities.

/**
 * SQL over `r`: the column is one of the JSON list in $1. Given a plain array, the planner would
 * take as long over its items as the query takes to run.
 */
export function isGiven(metadata: EntityMetadata, column = 'id'): string {
  const type = metadata.findColumnWithDatabaseName(column)?.type as string;
  return `r."${column}" = ANY(ARRAY(SELECT json_array_elements_text($1)::${type}))`;
}

async function selectRows<T extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<T>,
  clauses: string,
  parameters: unknown[],
): Promise<T[]> {
  const metadata = manager.dataSource.getMetadata(entity);
  const [{ rows }] = await manager.query<[{ rows: T[] | null }]>(
    `SELECT json_agg(found) AS rows FROM (
       SELECT ${wireColumns(metadata)} FROM "${metadata.tableName}" r ${clauses}) found`,
    parameters,
  );
  return rows ?? [];
}

/** Locks are taken in id order, so that two writers of one table cannot deadlock. */
export function loadRows<T extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<T>,
  ids: readonly string[],
  { lock = false, by = 'id', where = 'true' } = {},
): Promise<T[]> {
  const locking = lock ? 'ORDER BY r.id FOR NO KEY UPDATE' : '';
  const isWanted = `${isGiven(manager.dataSource.getMetadata(entity), by)} AND ${where}`;
  return selectRows(manager, entity, `WHERE ${isWanted} ${locking}`, [JSON.stringify(ids)]);
}

export function loadAllRows<T extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<T>,
): Promise<T[]> {
  return selectRows(manager, entity, '', []);
}

export async function deleteRows(
  manager: EntityManager,
  entity: EntityTarget<ObjectLiteral>,
  ids: readonly string[],
): Promise<void> {
  const { tableName } = manager.dataSource.getMetadata(entity);
  await manager.query(`DELETE FROM "${tableName}" WHERE id = ANY($1)`, [ids]);
}

/** A column's values as one parameter. */
function listOf({ type, isArray, propertyName }: Column, rows: readonly ObjectLiteral[]): unknown {
  const values = rows.map((row): unknown => row[propertyName] ?? null);
  if (type === 'text') return values;
  if (type === 'jsonb') return JSON.stringify(values);
  // A parameter's lists cannot differ in length, so each list of ids goes as text.
  const items = isArray ? values.map((ids) => ids && `{${(ids as string[]).join()}}`) : values;
  // Nothing else needs escaping, and this is several times quicker than the driver.
  return `{${JSON.stringify(items).slice(1, -1)}}`;
}

async function writeRows<T extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<T>,
  rows: readonly Partial<T>[],
  onConflict: (columns: string[]) => string,
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const { driver } = manager.dataSource;
  const metadata = manager.dataSource.getMetadata(entity);
  const columns = metadata.columns.filter(({ propertyName }) => propertyName in first);
  const names = columns.map(({ databaseName }) => `"${databaseName}"`);
  const lists = columns.map((column, at) => {
    const type = driver.normalizeType(column);
    if (type === 'jsonb') return `nullif(jsonb_array_elements($${at + 1}), 'null')`;
    return column.isArray
      ? `unnest($${at + 1}::text[])::${type}[]`
      : `unnest($${at + 1}::${type}[])`;
  });
  await manager.query(
    `INSERT INTO "${metadata.tableName}" (${names.join()})
     SELECT ${lists.join()} ${onConflict(names)}`,
    columns.map((column) => listOf(column, rows)),
  );
}

/** Inserts rows that all have the same fields. */
export function insertRows<T extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<T>,
  rows: readonly Partial<T>[],
): Promise<void> {
  return writeRows(manager, entity, rows, () => '');
}

/** Like `insertRows`, but a row whose id exists replaces those fields. */
export function upsertRows<T extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<T>,
  rows: readonly Partial<T>[],
): Promise<void> {
  return writeRows(
    manager,
    entity,
    rows,
    (names) =>
      `ON CONFLICT (id) DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join()}`,
  );
}
