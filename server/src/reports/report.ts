import {
  dayEndInZone,
  dayInZone,
  dayStartInZone,
  forbidden,
  isOffice,
  monthOf,
  monthRange,
  readCompany,
  Refusal,
  reportFilterSchema,
  withDescendants,
  type Company,
  type DayRange,
  type ReportFilter,
} from '@shelfround/domain';
import type { DataSource } from 'typeorm';
import { coversTerritory, type Caller } from '../auth/caller.ts';
import { SettingEntity } from '../settings/setting.entity.ts';
import { TerritoryEntity } from '../territories/territory.entity.ts';

/** One request for a report, already narrowed to what its caller may see. */
export type Report = {
  database: DataSource;
  caller: Caller;
  company: Company;
  today: string;
  filter: ReportFilter & DayRange;
  /** Null is the whole company. */
  territoryIds: string[] | null;
  /** The first instant of the days asked for, and the first after them. */
  period: { start: string; end: string };
  /** The query may name any filter, `:territoryIds`, `:teamIds`, `:start`, `:end`, `:today` and those of `more`. */
  rows<T>(query: string, more?: object): Promise<T[]>;
};

const NO_FILTER = Object.fromEntries(
  reportFilterSchema.keyof().options.map((name) => [name, null]),
);

export function loadBranches({ manager }: DataSource): Promise<TerritoryEntity[]> {
  return manager.find(TerritoryEntity, { select: { id: true, parentId: true, ancestorIds: true } });
}

/** Null is the whole company. Those assigned above a territory work in it too, so `teamIds` reaches up. */
async function territoriesAsked(
  database: DataSource,
  caller: Caller,
  territoryId: string | undefined,
): Promise<Record<'territoryIds' | 'teamIds', string[] | null>> {
  if (!territoryId) {
    const ids = caller.role === 'admin' ? null : caller.territoryIds;
    return { territoryIds: ids, teamIds: ids };
  }
  if (!coversTerritory(caller, territoryId))
    throw forbidden('This is not one of your territories.');
  const all = await loadBranches(database);
  const territoryIds = withDescendants(all, [territoryId]);
  const above = all.find(({ id }) => id === territoryId)?.ancestorIds ?? [];
  return {
    territoryIds,
    teamIds: [...territoryIds, ...above.filter((id) => coversTerritory(caller, id))],
  };
}

/** Sorts fit in memory, recent work is in the cache, and a parallel worker takes longer to start than it saves. */
const PLANNING = `SET LOCAL work_mem = '64MB'; SET LOCAL random_page_cost = 1.1;
  SET LOCAL max_parallel_workers_per_gather = 0`;

/** Through JSON, so that numbers arrive as numbers and instants as text. */
function readRows<T>(database: DataSource, query: string, parameters: object): Promise<T[]> {
  const [text, values] = database.driver.escapeQueryWithParameters(
    `SELECT coalesce(json_agg(found), '[]') AS rows FROM (${query}) found`,
    parameters,
  );
  return database.transaction(async (manager) => {
    const [, [{ rows }]] = await Promise.all([
      manager.query(PLANNING),
      manager.query<[{ rows: T[] }]>(text, values),
    ]);
    return rows;
  });
}

export async function openReport(
  database: DataSource,
  caller: Caller,
  asked: ReportFilter,
): Promise<Report> {
  const userId = isOffice(caller) ? asked.userId : caller.id;
  if (asked.userId && asked.userId !== userId)
    throw forbidden('You may see only your own figures.');

  const company = readCompany(await database.manager.find(SettingEntity));
  const today = dayInZone(Date.now(), company.timeZone);
  const month = monthRange(monthOf(asked.from ?? asked.to ?? today));
  const filter = { ...asked, userId, from: asked.from ?? month.from, to: asked.to ?? month.to };
  if (filter.to < filter.from)
    throw new Refusal('invalid', 'A period cannot end before it starts.', 400);

  const territories = await territoriesAsked(database, caller, asked.territoryId);
  const period = {
    start: dayStartInZone(filter.from, company.timeZone),
    end: dayEndInZone(filter.to, company.timeZone),
  };
  const parameters = { ...NO_FILTER, ...filter, ...period, today, ...territories };
  return {
    database,
    caller,
    company,
    today,
    filter,
    territoryIds: territories.territoryIds,
    period,
    rows: (query, more) => readRows(database, query, { ...parameters, ...more }),
  };
}
