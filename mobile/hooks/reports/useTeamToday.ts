import type { MemberProgress, ReportFilter } from '@shelfround/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../core/useServerQuery';
import { useCompanyToday } from './useCompanyToday';

export type TeamProgress = { filter: ReportFilter; query: UseQueryResult<MemberProgress[]> };

export function useTeamToday(territoryId: string | undefined): TeamProgress {
  const today = useCompanyToday();
  const filter = { from: today, to: today, territoryId };
  return { filter, query: useServerQuery<MemberProgress[]>('/reports/progress', filter) };
}
