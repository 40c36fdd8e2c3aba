import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { AnswerSheet } from '@/services/entities/AnswerSheet';

/** Read once, not live: a sync must never move or refill the fields under a user's thumb. */
export function useAnswerSheet(stepId: string): UseQueryResult<AnswerSheet> {
  const { store } = useSession();
  const { notifyError } = useNotices();
  const query = useQuery({
    queryKey: ['answerSheet', stepId],
    queryFn: () => AnswerSheet.open(store, stepId, notifyError),
    staleTime: Infinity,
    gcTime: 0,
  });
  const sheet = query.data;
  useEffect(() => () => sheet?.saveNow(), [sheet]);
  return query;
}
