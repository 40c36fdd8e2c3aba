import type { VisitFlag, VisitStatus } from '../models/visit.ts';
import { distanceM, hasPin, type Point } from './geography.ts';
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

export function isVisitClosed({ status }: { status: VisitStatus }): boolean {
  return status === 'completed' || status === 'skipped';
}

/** How a check-in stands against the radius. A customer with no pin is never out of range. */
export function judgeArrival(
  customer: { lat: number | null; lng: number | null },
  fix: (Point & { mocked?: boolean }) | null,
  radiusM: number,
): { distanceM: number | null; flags: VisitFlag[] } {
  if (!fix) return { distanceM: null, flags: ['no_location'] };
  const distance = hasPin(customer) ? distanceM(fix, customer) : null;
  const flags: VisitFlag[] = fix.mocked ? ['mocked_location'] : [];
  if (distance !== null && distance > radiusM) flags.push('out_of_range');
  return { distanceM: distance && Math.round(distance), flags };
}
