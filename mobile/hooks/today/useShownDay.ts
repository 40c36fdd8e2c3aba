import { create } from 'zustand';
import { useSession } from '@/context/session';
import { useToday } from '../core/useToday';

const useChoice = create(() => ({ day: '', madeBy: '', madeOn: '' }));

/** The day that Today and the planner both show. A choice lapses at midnight. */
export function useShownDay(): { day: string; today: string; setDay(day: string): void } {
  const { userId } = useSession().store;
  const today = useToday();
  const { day, madeBy, madeOn } = useChoice();
  return {
    today,
    day: madeBy === userId && madeOn === today ? day : today,
    setDay: (chosen) => useChoice.setState({ day: chosen, madeBy: userId, madeOn: today }),
  };
}
