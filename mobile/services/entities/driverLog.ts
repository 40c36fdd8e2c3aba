import { checkReadings, totalLitres, type DriverLogEntry } from '@shelfround/domain';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import { formatDate } from '@/utils/format';
import { createRecord, findRecord, updateRecord } from '../core/outbox/records';
import { currentPlace } from '../core/position';
import { matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { driverLog, driverLogEntryType } from '../tables/driverLog';
import { users } from '../tables/users';

export type LogValues = Omit<
  DriverLogEntry,
  'id' | 'updatedAt' | 'userId' | 'fuelLitres' | 'lat' | 'lng'
>;

const NEWEST_FIRST = [desc(driverLog.date), desc(driverLog.odoStart)];

export function listLog(
  { db }: Store,
  { search, limit }: ListRequest,
): Promise<(DriverLogEntry & { userName: string })[]> {
  return db
    .select({ ...getTableColumns(driverLog), userName: users.name })
    .from(driverLog)
    .innerJoin(users, eq(users.id, driverLog.userId))
    .where(matches(users.search, search))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

export function findLogEntry(store: Store, id: string): Promise<DriverLogEntry | undefined> {
  return findRecord(store, driverLogEntryType, id);
}

export async function findLastReading({ db, userId }: Store): Promise<number | undefined> {
  const [last] = await db
    .select()
    .from(driverLog)
    .where(eq(driverLog.userId, userId))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return last?.odoEnd ?? last?.odoStart;
}

export async function saveLogEntry(
  store: Store,
  id: string | undefined,
  values: LogValues,
): Promise<DriverLogEntry> {
  checkReadings(values);
  const entry = { ...values, userId: store.userId, fuelLitres: totalLitres(values) };
  const details = { label: formatDate(values.date) };
  return id
    ? updateRecord(store, driverLogEntryType, id, entry, details)
    : createRecord(store, driverLogEntryType, { ...entry, ...currentPlace() }, details);
}
