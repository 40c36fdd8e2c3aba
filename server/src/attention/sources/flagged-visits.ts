import { VisitEntity } from '../../visits/visit.entity.ts';
import { selectWaiting, type AttentionSource } from '../source.ts';

const IS_UNSEEN = `r.flags <> '[]'
  AND NOT EXISTS (SELECT FROM decision d WHERE d."recordId" = r.id AND d.reasons @> r.flags)`;

export const flaggedVisits: AttentionSource = {
  async list(desk, id) {
    const visits = await selectWaiting(desk, VisitEntity, IS_UNSEEN, id).getMany();
    return visits.map((visit) => ({
      id: visit.id,
      entity: 'visit',
      recordId: visit.id,
      at: visit.checkInAt ?? visit.plannedAt,
      userId: visit.userId,
      customerId: visit.customerId,
      label: null,
      amount: null,
      reasons: visit.flags.map((code) => ({
        code,
        message: code === 'out_of_range' ? visit.outOfRangeReason : null,
      })),
      actions: ['acknowledge'],
    }));
  },
};
