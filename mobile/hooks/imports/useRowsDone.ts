import type { ImportProgress } from '@shelfround/domain';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/session';

const ASK_EVERY_MS = 500;

/** How many rows of this user's import the server has been through. */
export function useRowsDone(): number {
  const { api } = useSession();
  const { data = 0 } = useQuery({
    queryKey: ['importProgress'],
    // The server says 0 once it has finished, and so does a process that is not the one importing.
    queryFn: async ({ client, queryKey }): Promise<number> => {
      const { done } = await api.get<ImportProgress>('/imports/progress');
      return Math.max(done, client.getQueryData<number>(queryKey) ?? 0);
    },
    refetchInterval: ASK_EVERY_MS,
    gcTime: 0,
  });
  return data;
}
