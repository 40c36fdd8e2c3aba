import { Injectable } from '@nestjs/common';
import { ORDER_STATUSES, Refusal, statusMove, type OpResult } from '@shelfround/domain';
import { confirmationOf, lockOrder } from '../deliveries/dispatch.ts';
import { moveOrder } from '../orders/move-order.ts';
import { OrderEntity } from '../orders/order.entity.ts';
import { OpsService } from '../sync/push/ops.service.ts';

type Status = 'confirmed' | 'cancelled';

@Injectable()
export class OrderStatusService {
  constructor(private readonly ops: OpsService) {}

  /** Safe to repeat, also when the order has since been delivered. */
  set(id: string, status: Status): Promise<void> {
    return this.ops.writeAndWake(async (manager, provides) => {
      const stored = await lockOrder(manager, id);
      // Told that all is well, the other system would ship it.
      if (stored.status === 'cancelled' && status === 'confirmed')
        throw new Refusal(
          'status_conflict',
          'It is cancelled, so it cannot become confirmed.',
          409,
        );
      if (statusMove(ORDER_STATUSES, stored.status, status) !== 'forward') return;

      const at = new Date().toISOString();
      const fields = await moveOrder(stored, { status, at, userId: null }, async () => manager);
      await manager.update(OrderEntity, id, { ...fields, updatedAt: at });
      if (status === 'confirmed') provides(confirmationOf(id));
    });
  }

  /** One refusal does not hold up the others. */
  async setEach(ids: string[], status: Status): Promise<OpResult[]> {
    const results: OpResult[] = [];
    for (const id of ids) {
      try {
        await this.set(id, status);
        results.push({ id, status: 200 });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        results.push({ id, status: error.status, code: error.code, message: error.message });
      }
    }
    return results;
  }
}
