import { useQuery } from '@tanstack/react-query';
import { useDevice } from '@/context/device';
import { changePairings, getPairings, type Pairings } from '@/services/bluetooth/pairings';

export function usePairings(): [
  Pairings | undefined,
  (changes: Partial<Pairings>) => Promise<void>,
] {
  const { preferences } = useDevice();
  const { data, refetch } = useQuery({
    queryKey: ['pairings'],
    queryFn: () => getPairings(preferences),
    staleTime: Infinity,
  });

  async function change(changes: Partial<Pairings>): Promise<void> {
    await changePairings(preferences, changes);
    await refetch();
  }
  return [data, change];
}
