import type { Point } from '@shelfround/domain';
import { create } from 'zustand';
import type { CalendarEvent } from '@/services/device/calendar';

export const SIGNALS = ['good', 'never comes', '40 minutes old', 'mocked'] as const;

/** What the panel sets, and the stand-ins obey. */
type Conditions = {
  /** Null is the browser's own position. */
  position: Point | null;
  signal: (typeof SIGNALS)[number];
  allowsLocation: boolean;
  allowsCalendar: boolean;
  allowsCamera: boolean;
  events: CalendarEvent[];
};

const KEY = 'standInConditions';

export const useConditions = create<Conditions>(() => ({
  position: null,
  signal: 'good',
  allowsLocation: true,
  allowsCalendar: true,
  allowsCamera: true,
  events: [],
  ...(JSON.parse(localStorage.getItem(KEY) ?? '{}') as Partial<Conditions>),
}));

useConditions.subscribe((conditions) => {
  localStorage.setItem(KEY, JSON.stringify(conditions));
  // On a phone these change in other apps, and ours looks again when it comes back.
  document.dispatchEvent(new Event('visibilitychange'));
});
