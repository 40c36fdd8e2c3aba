import { monthOf, monthRange, type DayRange, type ReportFilter } from '@shelfround/domain';
import { useState } from 'react';
import { useCompanyToday } from './useCompanyToday';

export type Filtering = { filter: ReportFilter & DayRange; change(changes: ReportFilter): void };

/** Starts on this month, unless the screen was opened for other days. */
export function useReportFilter(initial?: ReportFilter): Filtering {
  const today = useCompanyToday();
  const [chosen, setChosen] = useState(initial);
  return {
    filter: { ...monthRange(monthOf(today)), ...chosen },
    change: (changes) => setChosen({ ...chosen, ...changes }),
  };
}
