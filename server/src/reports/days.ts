import { countDays, dayStartInZone, listDays, Refusal } from '@shelfround/domain';
import type { Report } from './report.ts';

const MAX_DAYS = 366;

/** For a report that tells the period's days apart: each day, and its first instant. */
export function daysAsked({ filter, company }: Report): { days: string[]; dayStarts: string[] } {
  if (countDays(filter) > MAX_DAYS)
    throw new Refusal('invalid', `Ask for at most ${MAX_DAYS} days.`, 400);
  const days = listDays(filter);
  return { days, dayStarts: days.map((day) => dayStartInZone(day, company.timeZone)) };
}
