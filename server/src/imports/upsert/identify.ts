import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { quote, RowFault } from '../faults.ts';
import type { Entry, Identified, Kind, Rows, Values } from '../kinds/kind.ts';
import { plainText } from '../reading/cells.ts';
import type { RowList } from '../row-list.ts';
import { eachRow, inTurns, sift } from '../sift.ts';
import { EMPTY_CELL, NO_COLUMN, withDefaults } from './merge.ts';

type Stored = { id: string; key: string };

/** 2.106 may be a code of its own, or 2106 as a spreadsheet shows it. */
function withoutNumberMarks(key: string): string | undefined {
  return /^(\d{1,3}(\.\d{3})+|\d+[.,]00?)$/.test(key) ? key.replace(/[.,]00?$|\./g, '') : undefined;
}

/** Keys match as `plainText` and in any letter case, an exact match first. Large tables index these very words. */
async function idFinder(
  manager: EntityManager,
  kind: Kind,
  keys: string[],
): Promise<(key: string) => string | undefined> {
  const metadata = manager.dataSource.getMetadata(kind.entity);
  // From an array PostgreSQL can tell how many keys there are, and so whether to use the index.
  const stored = await manager.query<Stored[]>(
    `SELECT id, "${kind.key}" AS key FROM "${metadata.tableName}"
     WHERE lower(normalize(translate("${kind.key}", '\u00a0\u202f\r', '  ')))
       IN (SELECT lower(sought) FROM unnest($1::text[]) sought)
     ${metadata.hasColumnWithPropertyPath('deleted') ? 'AND NOT deleted' : ''} ORDER BY id`,
    [keys.filter((key) => !key.includes('\0'))],
  );
  const [exact, anyCase] = [new Map<string, string>(), new Map<string, string>()];
  await inTurns(stored, ({ id, key }) => {
    exact.set(key, id);
    anyCase.set(plainText(key).toLowerCase(), id);
  });
  return (key) => exact.get(key) ?? anyCase.get(key.toLowerCase());
}

/** Of several rows for one record, the first counts and the rest are refused. */
function repeatCheck(): (
  identity: string,
  row: number,
  cell?: { field: string; key: string },
) => void {
  const firstRows = new Map<string, number>();
  return (identity, row, cell) => {
    if (firstRows.has(identity)) {
      throw new RowFault(
        cell?.field ?? null,
        `${cell ? quote(cell.key) : 'This record'} is already in row ${firstRows.get(identity)}. Only that row counts.`,
      );
    }
    firstRows.set(identity, row);
  };
}

/** Pairs entries with the stored records that have their keys. */
export async function identifyByKey(
  manager: EntityManager,
  kind: Kind,
  { entries, defaults, refused }: Rows,
): Promise<RowList<Identified>> {
  const keys: string[] = [];
  await inTurns(entries, ({ values }) => values[kind.key] && keys.push(String(values[kind.key])));
  const findKey =
    keys.length < entries.length ? await kind.keyFinder?.(manager, entries) : undefined;
  function keyOf(values: Values): string {
    const key = values[kind.key] || findKey?.(withDefaults(values, defaults));
    if (!key) throw new RowFault(kind.key, EMPTY_CELL);
    return String(key);
  }
  // A row for which no key is found is reported below.
  if (findKey)
    await eachRow(entries, [], ({ values }) => values[kind.key] || keys.push(keyOf(values)));

  const findId = await idFinder(
    manager,
    kind,
    keys.concat(keys.flatMap((key) => withoutNumberMarks(key) ?? [])),
  );
  const checkFirst = repeatCheck();
  return sift(entries, refused, ({ row, values }) => {
    const key = keyOf(values);
    const id = findId(key);
    const lookalike = !id && withoutNumberMarks(key);
    if (lookalike && findId(lookalike))
      throw new RowFault(
        kind.key,
        `${quote(key)} looks like the existing ${lookalike} formatted as a number. Format the column as text.`,
      );

    const hasKey = Boolean(values[kind.key]);
    checkFirst(id ?? key.toLowerCase(), row, hasKey ? { field: kind.key, key } : undefined);
    return { row, id, values: hasKey ? values : { ...values, [kind.key]: key } };
  });
}

/** Gives each entry the id that its values lead to, whether or not that record exists. */
export function identifyBy(
  { entries, defaults, refused }: Rows,
  idOf: (values: Values) => string,
): Promise<RowList<Entry & { id: string }>> {
  const checkFirst = repeatCheck();
  return sift(entries, refused, ({ row, values }) => {
    const id = idOf(withDefaults(values, defaults));
    checkFirst(id, row);
    return { row, values, id };
  });
}

/** Gives a name the same id each time, making one up for a name that is new. */
export function idMaker(known: [name: string, id: string][] = []): (name: string) => string {
  const ids = new Map(known);
  return (name) => {
    const id = ids.get(name) ?? randomUUID();
    ids.set(name, id);
    return id;
  };
}

export function needed(values: Values, field: string): string {
  if (values[field]) return String(values[field]);
  throw new RowFault(field, values[field] === null ? EMPTY_CELL : NO_COLUMN);
}
