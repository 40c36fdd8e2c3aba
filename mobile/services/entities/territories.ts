import {
  ancestorsOf,
  checkTerritoryParent,
  Refusal,
  withDescendants,
  type Territory,
} from '@shelfround/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import {
  createRecord,
  deleteRecord,
  findRecord,
  getRecord,
  updateRecord,
} from '../core/outbox/records';
import { isIn, matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';
import { visitTemplates } from '../tables/steps';
import { territories, territoryType } from '../tables/territories';
import { findUser } from './users';

export type TerritoryValues = Pick<Territory, 'name' | 'code' | 'parentId' | 'polygon'>;
export type TerritorySummary = Pick<Territory, 'id' | 'name' | 'code'> & {
  parentName: string | null;
  customerCount: number;
};

export function listBranches({
  db,
}: Store): Promise<Pick<Territory, 'id' | 'name' | 'parentId' | 'ancestorIds'>[]> {
  const { id, name, parentId, ancestorIds } = territories;
  return db.select({ id, name, parentId, ancestorIds }).from(territories);
}

/** For a query over customers: those on this phone that a user may visit. */
export async function servedBy(store: Store, userId: string): Promise<SQL | undefined> {
  const user = userId === store.userId ? undefined : await findUser(store, userId);
  if (!user || user.role === 'admin') return undefined;
  const all = await listBranches(store);
  const served = all.filter((one) =>
    [one.id, ...ancestorsOf(all, one)].some((id) => user.territoryIds.includes(id)),
  );
  return isIn(
    customers.territoryId,
    served.map(({ id }) => id),
  );
}

/** A territory and those above it, nearest first, also those that this phone does not hold. */
export async function territoryLineage(store: Store, id: string): Promise<string[]> {
  const all = await listBranches(store);
  const own = all.find((territory) => territory.id === id);
  return [id, ...(own ? ancestorsOf(all, own) : [])];
}

export async function territoryWithChildren(store: Store, id: string): Promise<string[]> {
  return withDescendants(await listBranches(store), [id]);
}

export function listTerritories(
  { db }: Store,
  { search, limit }: ListRequest,
): Promise<TerritorySummary[]> {
  const parent = alias(territories, 'parent');
  return db
    .select({
      id: territories.id,
      name: territories.name,
      code: territories.code,
      parentName: parent.name,
      customerCount: db.$count(
        customers,
        and(eq(customers.territoryId, territories.id), eq(customers.deleted, false)),
      ),
    })
    .from(territories)
    .leftJoin(parent, eq(parent.id, territories.parentId))
    .where(matches(territories.search, search))
    .orderBy(territories.search)
    .limit(limit);
}

export function findTerritory(store: Store, id: string): Promise<Territory | undefined> {
  return findRecord(store, territoryType, id);
}

export function createTerritory(store: Store, values: TerritoryValues): Promise<Territory> {
  return createRecord(store, territoryType, values, { label: values.name });
}

export async function updateTerritory(
  store: Store,
  id: string,
  changes: Partial<TerritoryValues>,
): Promise<Territory> {
  const territory = { ...(await getRecord(store, territoryType, id)), ...changes };
  checkTerritoryParent(await listBranches(store), territory);
  return updateRecord(store, territoryType, id, changes, { label: territory.name });
}

export async function deleteTerritory(store: Store, { id, name }: Territory): Promise<void> {
  const inside =
    (await store.db.$count(customers, eq(customers.territoryId, id))) +
    (await store.db.$count(visitTemplates, eq(visitTemplates.territoryId, id))) +
    (await store.db.$count(territories, eq(territories.parentId, id)));
  if (inside > 0)
    throw new Refusal(
      'territory_in_use',
      'A territory that has customers, even deleted ones, a visit template or other territories in it cannot be deleted.',
    );
  await deleteRecord(store, territoryType, id, { label: name });
}
