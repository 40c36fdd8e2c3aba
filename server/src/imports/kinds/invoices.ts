import { invoiceSchema, money, type Fields, type ImportField } from '@shelfround/domain';
import * as z from 'zod';
import { InvoiceEntity } from '../../invoices/invoice.entity.ts';
import { RowFault } from '../faults.ts';
import type { Kind, Values } from './kind.ts';
import { CUSTOMER_FIELD } from './references.ts';

/** Their `paid` is taken until the invoice has a payment of ours. From then on ours stands. */
function composePaid({ paid: theirs }: Values, stored: InvoiceEntity | undefined): Fields {
  if (typeof theirs !== 'number') return {};
  if (!stored?.hasOwnPayments) return { paid: theirs, importedPaid: theirs };
  const isNews = theirs !== stored.importedPaid;
  return {
    paid: stored.paid,
    importedPaid: theirs,
    isDisputed: theirs !== stored.paid && (isNews || stored.isDisputed),
  };
}

function check({ amount, paid, customerId }: Values, stored: InvoiceEntity | undefined): void {
  if (Number(paid) < 0) throw new RowFault('paid', `${paid} is too low. The least is 0.`);
  const total = Number(amount ?? stored?.amount);
  if (total >= 0 && Number(paid) > total)
    throw new RowFault('paid', `${paid} is more than the invoice's amount, ${total}.`);
  if (!stored) return;
  if ((stored.hasOwnPayments || typeof paid !== 'number') && stored.paid > total)
    throw new RowFault('amount', `${total} is below the ${stored.paid} already paid.`);
  if (stored.hasOwnPayments && customerId && customerId !== stored.customerId)
    throw new RowFault(
      'customerId',
      'This invoice has payments, so it cannot move to another customer.',
    );
}

export const invoices: Kind<InvoiceEntity, ImportField<'invoices'>> = {
  entity: InvoiceEntity,
  schema: invoiceSchema.extend({
    importedPaid: money.default(0),
    isDisputed: z.boolean().default(false),
  }),
  key: 'number',
  identifiedBy: ['number'],
  fields: {
    number: {
      type: 'code',
      headings: [
        /^(inv|invoice|document|doc|bill)(number|num|no|nr|#)$/,
        /^invoice(id|ref|reference)?$/,
        /^(num|no|nr|reference|ref)$/,
      ],
    },
    customerId: CUSTOMER_FIELD,
    amount: {
      type: 'number',
      headings: [/^(invoice|gross|grand|total|original)(amount|total|value)$/, /^(total|gross)$/],
    },
    paid: {
      type: 'number',
      headings: [/^((invoice)?amountpaid|paidamount|paidtodate|totalpaid|payments?|received)$/],
      keepsWhenEmpty: true,
    },
    issueDate: {
      type: 'date',
      headings: [/^((invoice|inv|document|doc)date|issued(on)?|dateissued)$/, /^date$/],
    },
    dueDate: {
      type: 'date',
      headings: [/^(payment)?(due(on|by|date)?|datedue|payby)$/],
      keepsWhenEmpty: true,
    },
  },
  compose(values, stored) {
    check(values, stored);
    return composePaid(values, stored);
  },
};
