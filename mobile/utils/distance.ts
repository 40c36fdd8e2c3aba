import { t } from '@/locales';
import { formatNumber } from './format';

/** To the nearest ten metres, which is all that a phone's fix is good for. */
export function formatDistance(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000
    ? t('map.metres', { value: formatNumber(rounded) })
    : t('map.kilometres', { value: formatNumber(rounded / 1000) });
}
