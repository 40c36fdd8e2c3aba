import { holdsAVan, Refusal, type StockLocation } from '@shelfround/domain';
import { and, desc, eq, getTableColumns, ne } from 'drizzle-orm';
import { createRecord, deleteRecord, findRecord, updateRecord } from '../core/outbox/records';
import { matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { locations, locationType, stockItems } from '../tables/stock';
import { users } from '../tables/users';

export type LocationValues = Omit<StockLocation, 'id' | 'updatedAt'>;
export type LocationSummary = StockLocation & { holderName: string | null };

export type LocationFilter = { kind?: StockLocation['kind']; exceptId?: string };

/** Warehouses first. */
export function listLocations(
  { db }: Store,
  { search = '', limit = -1, kind, exceptId = '' }: Partial<ListRequest> & LocationFilter = {},
): Promise<LocationSummary[]> {
  return db
    .select({ ...getTableColumns(locations), holderName: users.name })
    .from(locations)
    .leftJoin(users, eq(users.id, locations.userId))
    .where(
      and(
        matches(locations.search, search),
        kind && eq(locations.kind, kind),
        ne(locations.id, exceptId),
      ),
    )
    .orderBy(desc(locations.kind), locations.search)
    .limit(limit);
}

export function findLocation(store: Store, id: string): Promise<StockLocation | undefined> {
  return findRecord(store, locationType, id);
}

export function findVan(
  { db, userId: ownId }: Store,
  userId: string = ownId,
): Promise<StockLocation | undefined> {
  return db
    .select()
    .from(locations)
    .where(and(eq(locations.kind, 'van'), eq(locations.userId, userId)))
    .get();
}

export async function saveLocation(
  store: Store,
  id: string | undefined,
  given: LocationValues,
): Promise<StockLocation> {
  const values = { ...given, userId: given.kind === 'van' ? given.userId : null };
  const held = values.userId && (await findVan(store, values.userId));
  if (held && held.id !== id) throw holdsAVan(held.name);

  const details = { label: values.name };
  return id
    ? updateRecord(store, locationType, id, values, details)
    : createRecord(store, locationType, values, details);
}

export async function deleteLocation(store: Store, { id, name }: StockLocation): Promise<void> {
  if ((await store.db.$count(stockItems, eq(stockItems.locationId, id))) > 0) {
    throw new Refusal('location_in_use', 'A location that has held stock cannot be deleted.');
  }
  await deleteRecord(store, locationType, id, { label: name });
}
