import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDevice } from '@/context/device';
import { listDayEvents, type DayEvent } from '@/services/entities/timeline';
import { useForeground } from '../core/useForeground';

const PREFERENCE = 'showsCalendar';

function useCalendarRefresh(): () => void {
  const client = useQueryClient();
  return useCallback(() => void client.invalidateQueries({ queryKey: ['calendar'] }), [client]);
}

export function useCalendarToggle(): { isOn: boolean; set(isOn: boolean): Promise<void> } {
  const { calendar, preferences } = useDevice();
  const refresh = useCalendarRefresh();
  const { data: isOn = false } = useQuery({
    queryKey: ['calendar', PREFERENCE],
    queryFn: async () => (await preferences.getItem(PREFERENCE)) !== 'false',
  });
  return {
    isOn,
    async set(turnsOn) {
      await preferences.setItem(PREFERENCE, String(turnsOn));
      if (turnsOn) await calendar.askPermission();
      refresh();
    },
  };
}

type DayEvents = { events: DayEvent[]; isDenied: boolean; allow(): Promise<void> };

/** The day's personal events, read again whenever the user comes back to the screen. */
export function useDayEvents(day: string): DayEvents {
  const { calendar } = useDevice();
  const { isOn, set } = useCalendarToggle();
  const refresh = useCalendarRefresh();
  useForeground(refresh);
  useFocusEffect(refresh);
  const { data } = useQuery({
    queryKey: ['calendar', 'events', day],
    queryFn: async () => ((await calendar.isAllowed()) ? listDayEvents(calendar, day) : null),
    enabled: isOn,
  });
  return { events: (isOn && data) || [], isDenied: isOn && data === null, allow: () => set(true) };
}
