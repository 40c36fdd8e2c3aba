import {
  chunks,
  kpiParameters,
  kpiQueries,
  kpiValue,
  type Kpi,
  type Kpis,
} from '@shelfround/domain';
import type { Db } from '../core/database';
import { stateValue } from '../core/localState';
import type { Store } from '../core/store';
import { pullPosition } from '../core/sync/pullPosition';
import { monitorings } from '../tables/monitorings';
import { getCompany } from './settings';
import { listColleagues } from './territoryUsers';

/** A read can be given up only between statements, so a large team is counted in parts. */
const USERS_PER_STATEMENT = 10;

const REFUSED = `SELECT "recordId" FROM "outbox" WHERE status = 'failed' AND op = 'create'`;

const QUERIES = kpiQueries({
  isIn: (value, list) => `${value} IN (SELECT value FROM json_each(${list}))`,
  isAmong: (column, query) => `${column} IN (${query})`,
  firstByKey: (query, key) => ({
    join: '',
    value: `(SELECT value FROM (${query}) WHERE "key" = ${key} LIMIT 1)`,
  }),
  dayNumber(instant) {
    // Days differ in length by an hour or two at most, so only the nearest start is in doubt.
    const nearest = `CAST(julianday(${instant}) - julianday(:start) + 0.5 AS INTEGER)`;
    return `${nearest} + coalesce((:dayStarts ->> ${nearest}) <= ${instant}, 0)`;
  },
  itemsOf: (list) => `json_each(${list})`,
  // Whole ten-thousandths add up exactly in floating point.
  exactSum: (amount) => `sum(round(${amount} * 10000)) / 10000`,
  asId: (text) => text,
  // The first half spares reading each row for its id.
  stands: (id) => `(NOT EXISTS (${REFUSED}) OR ${id} NOT IN (${REFUSED}))`,
  isAsked: `"userId" IN (SELECT value FROM json_each(:userIds))`,
  // A phone holds its user's territories and no others.
  isCovered: `c."territoryId" IN (SELECT id FROM "territory")`,
});

export type KpiRequest = {
  month: string;
  /** `numeric_distribution` needs everyone's answers, which only a rep's phone holds. */
  kpis: readonly Kpi[];
  /** The figures of all who work in the user's territories together, in place of the user's own. */
  ofTeam?: boolean;
};

function tally(
  db: Db,
  kpi: Kpi,
  parameters: Record<string, string | string[]>,
): Promise<unknown[][]> {
  const values: string[] = [];
  const query = QUERIES[kpi].replace(/:(\w+)/g, (_, name: string) => {
    const value = parameters[name];
    values.push(typeof value === 'string' ? value : JSON.stringify(value));
    return '?';
  });
  return db.raw(query, values);
}

/** From what this phone holds, unsent work included. That is enough for the current month. */
export async function getKpis(
  store: Store,
  { month, kpis, ofTeam }: KpiRequest,
): Promise<Partial<Kpis>> {
  if (kpis.length === 0) return {};
  const { db, clock, userId } = store;
  const users = ofTeam
    ? await listColleagues(store, { search: '', limit: Infinity })
    : [{ id: userId }];
  const userIds = users.map(({ id }) => id);
  const parameters = kpiParameters({
    month,
    now: clock.now(),
    timeZone: (await getCompany(store)).timeZone,
    monitorings: await db.select({ questions: monitorings.questions }).from(monitorings),
  });

  const figures: Partial<Kpis> = {};
  for (const kpi of kpis) {
    const rows: unknown[][] = [];
    for (const part of chunks(userIds, USERS_PER_STATEMENT))
      rows.push(...(await tally(db, kpi, { ...parameters, userIds: part })));
    figures[kpi] = kpiValue(
      kpi,
      rows.map(([, part, whole]) => ({ part: Number(part), whole: Number(whole) })),
    );
  }
  return figures;
}

const keptKpis = stateValue<{ subject?: string; figures: Partial<Kpis> }>('kpis', { figures: {} });

async function subjectOf(db: Db, request: KpiRequest): Promise<string> {
  return JSON.stringify([request, (await pullPosition.get(db)).view]);
}

export function keepKpis(store: Store, request: KpiRequest, figures: Partial<Kpis>): Promise<void> {
  return store.transaction(
    async ({ db }) => keptKpis.set(db, { subject: await subjectOf(db, request), figures }),
    { isRepeatable: true },
  );
}

/** The figures last kept, unless the month, or the user's role or territories, have changed. */
export async function getKeptKpis({ db }: Store, request: KpiRequest): Promise<Partial<Kpis>> {
  const kept = await keptKpis.get(db);
  return kept.subject === (await subjectOf(db, request)) ? kept.figures : {};
}
