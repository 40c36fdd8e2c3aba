import {
  checkCustomerDeletable,
  CUSTOMER_CREATORS,
  customerSchema,
  isOffice,
  OFFICE,
  type Customer,
} from '@shelfround/domain';
import { InvoiceEntity } from '../invoices/invoice.entity.ts';
import type { RecordType } from '../sync/record-type.ts';
import { territoryScope } from '../sync/scopes.ts';
import { requireTerritory } from './customer-access.ts';
import { CustomerEntity } from './customer.entity.ts';

export const customerSync: RecordType<Customer> = {
  name: 'customer',
  entity: CustomerEntity,
  schema: customerSchema,
  scopes: [territoryScope()],
  writes: {
    roles: { create: CUSTOMER_CREATORS, update: OFFICE, delete: OFFICE },
    serverFields: ({ caller }) =>
      isOffice(caller) ? {} : { creditLimit: null, paymentTermsDays: 0, deleted: false },
    authorize: (customer, op) => requireTerritory(op, customer),
    async apply(customer, op) {
      if (!customer.deleted || op.stored?.deleted !== false) return;
      const manager = await op.database();
      checkCustomerDeletable(await manager.findBy(InvoiceEntity, { customerId: customer.id }));
    },
  },
};
