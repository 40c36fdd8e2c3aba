import type { Role, User } from '@shelfround/domain';
import type { Api } from '../core/api';
import type { ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { listBranches, territoryLineage } from './territories';
import { listUsers } from './users';

const NO_LIMIT = -1;

/** Those assigned to a territory, or to one above it. */
export async function listTerritoryUsers(store: Store, territoryId: string): Promise<User[]> {
  const lineage = await territoryLineage(store, territoryId);
  const users = await listUsers(store, { search: '', limit: NO_LIMIT });
  return users.filter(({ territoryIds }) => territoryIds.some((id) => lineage.includes(id)));
}

/** The user, and those who work in the user's territories. */
export async function listColleagues(
  store: Store,
  request: ListRequest & { roles?: readonly Role[] },
): Promise<User[]> {
  const held = new Set((await listBranches(store)).map(({ id }) => id));
  return (await listUsers(store, { ...request, limit: NO_LIMIT }))
    .filter((user) => user.id === store.userId || user.territoryIds.some((id) => held.has(id)))
    .slice(0, request.limit);
}

/** Those who also work outside the user's territories, and whose figures the user so sees only in part. */
export async function listPartlyCoveredIds(store: Store): Promise<string[]> {
  const held = new Set((await listBranches(store)).map(({ id }) => id));
  return (await listUsers(store, { search: '', limit: NO_LIMIT }))
    .filter(({ territoryIds }) => territoryIds.some((id) => !held.has(id)))
    .map(({ id }) => id);
}

/** For admins, and only online. It starts from the server's list, which may be newer than this phone's. */
export async function assignTerritory(
  api: Api,
  userId: string,
  territoryId: string,
  isAssigned: boolean,
): Promise<void> {
  const user = (await api.get<User[]>('/users')).find(({ id }) => id === userId);
  const others = user?.territoryIds.filter((id) => id !== territoryId) ?? [];
  const territoryIds = isAssigned ? [...others, territoryId] : others;
  await api.request({ method: 'PATCH', path: `/users/${userId}`, body: { territoryIds } });
}
