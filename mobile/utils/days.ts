import dayjs from 'dayjs';

// A day is `YYYY-MM-DD` in the phone's own time zone. Days are never added as 24 hours.

export function dayOf(moment: Date | string): string {
  // Several times quicker than `format`, and lists call this for thousands of rows.
  const local = dayjs(moment);
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${local.year()}-${twoDigits(local.month() + 1)}-${twoDigits(local.date())}`;
}

export function addDays(day: string, count: number): string {
  return dayOf(dayjs(day).add(count, 'day').toDate());
}

/** The first and last instants of a local day. */
export function dayBounds(day: string): [string, string] {
  // Not 23:59:59, which comes twice where the clocks go back at midnight.
  return [dayjs(day).toISOString(), dayjs(addDays(day, 1)).subtract(1, 'ms').toISOString()];
}
