import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  keepPreviousData,
  QueryClient,
  useQuery,
  useQueryClient,
  type Query,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '@/context/session';
import type { Db, LocalDatabase } from '@/services/core/database';
import { storeOn, type Store } from '@/services/core/store';

type Read<Args extends unknown[], T> = (store: Store, ...args: Args) => Promise<T>;
/** A query cannot hold undefined, so "not found" is null. */
type Found<T> = Exclude<T, undefined> | (undefined extends T ? null : never);

/** For each service function: its part of the query key, and every table that it has been seen to read. */
type Reader = { id: number; tables: Set<string> };

const readers = new Map<unknown, Reader>();

function readerOf(read: unknown): Reader {
  const reader = readers.get(read) ?? { id: readers.size, tables: new Set<string>() };
  readers.set(read, reader);
  return reader;
}

function isBehind({ state }: Query): boolean {
  return state.isInvalidated || state.data === undefined;
}

function whole<T>(data: T): T {
  return data;
}

/** Behind another screen a query rests, and it catches up when its own comes back into view. */
function useRead<Args extends unknown[], T>(
  read: Read<Args, T>,
  args: Args,
  { isSteady = false, isOnce = false }: { isSteady?: boolean; isOnce?: boolean },
): UseQueryResult<Found<T>> {
  const { store, database } = useSession();
  const client = useQueryClient();
  const navigation = use(NavigationContext);
  const reader = readerOf(read);
  // Screens share no results: a form must never open on a copy that has been resting.
  const queryKey = ['local', use(NavigationRouteContext)?.key, reader.id, ...args];

  const catchUp = useEffectEvent(() =>
    client.refetchQueries({ queryKey, exact: true, predicate: isBehind }, { cancelRefetch: false }),
  );
  const rest = useEffectEvent(() => client.cancelQueries({ queryKey, exact: true }));
  useEffect(() => navigation?.addListener('blur', () => void rest()), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => void catchUp()), [navigation]);

  return useQuery<Found<T>>({
    queryKey,
    async queryFn({ signal }) {
      // A keystroke does not wait for a sync's next page, or for the reads that its last one set off.
      const isUrgent = isSteady && client.getQueryData(queryKey) === undefined;
      const run = (db: Db): Promise<T> => read(storeOn(db, store), ...args);
      return ((await database.snapshot(reader.tables, signal, run, isUrgent)) ?? null) as Found<T>;
    },
    meta: reader,
    // A function, so that leaving a screen does not redraw it.
    enabled: () => navigation?.isFocused() ?? true,
    // With a `select`, rows that new arguments leave in place stay the same objects.
    ...(isSteady && { placeholderData: keepPreviousData, select: whole }),
    staleTime: ({ state }) => (isOnce && state.data ? 'static' : Infinity),
    gcTime: 0,
  });
}

/** Runs an entity service's function, and again whenever a table that it read is written. Pass the function itself, not a closure. */
export function useLocalQuery<Args extends unknown[], T>(
  read: Read<Args, T>,
  ...args: Args
): UseQueryResult<Found<T>> {
  return useRead(read, args, {});
}

/** The same, but the last result stays on screen while new arguments load. For lists and searches. */
export function useSteadyQuery<Args extends unknown[], T>(
  read: Read<Args, T>,
  ...args: Args
): UseQueryResult<Found<T>> {
  return useRead(read, args, { isSteady: true });
}

/** The same, but the first result that is not null stays. For what a screen opens with. */
export function useOpeningQuery<Args extends unknown[], T>(
  read: Read<Args, T>,
  ...args: Args
): UseQueryResult<Found<T>> {
  return useRead(read, args, { isOnce: true });
}

/** The query client of one session, kept in step with its database. */
export function useLiveQueryClient(database: LocalDatabase): QueryClient {
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } }),
  );
  useEffect(
    () =>
      database.onChange((written) => {
        const isAffected = (tables: unknown): boolean =>
          tables instanceof Set && [...written].some((table) => tables.has(table));
        // Reads and writes take turns, so a read that has not ended will see this write.
        void client.invalidateQueries({
          fetchStatus: 'idle',
          predicate: ({ meta }) => isAffected(meta?.tables),
        });
      }),
    [client, database],
  );
  return client;
}
