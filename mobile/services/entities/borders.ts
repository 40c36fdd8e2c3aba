import {
  ancestorsOf,
  foldText,
  groupBy,
  readShapes,
  Refusal,
  territoryAt,
  withDescendants,
  type NamedBorder,
  type Point,
  type Territory,
} from '@shelfround/domain';
import { isNotNull } from 'drizzle-orm';
import { createRecord, updateRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import { territories, territoryType } from '../tables/territories';
import { listBranches } from './territories';

const MAX_FILE_MB = 20;

export async function readBorderFile(file: Blob): Promise<ReturnType<typeof readShapes>> {
  if (file.size > MAX_FILE_MB * 1024 * 1024)
    throw new Refusal('geojson_too_large', `A GeoJSON file can be at most ${MAX_FILE_MB} MB.`);
  return readShapes(await file.text());
}

export function listBorders({ db }: Store): Promise<Territory[]> {
  return db.select().from(territories).where(isNotNull(territories.polygon));
}

export async function findTerritoryAt(
  store: Store,
  point: Point | null,
): Promise<Territory | undefined> {
  if (!point) return undefined;
  const tree = await listBranches(store);
  // One made or moved offline has not yet had its ancestors from the server.
  const traced = (await listBorders(store)).map((one) => ({
    ...one,
    ancestorIds: ancestorsOf(tree, one),
  }));
  return territoryAt(traced, point);
}

/** The id of the territory that has each name, looked for inside `parentId` if one is given. */
export async function matchBorders(
  store: Store,
  names: readonly string[],
  parentId: string | null,
): Promise<(string | null)[]> {
  const tree = await listBranches(store);
  const inside = parentId && new Set(withDescendants(tree, [parentId]));
  const byName = groupBy(
    tree.filter(({ id }) => !inside || inside.has(id)),
    ({ name }) => foldText(name),
  );
  return names.map((name) => {
    const [match, twin] = byName.get(foldText(name)) ?? [];
    if (twin)
      throw new Refusal('territory_twins', `Two territories are called ${name}. Rename one first.`);
    return match?.id ?? null;
  });
}

/** A border replaces that of the territory of its name, or makes a new one. */
export function importBorders(
  store: Store,
  borders: readonly NamedBorder[],
  parentId: string | null,
): Promise<void> {
  return store.transaction(async (tx) => {
    const ids = await matchBorders(
      tx,
      borders.map(({ name }) => name),
      parentId,
    );
    for (const [index, { name, polygon }] of borders.entries()) {
      const id = ids[index];
      await (id
        ? updateRecord(tx, territoryType, id, { polygon }, { label: name })
        : createRecord(tx, territoryType, { name, polygon, parentId }, { label: name }));
    }
  });
}
