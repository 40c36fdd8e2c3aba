import dayjs from 'dayjs';
import { t } from '@/locales';

/** In whole minutes, and at least one. */
export function formatDuration(from: string | null, to: string | null): string {
  const total = Math.max(1, dayjs(to).diff(from, 'minute') || 0);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return t(hours > 0 ? 'visits.hours' : 'visits.minutes', { hours, minutes });
}
