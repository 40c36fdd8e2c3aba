import type { EntityManager } from 'typeorm';
import { quote, RowFault, type RefusedRow } from '../faults.ts';
import type { Entry, Kind, Values } from '../kinds/kind.ts';
import { inTurns, sift } from '../sift.ts';
import { EMPTY_CELL, withDefaults } from './merge.ts';

/** An entry, with the id of the stored record that it stands for, if there is one. */
export type Identified = Entry & { id: string | undefined };

type Stored = { id: string; key: string };

/** 2.106 may be a code of its own, or 2106 as a spreadsheet shows it. */
function withoutNumberMarks(key: string): string | undefined {
  return /^(\d{1,3}(\.\d{3})+|\d+[.,]00?)$/.test(key) ? key.replace(/[.,]00?$|\./g, '') : undefined;
}

/** Keys match in any letter case, an exact match first. */
async function idFinder(
  manager: EntityManager,
  kind: Kind,
  keys: string[],
): Promise<(key: string) => string | undefined> {
  const metadata = manager.dataSource.getMetadata(kind.entity);
  const stored = await manager.query<Stored[]>(
    `SELECT id, "${kind.key}" AS key FROM "${metadata.tableName}"
     WHERE lower("${kind.key}") IN (SELECT lower(json_array_elements_text($1)))
     ${metadata.hasColumnWithPropertyPath('deleted') ? 'AND NOT deleted' : ''} ORDER BY id`,
    [JSON.stringify(keys.filter((key) => !key.includes('\0')))],
  );
  const [exact, anyCase] = [new Map<string, string>(), new Map<string, string>()];
  await inTurns(stored, ({ id, key }) => {
    exact.set(key, id);
    anyCase.set(key.toLowerCase(), id);
  });
  return (key) => exact.get(key) ?? anyCase.get(key.toLowerCase());
}

/** Pairs entries with stored records. Of several for one record, the first counts and the rest are refused. */
export async function identify(
  manager: EntityManager,
  kind: Kind,
  entries: Entry[],
  defaults: Values,
  refused: RefusedRow[],
): Promise<Identified[]> {
  const keyOf = ({ values }: Entry): string => String(values[kind.key] ?? '');
  const findKey = entries.every(keyOf) ? undefined : await kind.keyFinder?.(manager, entries);
  const keyed = await sift(entries, refused, (entry) => {
    const key = keyOf(entry) || findKey?.(withDefaults(entry.values, defaults));
    if (!key) throw new RowFault(kind.key, EMPTY_CELL);
    return { row: entry.row, values: entry.values, key };
  });

  const findId = await idFinder(manager, kind, [
    ...keyed.map(({ key }) => key),
    ...keyed.flatMap(({ key }) => withoutNumberMarks(key) ?? []),
  ]);
  const firstRows = new Map<string, number>();
  return sift(keyed, refused, ({ row, values, key }) => {
    const id = findId(key);
    const lookalike = !id && withoutNumberMarks(key);
    if (lookalike && findId(lookalike))
      throw new RowFault(
        kind.key,
        `${quote(key)} looks like the existing ${lookalike} formatted as a number. Format the column as text.`,
      );

    const identity = id ?? key.toLowerCase();
    const hasKey = Boolean(values[kind.key]);
    if (firstRows.has(identity)) {
      throw new RowFault(
        hasKey ? kind.key : null,
        `${hasKey ? quote(key) : 'This record'} is already in row ${firstRows.get(identity)}. Only that row counts.`,
      );
    }
    firstRows.set(identity, row);
    return { row, id, values: hasKey ? values : { ...values, [kind.key]: key } };
  });
}
