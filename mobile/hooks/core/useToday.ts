import { useEffect, useReducer } from 'react';
import { useSession } from '@/context/session';
import { dayOf } from '@/utils/days';
import { useForeground } from './useForeground';

/** By default the phone's local day. It moves on at midnight, also if the app was left open. */
export function useToday(dayAt: (now: string) => string = dayOf): string {
  const { clock } = useSession().store;
  const [today, refresh] = useReducer(() => dayAt(clock.now()), dayAt(clock.now()));
  useForeground(refresh);
  useEffect(() => {
    const timer = setInterval(refresh, 60_000);
    return () => clearInterval(timer);
  }, []);
  return today;
}
