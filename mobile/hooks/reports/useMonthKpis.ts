import type { Kpis } from '@shelfround/domain';
import { useDeferredValue, useEffect } from 'react';
import { useSession } from '@/context/session';
import { getKeptKpis, getKpis, keepKpis, type KpiRequest } from '@/services/entities/kpis';
import { useLocalQuery, useOpeningQuery } from '../core/useLocalQuery';

type MonthKpis = { figures: Partial<Kpis> | undefined; isCounting: boolean };

/** A company's month takes a while to add up, so the figures last shown stand in meanwhile. */
export function useMonthKpis({ month, kpis, ofTeam }: KpiRequest): MonthKpis {
  const { store } = useSession();
  const kept = useOpeningQuery(getKeptKpis, { month, kpis, ofTeam }).data;
  // Reads take turns and this is the longest, so it is asked for after the rest of the screen.
  const asked = useDeferredValue(kpis, []);
  const { data, error } = useLocalQuery(getKpis, { month, kpis: asked, ofTeam });
  const fresh = asked === kpis ? data : undefined;
  useEffect(() => {
    if (fresh) keepKpis(store, { month, kpis, ofTeam }, fresh).catch(() => undefined);
  }, [store, month, kpis, ofTeam, fresh]);
  const isCounting = !fresh && !error;
  return { figures: isCounting ? kept : fresh, isCounting };
}
