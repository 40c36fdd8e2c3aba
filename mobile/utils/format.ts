import type { Point } from '@shelfround/domain';
import dayjs from 'dayjs';

// Formats follow the phone's locale. Each is built once, as building one is slow.

const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const weekdayFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});
const shortDayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const monthFormat = new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric' });
const shortMonthFormat = new Intl.DateTimeFormat(undefined, { month: 'short' });
const momentFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatSigned(value: number): string {
  return `${value > 0 ? '+' : ''}${formatNumber(value)}`;
}

export function formatTime(instant: string): string {
  return timeFormat.format(new Date(instant));
}

export function formatMoment(instant: string): string {
  return momentFormat.format(new Date(instant));
}

/** Takes a day or an instant. */
export function formatDate(when: string): string {
  return dateFormat.format(dayjs(when).toDate());
}

export function formatWeekday(day: string): string {
  return weekdayFormat.format(dayjs(day).toDate());
}

export function formatShortDay(when: string): string {
  return shortDayFormat.format(dayjs(when).toDate());
}

export function formatMonth(month: string): string {
  return monthFormat.format(dayjs(month).toDate());
}

export function formatShortMonth(month: string): string {
  return shortMonthFormat.format(dayjs(month).toDate());
}

export function formatPoint({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Unit prices keep their further decimals, up to four. */
export function moneyFormatter({
  currency,
  digits,
}: {
  currency: string;
  digits: number;
}): (amount: number) => string {
  const format = new Intl.NumberFormat(undefined, {
    ...(currency && { style: 'currency', currency }),
    minimumFractionDigits: digits,
    maximumFractionDigits: 4,
  });
  return (amount) => format.format(amount);
}

/** Those that there are, on one line. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
