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
  stands: () => 'true',
  coverage: `SELECT DISTINCT u.id AS "userId", lineage.id AS "territoryId"
    FROM "user" u, unnest(u."territoryIds") own, ${LINEAGE} WHERE u.id = ANY(:userIds) AND "topId" = own
      AND get_byte(uuid_send(lineage.id), 15) % :slices = :slice`,
});

const [USERS_A_SLICE, MAX_SLICES] = [40, 4];

/** Distribution is the costly one. Its tallies add up, so a large team's territories are counted side by side. */
async function tally(
  report: Report,
  kpi: Kpi,
  parameters: object,
  users: number,
): Promise<KpiTally[]> {
  const slices =
    kpi === 'numeric_distribution' ? Math.min(MAX_SLICES, Math.ceil(users / USERS_A_SLICE)) : 1;
  const parts = Array.from({ length: slices }, (_, slice) =>
    report.rows<KpiTally>(QUERIES[kpi], { ...parameters, slices, slice }),
  );
  return (await Promise.all(parts)).flat();
}

/** Gives a way to read each of the users' figures. */
async function measure<K extends Kpi>(
  report: Report,
  kpis: readonly K[],
  userIds: string[],
): Promise<(userId: string) => Pick<Kpis, K>> {
  const { database, company, filter } = report;
  const parameters = kpiParameters({
    userIds,
    month: monthOf(filter.from),
    now: new Date().toISOString(),
    timeZone: company.timeZone,
    monitorings: await database.manager.find(MonitoringEntity),
  });
  const tallies = await Promise.all(
    kpis.map(async (kpi) =>
      groupBy(await tally(report, kpi, parameters, userIds.length), ({ userId }) => userId),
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
