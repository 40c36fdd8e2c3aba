import dayjs from 'dayjs';

// Reports and targets count days in the company's time zone, wherever the phone or server is.

const QUARTER_HOUR_MS = 900_000;
const formats = new Map<string, Intl.DateTimeFormat>();

/** Both days are included. */
export type DayRange = { from: string; to: string };

export function dayInZone(moment: string | number, timeZone: string): string {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formats.set(timeZone, format);
  const [month, day, year] = format.format(new Date(moment)).split('/');
  return `${year}-${month}-${day}`;
}

/** A day's first instant. It is searched for, since a clock change can skip midnight. */
export function dayStartInZone(day: string, timeZone: string): string {
  const at = (quarters: number): number => Date.parse(day) + quarters * QUARTER_HOUR_MS;
  let [before, within] = [-64, 64];
  while (within - before > 1) {
    const middle = (before + within) / 2;
    if (dayInZone(at(middle), timeZone) < day) before = middle;
    else within = middle;
  }
  return new Date(at(within)).toISOString();
}

/** The first instant after a day. */
export function dayEndInZone(day: string, timeZone: string): string {
  return dayStartInZone(dayjs(day).add(1, 'day').format('YYYY-MM-DD'), timeZone);
}

export function countDays({ from, to }: DayRange): number {
  return (Date.parse(to) - Date.parse(from)) / 86_400_000 + 1;
}

export function listDays(range: DayRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) =>
    dayjs(range.from).add(index, 'day').format('YYYY-MM-DD'),
  );
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function addMonths(month: string, count: number): string {
  return dayjs(`${month}-01`).add(count, 'month').format('YYYY-MM');
}

export function monthRange(month: string): DayRange {
  // Day 0 of the next month. A list of targets asks hundreds of times, and dayjs is slow at this.
  const last = new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0));
  return { from: `${month}-01`, to: `${month}-${last.getUTCDate()}` };
}
