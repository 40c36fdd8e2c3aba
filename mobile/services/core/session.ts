import { getTableName } from 'drizzle-orm';
import type { Device } from '../device';
import { outbox } from '../tables/sync';
import type { Account } from './account';
import { Api } from './api';
import { Clock, savedClockOffset } from './clock';
import { LocalDatabase } from './database';
import { Http } from './http';
import { createStore, type Store } from './store';
import { lastSyncedAt } from './sync/pullPosition';
import { SyncEngine } from './sync/SyncEngine';

/** One signed-in user's data and connection. */
export type Session = {
  account: Account;
  database: LocalDatabase;
  store: Store;
  api: Api;
  sync: SyncEngine;
  close(): Promise<void>;
};

export async function openSession(
  device: Device,
  account: Account,
  onEnded: () => void,
): Promise<Session> {
  const { userId, prefix, serverUrl } = account;
  // User ids are random, so no two servers share one, and unsent work outlives a change of address.
  const database = await LocalDatabase.open(device.sqlite, `${userId}.db`);
  const db = database.reader();
  const clock = new Clock(await savedClockOffset.get(db), (await lastSyncedAt.get(db)) ?? '');
  const identity = { userId, prefix, clock, files: device.files, newId: device.newId };

  const http = new Http(device.fetch, serverUrl);
  const api = new Api(http, device.secrets, clock, onEnded);
  const sync = new SyncEngine(createStore(database, identity), api);
  const store = createStore(database, identity, (tables) => {
    if (tables.has(getTableName(outbox))) sync.wake();
  });
  const stopWatching = device.network.watch((isConnected) => sync.setConnected(isConnected));

  async function close(): Promise<void> {
    stopWatching();
    http.close();
    await sync.stop();
    await database.close();
  }
  return { account, database, store, api, sync, close };
}
