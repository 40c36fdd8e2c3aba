import { useIsFocused } from '@react-navigation/native';
import { REPORT_PAGE_SIZE, type ReportFilter } from '@shelfround/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useSession } from '@/context/session';
import type { Rows } from '../core/useList';

/** Work that arrives between two pages pushes a row onto both. */
function joinPages<T extends { id: string }>({ pages }: { pages: T[][] }): T[] {
  return [...new Map(pages.flat().map((row) => [row.id, row])).values()];
}

/** Endless scroll over a report's pages. */
export function useReportList<T extends { id: string }>(
  path: string,
  filter: ReportFilter,
): Rows<T> {
  const { api } = useSession();
  const query = useInfiniteQuery({
    queryKey: ['server', path, filter, 'pages'],
    queryFn: ({ pageParam: offset }) => api.get<T[]>(path, { ...filter, offset }),
    initialPageParam: 0,
    getNextPageParam: (last: T[], _pages, offset) =>
      last.length < REPORT_PAGE_SIZE ? null : offset + REPORT_PAGE_SIZE,
    select: joinPages<T>,
    enabled: useIsFocused(),
  });
  return {
    query,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
