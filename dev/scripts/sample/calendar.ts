import dayjs, { type Dayjs } from 'dayjs';

// The sample counts in workdays ago, so that it has the same records on whatever day it is loaded.

export const WORKDAYS = 44;

/** Today's work is all done by this hour. Loaded earlier, it is squeezed into the hours gone. */
const LATEST_HOUR = 11;

/** Today counts as one even at the weekend. A negative number is ahead. */
function workday(ago: number): Dayjs {
  let day = dayjs().startOf('day');
  for (let left = Math.abs(ago); left > 0;) {
    day = day.subtract(Math.sign(ago), 'day');
    if (day.day() % 6 !== 0) left--;
  }
  return day;
}

export function dayAt(ago: number): string {
  return workday(ago).format('YYYY-MM-DD');
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayAt(ago: number): number {
  return workday(ago).day() || 7;
}

export function timeAt(ago: number, hour: number): string {
  const start = workday(ago);
  const squeeze = ago === 0 ? Math.min(1, dayjs().diff(start, 'hour', true) / LATEST_HOUR) : 1;
  return start.add(Math.floor(hour * squeeze * 3600), 'second').toISOString();
}
