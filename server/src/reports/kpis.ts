import {
  groupBy,
  kpiParameters,
  kpiQueries,
  KPIS,
  kpiValue,
  monthOf,
  Refusal,
  TARGET_METRICS,
  type Kpi,
  type Kpis,
  type KpiTally,
  type MemberKpis,
} from '@shelfround/domain';
import { MonitoringEntity } from '../monitorings/monitoring.entity.ts';
import { requireTeamMember } from '../users/team.ts';
import { UserEntity } from '../users/user.entity.ts';
import { IN_TEAM, LINEAGE, unitsOf } from './fragments.ts';
import type { Report } from './report.ts';

const QUERIES = kpiQueries({
  isIn: (value, list) => `${value} = ANY(${list})`,
  dayNumber: (instant) => `width_bucket(${instant}, :dayStarts::timestamptz[])`,
  hasProduct: (lines, productId) => `${unitsOf(lines, productId)} > 0`,
  coverage: `SELECT DISTINCT u.id AS "userId", lineage.id AS "territoryId"
    FROM "user" u, unnest(u."territoryIds") own, ${LINEAGE} WHERE u.id = ANY(:userIds) AND "topId" = own`,
});

/** Gives a way to read each of the users' figures. */
async function measure<K extends Kpi>(
  { database, company, filter, rows }: Report,
  kpis: readonly K[],
  userIds: string[],
): Promise<(userId: string) => Pick<Kpis, K>> {
  const parameters = kpiParameters({
    userIds,
    month: monthOf(filter.from),
    now: new Date().toISOString(),
    timeZone: company.timeZone,
    monitorings: await database.manager.find(MonitoringEntity),
  });
  const tallies = await Promise.all(
    kpis.map(async (kpi) =>
      groupBy(await rows<KpiTally>(QUERIES[kpi], parameters), ({ userId }) => userId),
    ),
  );
  return (userId) =>
    Object.fromEntries(
      kpis.map((kpi, index) => [kpi, kpiValue(kpi, tallies[index]?.get(userId) ?? [])]),
    ) as Pick<Kpis, K>;
}

export async function userKpis(report: Report): Promise<Kpis> {
  const { database, caller, filter } = report;
  const { userId = caller.id } = filter;
  if (userId !== caller.id) {
    const user = await database.manager.findOneBy(UserEntity, { id: userId });
    if (!user) throw new Refusal('not_found', 'There is no such user.', 404);
    requireTeamMember(caller, user);
  }
  return (await measure(report, KPIS, [userId]))(userId);
}

export async function teamKpis(report: Report): Promise<MemberKpis[]> {
  const team = await report.rows<{ id: string }>(`SELECT id FROM "user" u WHERE ${IN_TEAM}`);
  const userIds = team.map(({ id }) => id);
  const figuresOf = await measure(report, TARGET_METRICS, userIds);
  return userIds.map((userId) => ({ userId, ...figuresOf(userId) }));
}
