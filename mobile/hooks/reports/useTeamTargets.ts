import { targetPace, type MemberKpis, type TargetPace } from '@shelfround/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { listTargets, type NamedTarget } from '@/services/entities/targets';
import { listPartlyCoveredIds } from '@/services/entities/territoryUsers';
import { useLocalQuery } from '../core/useLocalQuery';
import { useServerQuery } from '../core/useServerQuery';
import { useCompanyToday } from './useCompanyToday';

/** `actual` is undefined while the server has not given it. */
export type TrackedTarget = NamedTarget & {
  actual: number | null | undefined;
  isPartial: boolean;
  pace: TargetPace;
};

/** The phone's targets with the server's figures, the furthest from its goal first. */
export function useTeamTargets(
  month: string,
  territoryId?: string,
): { targets: TrackedTarget[] | undefined; figures: UseQueryResult<MemberKpis[]> } {
  const today = useCompanyToday();
  const figures = useServerQuery<MemberKpis[]>('/reports/team-kpis', { month, territoryId });
  const members = new Map(
    figures.isPlaceholderData ? [] : figures.data?.map((member) => [member.userId, member]),
  );
  const partlyCovered = new Set(useLocalQuery(listPartlyCoveredIds).data);
  const targets = useLocalQuery(listTargets, month)
    .data?.map((target) => {
      const actual = members.get(target.userId)?.[target.metric];
      return {
        ...target,
        actual,
        isPartial: partlyCovered.has(target.userId),
        pace: targetPace(target, actual ?? null, today),
      };
    })
    .sort((a, b) => a.pace.share - b.pace.share);
  return { targets, figures };
}
