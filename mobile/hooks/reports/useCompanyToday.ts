import { dayInZone } from '@shelfround/domain';
import { useProfile } from '@/context/session';
import { useToday } from '../core/useToday';

/** The day in the company's time zone, which reports and targets go by. */
export function useCompanyToday(): string {
  const { timeZone } = useProfile().company;
  return useToday((now) => dayInZone(now, timeZone));
}
