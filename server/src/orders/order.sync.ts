import {
  handoverSchema,
  isOffice,
  linesTotal,
  mayCancelOrder,
  ORDER_STATUSES,
  orderSchema,
  parseOrRefuse,
  Refusal,
  SELLERS,
  type Order,
} from '@shelfround/domain';
import { CUSTOMER_SCOPE, requireCustomer, requireOwner } from '../customers/customer-access.ts';
import { CustomerEntity } from '../customers/customer.entity.ts';
import { confirmationOf } from '../deliveries/dispatch.ts';
import { companyOf } from '../settings/company.ts';
import { timeOfWork } from '../sync/push/decide.ts';
import type { OpContext, RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { moveOrder } from './move-order.ts';
import { checkListed, flagsOf } from './order-review.ts';
import { OrderEntity } from './order.entity.ts';
import { sellFromVan } from '../deliveries/hand-over.ts';

const withTotal = orderSchema.pick({ total: true });

async function receive(order: Order, op: OpContext): Promise<void> {
  if (op.payload.status === 'draft')
    throw new Refusal('draft_order', 'A draft stays on its phone until it is submitted.');
  const customer = await op.need(CustomerEntity, order.customerId);
  await checkListed(order, customer, op);
  order.total = linesTotal(order.lines, (await companyOf(op)).digits);
  parseOrRefuse(withTotal, order);
  order.flags = await flagsOf(order, customer, op);
  order.history = [{ status: 'submitted', at: new Date().toISOString(), userId: order.userId }];
  if (order.vanId) await sellFromVan(order, op);
  else Object.assign(order, handoverSchema.parse({}));
}

async function changeStatus(order: Order, stored: Order, op: OpContext): Promise<void> {
  const { caller, payload } = op;
  const { status } = order;
  if (status === stored.status) return;
  if (status === 'cancelled' && !mayCancelOrder(caller, stored.status))
    throw new Refusal(
      'order_confirmed',
      'The order is confirmed. Ask a supervisor to cancel it.',
      409,
    );
  const event = { status, at: payload.updatedAt, userId: caller.id };
  Object.assign(order, await moveOrder(stored, event, () => op.database()));
  if (status === 'confirmed') op.provides(confirmationOf(order.id));
}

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
    serverFields(op) {
      const { caller, payload, stored } = op;
      if (!stored) {
        const orderedAt = timeOfWork(op, 'orderedAt');
        return {
          userId: caller.id,
          status: 'submitted',
          total: 0,
          deliveredTotal: null,
          flags: [],
          history: [],
          orderedAt,
        };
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
    apply: (order, op) => (op.stored ? changeStatus(order, op.stored, op) : receive(order, op)),
  },
};
