import { kpiParameters, monthOf, type KpiDialect } from '@shelfround/domain';
import { MonitoringEntity } from '../monitorings/monitoring.entity.ts';
import { ifAsked, IN_TERRITORIES } from './fragments.ts';
import type { Report } from './report.ts';

/** As on a phone, the caller sees their own work and that done in their territories. */
const IS_VISIBLE = `(:visibleIds::uuid[] IS NULL OR "userId" = :callerId
  OR "customerId" IN (SELECT id FROM customer WHERE "territoryId" = ANY(:visibleIds)))`;

export const DIALECT: KpiDialect = {
  isIn: (value, list) => `${value} = ANY(${list})`,
  isAmong: (column, query) => `${column} = ANY(ARRAY(${query}))`,
  // The query runs once, however many keys are looked up.
  firstByKey: (query, key) => ({
    join: `CROSS JOIN LATERAL (SELECT array_agg("key") AS keys, array_agg(value) AS "values" FROM (${query}) one) listed`,
    value: `listed."values"[array_position(listed.keys, ${key})]`,
  }),
  dayNumber: (instant) => `width_bucket(${instant}, :dayStarts::timestamptz[])`,
  itemsOf: (list) => `jsonb_array_elements(${list})`,
  exactSum: (amount) => `sum(${amount})`,
  asId: (text) => `(${text})::uuid`,
  stands: () => 'true',
  isAsked: `${ifAsked('"userId"', ':userId')} AND ${IS_VISIBLE}`,
  isCovered: IN_TERRITORIES,
};

/** What queries in this dialect take, beyond a report's own parameters. */
export async function dialectParameters(report: Report): Promise<object> {
  const { database, caller, company, filter } = report;
  const { tonight, dayStarts, availabilityIds } = kpiParameters({
    month: monthOf(filter.from),
    now: new Date().toISOString(),
    timeZone: company.timeZone,
    monitorings: await database.manager.find(MonitoringEntity),
  });
  const visibleIds = caller.role === 'admin' ? null : caller.territoryIds;
  return { tonight, dayStarts, availabilityIds, callerId: caller.id, visibleIds };
}
