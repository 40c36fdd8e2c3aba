import { DeliveryEntity } from '../../deliveries/delivery.entity.ts';
import { HAS_UNSEEN_FLAGS } from '../seen-flags.ts';
import { selectWaiting, type AttentionSource } from '../source.ts';

export const flaggedDeliveries: AttentionSource = {
  async list(desk, id) {
    const deliveries = await selectWaiting(desk, DeliveryEntity, HAS_UNSEEN_FLAGS, id).getMany();
    return deliveries.map((delivery) => ({
      id: delivery.id,
      entity: 'delivery',
      recordId: delivery.id,
      at: delivery.deliveredAt ?? delivery.updatedAt,
      userId: delivery.driverId,
      customerId: delivery.customerId,
      label: delivery.orderNumber,
      amount: null,
      reasons: delivery.flags.map((code) => ({ code })),
      actions: ['acknowledge'],
    }));
  },
};
