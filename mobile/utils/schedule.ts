import type { Schedule } from '@shelfround/domain';
import { t } from '@/locales';

const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });

export function weekdayName(weekday: number): string {
  // 1 January 2024 was a Monday.
  return weekdayFormat.format(new Date(2024, 0, weekday, 12));
}

export function formatSchedule({ visitWeekdays, visitEveryWeeks }: Schedule): string {
  const frequency = t('schedule.every', { count: visitEveryWeeks ?? 1 });
  return [frequency, visitWeekdays.map(weekdayName).join(', ')].filter(Boolean).join(' · ');
}
