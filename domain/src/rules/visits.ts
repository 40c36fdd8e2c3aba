import type { VisitStatus } from '../models/visit.ts';
import type { StatusTable } from './statuses.ts';

export const VISIT_STATUSES: StatusTable<VisitStatus> = {
  planned: ['in_progress', 'paused', 'completed', 'skipped'],
  in_progress: ['paused', 'completed', 'skipped'],
  paused: ['in_progress', 'completed', 'skipped'],
  // A visit that was really made outranks the office having called it off meanwhile.
  skipped: ['completed'],
  completed: [],
};

export function isVisitOpen({ status }: { status: VisitStatus }): boolean {
  return status === 'in_progress' || status === 'paused';
}
