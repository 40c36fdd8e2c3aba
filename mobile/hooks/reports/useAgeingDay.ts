import { isOffice } from '@shelfround/domain';
import { useProfile } from '@/context/session';
import { useToday } from '../core/useToday';
import { useCompanyToday } from './useCompanyToday';

/** The day by which invoices are overdue. The office goes by the company's, as its dashboard does. */
export function useAgeingDay(): string {
  const [own, company] = [useToday(), useCompanyToday()];
  return isOffice(useProfile().user) ? company : own;
}
