import {
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { openSettings } from 'expo-linking';

export type CalendarEvent = {
  id: string;
  title: string;
  start: string;
  end: string;
  allDay: boolean;
};

export type Calendar = {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question or, once that has been refused for good, the app's settings. */
  askPermission(): Promise<void>;
  /** Every occurrence that touches the period. Those of a recurring event may share an id. */
  listEvents(from: Date, to: Date): Promise<CalendarEvent[]>;
};

export const calendar: Calendar = {
  isAllowed: async () => (await getCalendarPermissions()).granted,
  async askPermission() {
    const { granted, canAskAgain } = await getCalendarPermissions();
    if (!granted) await (canAskAgain ? requestCalendarPermissions() : openSettings());
  },
  async listEvents(from, to) {
    // Without the type, iOS also wants access to reminders.
    const calendars = await getCalendars(EntityTypes.EVENT);
    if (calendars.length === 0) return [];
    return (await listEvents(calendars, from, to)).map((event) => ({
      id: event.id,
      title: event.title ?? '',
      start: new Date(event.startDate).toISOString(),
      end: new Date(event.endDate).toISOString(),
      allDay: event.allDay,
    }));
  },
};
