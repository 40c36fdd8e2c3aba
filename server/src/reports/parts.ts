import { chunks, dayInZone, dayStartInZone, REPORT_PAGE_SIZE } from '@shelfround/domain';
import type { Report } from './report.ts';

// The heaviest sums run in parts, side by side, and are added up afterwards.

const MAX_PARTS = 4;
const LEAST_TERRITORIES = 20;

/** The rows of all the parts. Each part's parameters replace those of the same name. */
export async function rowsInParts<T>(
  report: Report,
  query: string,
  shared: object,
  parts: object[],
): Promise<T[]> {
  return (
    await Promise.all(parts.map((part) => report.rows<T>(query, { ...shared, ...part })))
  ).flat();
}

export function territoryParts(ids: string[]): { territoryIds: string[] }[] {
  const size = Math.max(LEAST_TERRITORIES, Math.ceil(ids.length / MAX_PARTS));
  return chunks([...ids].sort(), size).map((territoryIds) => ({ territoryIds }));
}

/** A few territories' sums take longer to add up from parts than to work out whole. */
export function isRegional({ territoryIds }: Report): boolean {
  return territoryIds !== null && territoryIds.length <= LEAST_TERRITORIES;
}

/** Equal parts of the time that has passed. The last also takes what is still to come. */
export function timeParts({ start, end }: Report['period']): Report['period'][] {
  const step = Math.max(0, Math.min(Date.parse(end), Date.now()) - Date.parse(start)) / MAX_PARTS;
  const edge = (index: number): string =>
    index === MAX_PARTS ? end : new Date(Date.parse(start) + index * step).toISOString();
  return Array.from({ length: MAX_PARTS }, (_, index) => ({
    start: edge(index),
    end: edge(index + 1),
  }));
}

/** The same, but no day is split. */
export function dayParts({ period, company: { timeZone } }: Report): Report['period'][] {
  const dayStart = (instant: string): string =>
    dayStartInZone(dayInZone(instant, timeZone), timeZone);
  return timeParts(period).map(({ start, end }) => ({
    start: dayStart(start),
    end: dayStart(end),
  }));
}

/** Any one part may have to fill every page up to that asked for, which `pageOf` then takes. */
export const THROUGH_PAGE = `LIMIT coalesce(:offset, 0) + ${REPORT_PAGE_SIZE}`;

export function pageOf<T>(rows: T[], { offset = 0 }: Report['filter']): T[] {
  return rows.slice(offset, offset + REPORT_PAGE_SIZE);
}

/** Adds up counted rows by value, with 0 for each value that has none. */
export function countsOf<V extends string>(
  values: readonly V[],
  rows: { value: V; count: number }[],
): Record<V, number> {
  const counts = Object.fromEntries(values.map((value) => [value, 0])) as Record<V, number>;
  for (const { value, count } of rows) counts[value] += count;
  return counts;
}
