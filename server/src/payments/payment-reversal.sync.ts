import {
  OFFICE,
  parseOrRefuse,
  paymentReversalSchema,
  reversalIdOf,
  SELLERS,
  type PaymentReversal,
} from '@shelfround/domain';
import { takeCreditBack } from '../credit/credit-ledger.ts';
import { CUSTOMER_SCOPE, requireCustomer } from '../customers/customer-access.ts';
import { addToPaid, lockInvoice } from '../invoices/paid.ts';
import { timeOfWork } from '../sync/push/decide.ts';
import type { RecordType } from '../sync/record-type.ts';
import type { Scope } from '../sync/scopes.ts';
import { PaymentReversalEntity } from './payment-reversal.entity.ts';
import { PaymentEntity } from './payment.entity.ts';

const namingPayment = paymentReversalSchema.pick({ paymentId: true });

const COLLECTOR_SCOPE: Scope = {
  sql: `SELECT 'user:' || p."userId" FROM payment p WHERE p.id = r."paymentId"`,
};

export const paymentReversalSync: RecordType<PaymentReversal> = {
  name: 'paymentReversal',
  entity: PaymentReversalEntity,
  schema: paymentReversalSchema,
  scopes: [CUSTOMER_SCOPE, COLLECTOR_SCOPE],
  pulledBy: SELLERS,
  closedWhen: 'true',
  writes: {
    roles: { create: OFFICE },
    createdOnce: true,
    idOf: (payload) => reversalIdOf(parseOrRefuse(namingPayment, payload).paymentId),
    async serverFields(op) {
      const { paymentId } = parseOrRefuse(namingPayment, op.payload);
      const { customerId, invoiceId, amount } = await op.need(PaymentEntity, paymentId);
      const reversedAt = timeOfWork(op, 'reversedAt');
      return { customerId, invoiceId, amount, reversedAt, userId: op.caller.id };
    },
    authorize: (reversal, op) => requireCustomer(op, reversal.customerId),
    async apply(reversal, op) {
      const manager = await op.database();
      if (!reversal.invoiceId) return takeCreditBack(manager, reversal);
      await addToPaid(manager, await lockInvoice(manager, reversal.invoiceId), -reversal.amount);
    },
  },
};
