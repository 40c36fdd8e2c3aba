import type { Files } from '../device/files';
import type { Clock } from './clock';
import type { ChangeListener, Db, WriteOptions, LocalDatabase } from './database';
import { stateValue } from './localState';

/** What every entity service takes first: one user's data on this phone. */
export type Store = {
  db: Db;
  userId: string;
  /** Starts this installation's document numbers. */
  prefix: string;
  clock: Clock;
  files: Files;
  newId(): string;
  /** All or nothing. Use only `tx` inside. On a `tx` it joins the open transaction, so services compose. */
  transaction<T>(work: (tx: Store) => Promise<T>, options?: WriteOptions): Promise<T>;
};

type Identity = Omit<Store, 'db' | 'transaction'>;

/** The store for work that already has its turn on the database. */
export function storeOn(db: Db, identity: Identity): Store {
  const store: Store = { ...identity, db, transaction: (work) => work(store) };
  return store;
}

export function createStore(
  database: LocalDatabase,
  identity: Identity,
  onCommit?: ChangeListener,
): Store {
  return {
    ...identity,
    db: database.reader(),
    transaction: (work, options) =>
      database.transaction((db) => work(storeOn(db, identity)), options, onCommit),
  };
}

/** The next number in a series, such as `K7M2Q-O12`. Take it in the transaction that writes the document. */
export async function nextNumber(tx: Store, series: string): Promise<string> {
  const start = `${tx.prefix}-${series}`;
  const counter = stateValue(`number ${start}`, 0);
  const count = (await counter.get(tx.db)) + 1;
  await counter.set(tx.db, count);
  return `${start}${count}`;
}
