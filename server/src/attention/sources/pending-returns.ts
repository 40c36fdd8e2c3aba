import { ReturnEntity } from '../../returns/return.entity.ts';
import { ownJob, selectWaiting, type AttentionSource } from '../source.ts';
import { goodsLabels } from './goods-labels.ts';

export const pendingReturns: AttentionSource = {
  async list(desk, id) {
    const returns = await selectWaiting(desk, ReturnEntity, `r.status = 'pending'`, id).getMany();
    const labels = await goodsLabels(desk.manager, returns);
    return returns.map((goods) => ({
      id: goods.id,
      entity: 'return',
      recordId: goods.id,
      at: goods.returnedAt,
      userId: goods.userId,
      customerId: goods.customerId,
      label: labels.get(goods.id) ?? null,
      amount: goods.amount,
      reasons: [{ code: goods.reason, message: goods.note }],
      actions: ['approve', 'reject'],
    }));
  },
  carryOut: (desk, { id }, { action }) => [
    ownJob(desk, 'return', 'update', {
      id,
      status: action === 'approve' ? 'approved' : 'rejected',
    }),
  ],
};
