import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ListRequest } from '@/services/core/queries';
import type { Store } from '@/services/core/store';
import { useSteadyQuery } from './useLocalQuery';

const FIRST_ROWS = 40;
/** Each key starts a search afresh, and its time grows with the rows that it must find. */
const FIRST_MATCHES = 20;

export type ListRead<T, Filter = object> = (
  store: Store,
  request: ListRequest & Filter,
) => Promise<T[]>;

export type List<T> = {
  query: UseQueryResult<T[]>;
  search: string;
  setSearch(search: string): void;
  loadMore(): void;
};

/** The least that the list shell needs, for rows that cannot be searched or are not a query's own. */
export type Rows<T> = Partial<Omit<List<T>, 'query'>> & {
  query: {
    data: T[] | undefined;
    isPending: boolean;
    isPlaceholderData?: boolean;
    error: unknown;
    refetch(): unknown;
  };
};

/** Search as you type and endless scroll, over an entity service's list function. */
export function useList<T, Filter extends object>(
  read: ListRead<T, Filter>,
  filter?: Omit<Filter, keyof ListRequest>,
): List<T> {
  const [request, setRequest] = useState<ListRequest>({ search: '', limit: FIRST_ROWS });
  const query = useSteadyQuery(read, { ...(filter as Filter), ...request });
  return {
    query,
    search: request.search,
    setSearch: (search) => setRequest({ search, limit: search ? FIRST_MATCHES : FIRST_ROWS }),
    loadMore() {
      if ((query.data?.length ?? 0) >= request.limit)
        setRequest(({ search }) => ({ search, limit: request.limit * 2 }));
    },
  };
}
