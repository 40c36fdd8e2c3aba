import {
  checkCustomerDeletable,
  CUSTOMER_CREATORS,
  customerSchema,
  forbidden,
  hasPin,
  isOffice,
  OFFICE,
  SELLERS,
  type Customer,
} from '@shelfround/domain';
import { InvoiceEntity } from '../invoices/invoice.entity.ts';
import type { RecordType } from '../sync/record-type.ts';
import { territoryScope } from '../sync/scopes.ts';
import { requireTerritory } from './customer-access.ts';
import { CustomerEntity } from './customer.entity.ts';

const PIN_FIELDS = ['id', 'updatedAt', 'lat', 'lng'];

export const customerSync: RecordType<Customer> = {
  name: 'customer',
  entity: CustomerEntity,
  schema: customerSchema,
  scopes: [territoryScope()],
  writes: {
    roles: { create: CUSTOMER_CREATORS, update: SELLERS, delete: OFFICE },
    serverFields({ caller, payload, stored }) {
      if (isOffice(caller)) return {};
      if (!stored) return { creditLimit: null, paymentTermsDays: 0, deleted: false };
      // A field user's one edit is to set a missing pin. It neither beats nor loses to other edits.
      if (Object.keys(payload).some((field) => !PIN_FIELDS.includes(field))) throw forbidden();
      return hasPin(stored) ? { ...stored } : { updatedAt: stored.updatedAt };
    },
    authorize: (customer, op) => requireTerritory(op, customer),
    async apply(customer, op) {
      if (!customer.deleted || op.stored?.deleted !== false) return;
      const manager = await op.database();
      checkCustomerDeletable(await manager.findBy(InvoiceEntity, { customerId: customer.id }));
    },
  },
};
