import type { Calendar } from '@/services/device/calendar';
import { useConditions } from '../panel/conditions';

export const calendar: Calendar = {
  isAllowed: async () => useConditions.getState().allowsCalendar,
  askPermission: async () => useConditions.setState({ allowsCalendar: true }),
  listEvents: async (from, to) =>
    useConditions
      .getState()
      .events.filter(({ start, end }) => new Date(start) <= to && new Date(end) >= from),
};
