import {
  groupBy,
  kpiQueries,
  KPIS,
  kpiValue,
  TARGET_METRICS,
  type Kpi,
  type Kpis,
  type KpiTally,
  type MemberKpis,
} from '@shelfround/domain';
import { DIALECT, dialectParameters } from './kpi-dialect.ts';
import { listMembers, memberAsked, type Member } from './members.ts';
import { dayParts, rowsInParts, territoryParts } from './parts.ts';
import type { Report } from './report.ts';

const QUERIES = kpiQueries(DIALECT);

/** Gives a way to read each member's figures. */
async function measure<K extends Kpi>(
  report: Report,
  kpis: readonly K[],
  members: Member[],
  parameters: object,
): Promise<(member: Member) => Pick<Kpis, K>> {
  const shared = { ...parameters, userId: members.length === 1 ? members[0]?.id : null };
  const parts: Partial<Record<Kpi, object[]>> = {
    numeric_distribution: territoryParts([...new Set(members.flatMap((one) => one.territoryIds))]),
    // Even a region's are picked out of the whole company's, by time.
    visits: members.length > 1 ? dayParts(report) : undefined,
  };
  const measured = await Promise.all(
    kpis.map(async (kpi) => {
      const rows = await rowsInParts<KpiTally>(report, QUERIES[kpi], shared, parts[kpi] ?? [{}]);
      return { kpi, tallies: groupBy(rows, ({ ownerId }) => ownerId) };
    }),
  );
  return ({ id, territoryIds }) =>
    Object.fromEntries(
      measured.map(({ kpi, tallies }) => {
        const ownerIds = kpi === 'numeric_distribution' ? territoryIds : [id];
        return [
          kpi,
          kpiValue(
            kpi,
            ownerIds.flatMap((ownerId) => tallies.get(ownerId) ?? []),
          ),
        ];
      }),
    ) as Pick<Kpis, K>;
}

export async function userKpis(report: Report): Promise<Kpis> {
  const [member, parameters] = await Promise.all([memberAsked(report), dialectParameters(report)]);
  return (await measure(report, KPIS, [member], parameters))(member);
}

/** The territory asked for chooses the people. Their figures are the same as when asked for singly. */
export async function teamKpis(report: Report): Promise<MemberKpis[]> {
  const [team, parameters] = await Promise.all([listMembers(report), dialectParameters(report)]);
  const figuresOf = await measure(report, TARGET_METRICS, team, parameters);
  return team.map((member) => ({ userId: member.id, ...figuresOf(member) }));
}
