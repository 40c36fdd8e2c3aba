import type { EntityManager, EntityMetadata, EntityTarget, ObjectLiteral } from 'typeorm';

// Many rows in one statement, passed as JSON: several times quicker than building entities.

/** A select list over the alias `r` that gives each field as it is on the wire. */
export function wireColumns(metadata: EntityMetadata, fields?: readonly string[]): string {
  return metadata.columns
    .filter(({ propertyName, isSelect }) => fields?.includes(propertyName) ?? isSelect)
    .map(({ databaseName, propertyName, type }) => {
      const column = `r."${databaseName}"`;
      const value =
        type === 'timestamptz'
          ? `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
          : column;
      return `${value} AS "${propertyName}"`;
    })
    .join(', ');
}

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
  const fields = columns.map(
    (column) =>
      `"${column.propertyName}" ${driver.normalizeType(column)}${column.isArray ? '[]' : ''}`,
  );
  await manager.query(
    `INSERT INTO "${metadata.tableName}" (${names.join()})
     SELECT * FROM json_to_recordset($1) AS given(${fields.join()}) ${onConflict(names)}`,
    [JSON.stringify(rows)],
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
