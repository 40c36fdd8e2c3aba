import { customerSchema, type Customer, type ImportField } from '@shelfround/domain';
import { CustomerEntity } from '../../customers/customer.entity.ts';
import { customerCodeFinder } from './customer-codes.ts';
import { composeAddress, composeContacts, composePin } from './customer-parts.ts';
import type { Kind } from './kind.ts';
import { ASSORTMENT, TERRITORY } from './references.ts';

export const customers: Kind<Customer, ImportField<'customers'>> = {
  entity: CustomerEntity,
  schema: customerSchema,
  key: 'code',
  identifiedBy: ['code', 'name'],
  fields: {
    code: {
      type: 'code',
      headings: [
        /^(cust|customer|client|store|shop|outlet|account)code$/,
        /^(cust|customer|client|store|shop|outlet)(number|num|no|nr|#)$/,
        /^(cust|customer|client|store|shop|outlet|account)id$/,
      ],
    },
    name: {
      type: 'text',
      headings: [
        /^(cust|customer|client|store|shop|outlet)name$/,
        /^(company|account|business)name$/,
        /^(customer|client|store|shop|outlet|company)$/,
      ],
    },
    address: {
      type: 'text',
      headings: [/^(street|store|customer|delivery|full)?addr(ess)?(line)?1?$/, /^street$/],
    },
    city: { type: 'text', headings: [/^(str|store|customer)?(city|town)$/], partOf: 'address' },
    postcode: { type: 'text', headings: [/^(postalcode|zip|zipcode)$/], partOf: 'address' },
    lat: { type: 'coordinate', headings: [/^(gps)?lat(itude)?$/] },
    lng: { type: 'coordinate', headings: [/^(gps)?(lng|lon|long|longitude)$/] },
    territoryId: {
      type: 'code',
      headings: [/^territorycode$/, /^(sales)?territory(name)?$/],
      keepsWhenEmpty: true,
      refersTo: TERRITORY,
    },
    assortmentId: {
      type: 'text',
      headings: [/^assortment(name)?$/],
      keepsWhenEmpty: true,
      refersTo: ASSORTMENT,
    },
    creditLimit: { type: 'number', headings: [] },
    paymentTermsDays: { type: 'number', headings: [/^(payment|terms?|credit)days$/] },
    contactName: { type: 'text', headings: [/^contact(person)?$/], partOf: 'contacts' },
    contactPhone: {
      type: 'code',
      headings: [/^(phone|telephone|tel)(number|no)?$/, /^(mobile|cell)(phone|number)?$/],
      partOf: 'contacts',
    },
    contactEmail: { type: 'text', headings: [/^email(address)?$/], partOf: 'contacts' },
  },
  keyFinder: customerCodeFinder,
  compose: (values, stored) => ({
    address: composeAddress(values, stored),
    contacts: composeContacts(values, stored),
    ...composePin(values, stored),
  }),
};
