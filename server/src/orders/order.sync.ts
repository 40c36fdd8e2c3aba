import {
  isOffice,
  linesTotal,
  mayCancelOrder,
  ORDER_STATUSES,
  orderSchema,
  Refusal,
  SELLERS,
  type Order,
} from '@shelfround/domain';
import { CUSTOMER_SCOPE, requireCustomer, requireOwner } from '../customers/customer-access.ts';
import { ProductEntity } from '../products/product.entity.ts';
import { companyOf } from '../settings/company.ts';
import { cappedTime } from '../sync/push/decide.ts';
import type { RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { OrderEntity } from './order.entity.ts';

export const orderSync: RecordType<Order> = {
  name: 'order',
  entity: OrderEntity,
  schema: orderSchema,
  scopes: [CUSTOMER_SCOPE, userScope()],
  closedWhen: `r.status IN ('delivered', 'partially_delivered', 'cancelled')`,
  writes: {
    roles: { create: SELLERS, update: SELLERS },
    createdOnce: true,
    editable: ['status'],
    statuses: ORDER_STATUSES,
    serverFields({ caller, payload, stored }) {
      if (!stored) {
        const orderedAt = payload.orderedAt ? cappedTime(payload, 'orderedAt') : payload.updatedAt;
        return { userId: caller.id, status: 'submitted', total: 0, orderedAt };
      }
      // Only a delivery marks an order delivered.
      const isTheirs =
        payload.status === 'cancelled' || (payload.status === 'confirmed' && isOffice(caller));
      return isTheirs ? {} : { status: stored.status };
    },
    async authorize(order, op) {
      requireOwner(op, order.userId);
      await requireCustomer(op, order.customerId);
    },
    async apply(order, op) {
      const { stored, caller } = op;
      if (stored) {
        const isCancelling = order.status === 'cancelled' && stored.status !== 'cancelled';
        if (isCancelling && !mayCancelOrder(caller, stored.status)) {
          throw new Refusal(
            'order_confirmed',
            'The order is confirmed. Ask a supervisor to cancel it.',
            409,
          );
        }
        return;
      }
      if (op.payload.status === 'draft')
        throw new Refusal('draft_order', 'A draft stays on its phone until it is submitted.');
      for (const { productId } of order.lines) await op.need(ProductEntity, productId);
      order.total = linesTotal(order.lines, (await companyOf(op)).digits);
    },
  },
};
