import { hasPin, isVisitOpen, judgeArrival, VISIT_FLAGS, type Visit } from '@shelfround/domain';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { companyOf } from '../settings/company.ts';
import type { OpContext } from '../sync/record-type.ts';
import { ActivityStepEntity } from './activity-step.entity.ts';
import { VisitEntity } from './visit.entity.ts';

function hasBegun(visit: Visit): boolean {
  return visit.checkInAt !== null || isVisitOpen(visit) || visit.status === 'completed';
}

/** A breach is flagged, never refused: a setting may have changed, or a phone died, while offline. */
export async function flagBreaches(visit: Visit, op: OpContext<Visit>): Promise<void> {
  const { id, userId } = visit;
  const { allowPause, proximityRadiusM } = await companyOf(op);
  const flags = new Set([...(op.stored?.flags ?? []), ...visit.flags]);
  const entered = visit.status === op.stored?.status ? null : visit.status;

  if (hasBegun(visit) && !(op.stored && hasBegun(op.stored))) {
    const customer = await op.need(CustomerEntity, visit.customerId);
    const place = { lat: visit.checkInLat, lng: visit.checkInLng };
    const arrival = judgeArrival(customer, hasPin(place) ? place : null, proximityRadiusM);
    visit.checkInDistanceM = arrival.distanceM;
    arrival.flags.forEach((flag) => flags.add(flag));
  }
  if (entered === 'paused' && !allowPause) flags.add('pause_not_allowed');
  if (entered === 'in_progress') {
    const open = await op.findBy(VisitEntity, 'userId', userId, {
      sql: `r.status = 'in_progress'`,
      holds: ({ status }) => status === 'in_progress',
    });
    if (open.some((other) => other.id !== id)) flags.add('overlapping');
  }
  if (entered === 'completed' && op.stored) {
    const undone = await op.findBy(ActivityStepEntity, 'visitId', id, {
      sql: `r.status = 'todo'`,
      holds: ({ status }) => status === 'todo',
    });
    if (undone.some(({ mandatory }) => mandatory)) flags.add('steps_missing');
  }
  visit.flags = VISIT_FLAGS.filter((flag) => flags.has(flag));
}
