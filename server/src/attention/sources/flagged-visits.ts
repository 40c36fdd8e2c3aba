import { VisitEntity } from '../../visits/visit.entity.ts';
import { HAS_UNSEEN_FLAGS } from '../seen-flags.ts';
import { selectWaiting, type AttentionSource } from '../source.ts';

export const flaggedVisits: AttentionSource = {
  async list(desk, id) {
    const visits = await selectWaiting(desk, VisitEntity, HAS_UNSEEN_FLAGS, id).getMany();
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
