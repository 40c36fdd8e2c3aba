import { useEffect, useEffectEvent } from 'react';
import { listTerritories } from '@/services/entities/territories';
import { useLocalQuery } from '../core/useLocalQuery';

/** Calls back once there is exactly one territory to choose from, so that a form need not ask. */
export function useSoleTerritory(onFound: (id: string) => void): void {
  const found = useLocalQuery(listTerritories, { search: '', limit: 2 }).data;
  const id = found?.length === 1 ? found[0]?.id : undefined;
  const report = useEffectEvent(onFound);
  useEffect(() => {
    if (id) report(id);
  }, [id]);
}
