import { hasPin } from '@shelfround/domain';
import { t } from '@/locales';
import type { RouteStop } from '@/services/entities/plans';
import type { MarkedPin } from '../map/markers';

/** A route's stops as numbered pins. One with no pin keeps its number. */
export function numberedPins(stops: readonly RouteStop[]): MarkedPin[] {
  return stops.flatMap(({ id, name, address, lat, lng }, index): MarkedPin[] => {
    const pin = { id, name, address, lat, lng, number: index + 1 };
    return hasPin(pin)
      ? [{ ...pin, status: t('routes.stop', { number: pin.number }), tone: 'info' }]
      : [];
  });
}
