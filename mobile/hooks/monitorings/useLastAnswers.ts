import { isOffice, type ActivityStep, type Answer } from '@shelfround/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useProfile, useSession } from '@/context/session';
import { answersBefore, getLastAnswers, type LastAnswers } from '@/services/entities/answers';

/** A rep's phone holds colleagues' answers. An office phone holds only its own, and asks for others. */
export function useLastAnswers(
  step: ActivityStep,
  userId: string | undefined,
): UseQueryResult<LastAnswers> {
  const { store, api } = useSession();
  const { user } = useProfile();

  async function read(id: string): Promise<LastAnswers> {
    if (id === user.id || !isOffice(user)) return getLastAnswers(store, step, id);
    const query = { customerId: step.customerId, userId: id };
    return answersBefore(step.visitId, await api.get<Answer[]>('/answers/latest', query));
  }

  return useQuery({
    queryKey: ['lastAnswers', step.id, userId],
    queryFn: userId ? () => read(userId) : skipToken,
    gcTime: 0,
  });
}
