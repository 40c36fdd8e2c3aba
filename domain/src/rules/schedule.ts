import dayjs, { type Dayjs } from 'dayjs';
import type { Customer } from '../models/customer.ts';

export type Schedule = Pick<Customer, 'visitWeekdays' | 'visitEveryWeeks'>;

export function hasSchedule({ visitWeekdays, visitEveryWeeks }: Schedule): boolean {
  return visitWeekdays.length > 0 || visitEveryWeeks !== null;
}

function weekdayOf(day: Dayjs): number {
  return day.day() || 7;
}

/** When the next visit falls due after one on `lastDay`. */
export function nextDueDay({ visitWeekdays, visitEveryWeeks }: Schedule, lastDay: string): string {
  const weeks = visitEveryWeeks ?? 1;
  const last = dayjs(lastDay);
  const weekday = weekdayOf(last);
  const weekdays = visitWeekdays.length > 0 ? visitWeekdays : [weekday];
  const later = weekdays.filter((other) => other > weekday);
  // At a store that is not seen weekly, an early call stands for that week's visits.
  const isSameWeek = later.length > 0 && (weeks === 1 || weekdays.includes(weekday));
  const target = isSameWeek ? Math.min(...later) : Math.min(...weekdays) + 7 * weeks;
  return last.add(target - weekday, 'day').format('YYYY-MM-DD');
}

/**
 * Null unless the store should be proposed for `day`; otherwise how many days it is overdue by
 * today, or 0. An overdue store is proposed on any weekday.
 */
export function daysOverdue(
  schedule: Schedule,
  { lastDay, day, today }: { lastDay: string | null; day: string; today: string },
): number | null {
  if (!hasSchedule(schedule)) return null;
  const due = lastDay && nextDueDay(schedule, lastDay);
  if (due && due > day) return null;
  if (due && due < today) return Math.round(dayjs(today).diff(due, 'day', true));
  const { visitWeekdays } = schedule;
  return visitWeekdays.length === 0 || visitWeekdays.includes(weekdayOf(dayjs(day))) ? 0 : null;
}
