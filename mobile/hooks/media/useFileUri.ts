import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/context/session';
import { openFile } from '@/services/core/media/transfer';

const RETRY_MS = 10_000;

/** Where an attachment's file can be shown from. One that this phone lacks is fetched. */
export function useFileUri(id: string | undefined): UseQueryResult<string | null> {
  const { store, api } = useSession();
  return useQuery({
    queryKey: ['file', id],
    queryFn: id ? async () => (await openFile(store, api, id))?.uri ?? null : skipToken,
    staleTime: Infinity,
    refetchInterval: ({ state }) => (state.data ? false : RETRY_MS),
  });
}
