import type { AttentionItem, Ruling } from '@shelfround/domain';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/context/session';
import { useServerQuery } from '../core/useServerQuery';

const PATH = '/attention';

export type Decide = (item: AttentionItem, ruling: Ruling) => Promise<void>;

export function useAttention(): { query: UseQueryResult<AttentionItem[]>; decide: Decide } {
  const { api, sync } = useSession();
  const client = useQueryClient();
  const query = useServerQuery<AttentionItem[]>(PATH);

  async function decide({ kind, id }: AttentionItem, ruling: Ruling): Promise<void> {
    try {
      client.setQueriesData(
        { queryKey: ['server', PATH] },
        await api.post(`${PATH}/${kind}/${id}`, ruling),
      );
    } catch (error) {
      // Someone else may have decided it, or only the reply was lost.
      void query.refetch();
      throw error;
    } finally {
      sync.wake();
    }
  }
  return { query, decide };
}
