import type { Fields, ImportCounts } from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import { insertRows, loadRows, upsertRows } from '../../database/bulk.ts';
import type { RefusedRow } from '../faults.ts';
import type { Change, Identified, Kind, Values, Writer } from '../kinds/kind.ts';
import { plainText } from '../reading/cells.ts';
import { eachRow } from '../sift.ts';
import { merge } from './merge.ts';

export type Outcome = ImportCounts & { refused: RefusedRow[] };

/** Text that differs only in what reading a file evens out is no change. */
function isAlike(value: unknown, stored: unknown): boolean {
  if ((value ?? '') === (stored ?? '')) return true;
  if (typeof stored === 'string') return value === plainText(stored);
  if (!value || !stored || typeof value !== 'object') return false;
  return Object.keys(value).every(
    (field) =>
      field === 'updatedAt' || isAlike((value as Fields)[field], (stored as Fields)[field]),
  );
}

/** Works out what some rows change. With a writer, it also saves that. */
export async function applyChunk(
  manager: EntityManager,
  kind: Kind,
  chunk: Identified[],
  defaults: Values,
  writer?: Writer,
): Promise<Outcome> {
  const ids = chunk.flatMap(({ id }) => id ?? []);
  const rows = await (kind.load?.(manager, ids) ??
    loadRows(manager, kind.entity, ids, { lock: Boolean(writer) }));
  const byId = new Map(rows.map((row) => [row.id, row]));
  const now = new Date().toISOString();

  const changes: Change[] = [];
  const refused: RefusedRow[] = [];
  await eachRow(chunk, refused, (entry) => {
    const stored = byId.get(entry.id ?? '');
    const record = merge(kind, entry, stored, defaults, now);
    if (!isAlike(record, stored)) changes.push({ record, values: entry.values });
  });

  const records = changes.map(({ record }) => record);
  const created = records.filter(({ id }) => !byId.has(id));
  const updated = records.filter(({ id }) => byId.has(id));
  if (writer && kind.save) await kind.save(manager, changes, writer);
  else if (writer) {
    await insertRows(manager, kind.entity, created);
    await upsertRows(manager, kind.entity, updated);
  }
  for (const { id } of created) writer?.provides(id);

  const unchanged = chunk.length - changes.length - refused.length;
  return { created: created.length, updated: updated.length, unchanged, refused };
}
