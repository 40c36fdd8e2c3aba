import { checkInvoice, invoiceSchema } from '@shelfround/domain';
import { CUSTOMER_SCOPE, requireCustomer } from '../customers/customer-access.ts';
import type { RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { InvoiceEntity } from './invoice.entity.ts';

export const invoiceSync: RecordType<InvoiceEntity> = {
  name: 'invoice',
  entity: InvoiceEntity,
  schema: invoiceSchema,
  scopes: [CUSTOMER_SCOPE, userScope()],
  closedWhen: 'r.paid = r.amount',
  writes: {
    roles: { create: ['admin'] },
    createdOnce: true,
    serverFields: ({ caller }) => ({ userId: caller.id }),
    authorize: (invoice, op) => requireCustomer(op, invoice.customerId),
    apply(invoice) {
      checkInvoice(invoice);
      invoice.importedPaid = invoice.paid;
    },
  },
};
