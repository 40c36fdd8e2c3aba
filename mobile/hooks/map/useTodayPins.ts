import { listDayPins, type DayPin } from '@/services/entities/pins';
import { useLocalQuery } from '../core/useLocalQuery';
import { useToday } from '../core/useToday';

/** The customers on the user's route today, each with how its visit stands. */
export function useTodayPins(): DayPin[] {
  return useLocalQuery(listDayPins, useToday()).data ?? [];
}
