import type { Visit } from '@shelfround/domain';
import { addDays, dayBounds, dayOf } from '@/utils/days';
import type { Calendar, CalendarEvent } from '../device/calendar';

// Events are only read and shown. None is stored or sent.

/** `allDay` is also true on the days that a longer event fills. */
export type DayEvent = CalendarEvent & { startsThisDay: boolean };
export type TimelineEntry<V> = { key: string } & (
  { visit: V; number: number } | { event: DayEvent }
);

function isUtcMidnight(instant: string): boolean {
  return instant.endsWith('T00:00:00.000Z');
}

/** An event's first and last day. Android bounds an all-day event in UTC, and iOS in local time. */
function daysOf({ start, end, allDay }: CalendarEvent): [string, string] {
  const lastMoment = end > start ? new Date(Date.parse(end) - 1).toISOString() : start;
  return allDay && isUtcMidnight(start) && isUtcMidnight(end)
    ? [start.slice(0, 10), lastMoment.slice(0, 10)]
    : [dayOf(start), dayOf(lastMoment)];
}

/** All-day events first, then by start. */
export async function listDayEvents(calendar: Calendar, day: string): Promise<DayEvent[]> {
  const [from] = dayBounds(addDays(day, -1));
  const [, to] = dayBounds(addDays(day, 1));
  return (await calendar.listEvents(new Date(from), new Date(to)))
    .flatMap((event) => {
      const [first, last] = daysOf(event);
      if (day < first || day > last) return [];
      const allDay = event.allDay || (day > first && day < last);
      return { ...event, allDay, startsThisDay: day === first };
    })
    .sort((a, b) => Number(b.allDay) - Number(a.allDay) || a.start.localeCompare(b.start));
}

/**
 * Visits that were made come in the order of their check-ins, then the rest in route order. An
 * event goes before the first visit that comes after its start; a visit still to make is after `now`.
 */
export function mergeTimeline<V extends Visit>(
  visits: readonly V[],
  events: readonly DayEvent[],
  now: string,
): TimelineEntry<V>[] {
  const timeOf = ({ checkInAt, plannedAt }: V): string =>
    checkInAt ?? (plannedAt > now || dayOf(plannedAt) !== dayOf(now) ? plannedAt : now);
  const made = visits.filter(({ checkInAt }) => checkInAt);
  made.sort((a, b) => timeOf(a).localeCompare(timeOf(b)));
  const ordered = [...made, ...visits.filter(({ checkInAt }) => !checkInAt)];

  const eventsBefore = (next: V | undefined): TimelineEntry<V>[] =>
    events
      .filter(({ allDay, start }) => ordered.find((one) => allDay || start <= timeOf(one)) === next)
      .map((event) => ({ key: `${event.id} ${event.start}`, event }));
  return [
    ...ordered.flatMap((visit, index) => [
      ...eventsBefore(visit),
      { key: visit.id, visit, number: index + 1 },
    ]),
    ...eventsBefore(undefined),
  ];
}
