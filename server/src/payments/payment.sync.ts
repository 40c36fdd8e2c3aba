import {
  checkPayment,
  decimalPlaces,
  openAmount,
  paymentSchema,
  SELLERS,
  type Payment,
} from '@shelfround/domain';
import { addCredit } from '../credit/credit-ledger.ts';
import { CUSTOMER_SCOPE, requireCustomer } from '../customers/customer-access.ts';
import { InvoiceEntity } from '../invoices/invoice.entity.ts';
import { namedInvoice, paidMore } from '../invoices/paid.ts';
import { companyOf } from '../settings/company.ts';
import { timeOfWork } from '../sync/push/decide.ts';
import type { RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { PaymentEntity } from './payment.entity.ts';

export const paymentSync: RecordType<Payment> = {
  name: 'payment',
  entity: PaymentEntity,
  schema: paymentSchema,
  scopes: [CUSTOMER_SCOPE, userScope()],
  pulledBy: SELLERS,
  closedWhen: 'true',
  writes: {
    roles: { create: SELLERS },
    createdOnce: true,
    serverFields: async (op) => ({
      userId: op.caller.id,
      customerId: (await namedInvoice(op))?.customerId ?? op.payload.customerId,
      collectionId: op.payload.collectionId ?? op.payload.id,
      receivedAt: timeOfWork(op, 'receivedAt'),
    }),
    async authorize(payment, op) {
      // A payment that is already taken must not come back refused, and so be settled again.
      if (op.stored?.userId !== op.caller.id) await requireCustomer(op, payment.customerId);
    },
    async apply({ invoiceId, customerId, amount }, op) {
      // The office settles the sum that was taken, even one that ends in part of a coin.
      const digits = op.overridden ? decimalPlaces(amount) : (await companyOf(op)).digits;
      const invoice = invoiceId ? await op.lock(InvoiceEntity, invoiceId) : null;
      checkPayment(amount, invoice && openAmount(invoice), digits);
      if (invoice) op.change(InvoiceEntity, { ...invoice, ...paidMore(invoice, amount) });
      else await addCredit(await op.database(), customerId, amount);
    },
  },
};
