import { NEEDS_ATTENTION, OrderEntity } from '../../orders/order.entity.ts';
import { ownJob, selectWaiting, type AttentionSource } from '../source.ts';

export const flaggedOrders: AttentionSource = {
  async list(desk, id) {
    const orders = await selectWaiting(desk, OrderEntity, NEEDS_ATTENTION, id).getMany();
    return orders.map((order) => ({
      id: order.id,
      entity: 'order',
      recordId: order.id,
      at: order.orderedAt,
      userId: order.userId,
      customerId: order.customerId,
      label: order.number,
      amount: order.total,
      reasons: order.flags.map((code) => ({ code })),
      actions: order.status === 'submitted' ? ['confirm', 'cancel'] : ['acknowledge'],
    }));
  },
  carryOut(desk, { id }, { action }) {
    if (action === 'acknowledge') return [];
    return [
      ownJob(desk, 'order', 'update', {
        id,
        status: action === 'confirm' ? 'confirmed' : 'cancelled',
      }),
    ];
  },
};
