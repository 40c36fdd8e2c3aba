import { checkInvoice, invoiceSchema, type Invoice } from '@shelfround/domain';
import { CUSTOMER_SCOPE, requireCustomer } from '../customers/customer-access.ts';
import type { RecordType } from '../sync/record-type.ts';
import { InvoiceEntity } from './invoice.entity.ts';

export const invoiceSync: RecordType<Invoice> = {
  name: 'invoice',
  entity: InvoiceEntity,
  schema: invoiceSchema,
  scopes: [CUSTOMER_SCOPE],
  closedWhen: 'r.paid = r.amount',
  writes: {
    roles: { create: ['admin'] },
    createdOnce: true,
    authorize: (invoice, op) => requireCustomer(op, invoice.customerId),
    apply: checkInvoice,
  },
};
