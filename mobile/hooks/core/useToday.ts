import { useEffect, useReducer } from 'react';
import { useSession } from '@/context/session';
import { dayOf } from '@/utils/days';
import { useForeground } from './useForeground';

/** The phone's local day. It moves on at midnight, also if the app was left open. */
export function useToday(): string {
  const { clock } = useSession().store;
  const [today, refresh] = useReducer(() => dayOf(clock.now()), dayOf(clock.now()));
  useForeground(refresh);
  useEffect(() => {
    const timer = setInterval(refresh, 60_000);
    return () => clearInterval(timer);
  }, []);
  return today;
}
