import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useSession } from '@/context/session';
import type { QueryValues } from '@/services/core/api';

/** For office screens, which need more than a phone holds. It asks again on coming back into view. */
export function useServerQuery<T>(path: string, query?: QueryValues): UseQueryResult<T> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['server', path, query],
    queryFn: () => api.get<T>(path, query),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}
