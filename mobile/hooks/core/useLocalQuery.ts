import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  QueryClient,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '@/context/session';
import type { LocalDatabase } from '@/services/core/database';
import type { Session } from '@/services/core/session';
import { storeOn, type Store } from '@/services/core/store';

type Read<Args extends unknown[], T> = (store: Store, ...args: Args) => Promise<T>;
/** A query cannot hold undefined, so "not found" is null. */
type Found<T> = Exclude<T, undefined> | (undefined extends T ? null : never);

/** For each service function: its part of the query key, and every table that it has been seen to read. */
const readers = new Map<unknown, { id: number; tables: Set<string> }>();

function optionsFor<Args extends unknown[], T>(
  { store, database }: Session,
  read: Read<Args, T>,
  args: Args,
): UseQueryOptions<Found<T>> {
  const reader = readers.get(read) ?? { id: readers.size, tables: new Set<string>() };
  readers.set(read, reader);
  return {
    queryKey: ['local', reader.id, ...args],
    queryFn: async () =>
      ((await database.snapshot(reader.tables, (db) => read(storeOn(db, store), ...args))) ??
        null) as Found<T>,
    meta: reader,
    staleTime: Infinity,
    // A form must never open on a cached copy that is about to be refreshed.
    gcTime: 0,
  };
}

/** Runs an entity service's function, and again whenever a table that it read is written. Pass the function itself, not a closure. */
export function useLocalQuery<Args extends unknown[], T>(
  read: Read<Args, T>,
  ...args: Args
): UseQueryResult<Found<T>> {
  return useQuery(optionsFor(useSession(), read, args));
}

/** The same, but the last result stays on screen while new arguments load. For lists and searches. */
export function useSteadyQuery<Args extends unknown[], T>(
  read: Read<Args, T>,
  ...args: Args
): UseQueryResult<Found<T>> {
  return useQuery({ ...optionsFor(useSession(), read, args), placeholderData: keepPreviousData });
}

/** The same, but it rests while another screen is in front. For a read that costs too much to waste. */
export function useFocusedQuery<Args extends unknown[], T>(
  read: Read<Args, T>,
  ...args: Args
): UseQueryResult<Found<T>> {
  return useQuery({ ...optionsFor(useSession(), read, args), enabled: useIsFocused() });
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
        const filter = {
          predicate: ({ meta }: { meta?: Record<string, unknown> }) => isAffected(meta?.tables),
        };
        // A first load that is under way may have read before this write.
        void client.cancelQueries(filter).then(() => client.invalidateQueries(filter));
      }),
    [client, database],
  );
  return client;
}
