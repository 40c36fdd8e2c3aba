import {
  checkCreditUse,
  creditSchema,
  creditUseSchema,
  money,
  openAmount,
  parseOrRefuse,
  SELLERS,
  type Credit,
  type CreditUse,
} from '@shelfround/domain';
import { CUSTOMER_SCOPE, requireCustomer } from '../customers/customer-access.ts';
import { lockInvoice, namedInvoice } from '../invoices/paid.ts';
import { timeOfWork } from '../sync/push/decide.ts';
import type { RecordType } from '../sync/record-type.ts';
import { lockCredit, moveCredit } from './credit-ledger.ts';
import { CreditUseEntity } from './credit-use.entity.ts';
import { CreditEntity } from './credit.entity.ts';

export const creditSync: RecordType<Credit> = {
  name: 'credit',
  entity: CreditEntity,
  schema: creditSchema,
  scopes: [CUSTOMER_SCOPE],
  closedWhen: 'r.amount = 0',
};

export const creditUseSync: RecordType<CreditUse> = {
  name: 'creditUse',
  entity: CreditUseEntity,
  schema: creditUseSchema,
  scopes: [CUSTOMER_SCOPE],
  pulledBy: SELLERS,
  closedWhen: 'true',
  writes: {
    roles: { create: SELLERS },
    createdOnce: true,
    serverFields: async (op) => ({
      userId: op.caller.id,
      customerId: (await namedInvoice(op))?.customerId,
      usedAt: timeOfWork(op, 'usedAt'),
    }),
    authorize: (use, op) => requireCustomer(op, use.customerId),
    async apply({ customerId, invoiceId, amount }, op) {
      const manager = await op.database();
      const unused = await lockCredit(manager, customerId);
      const invoice = await lockInvoice(manager, invoiceId);
      checkCreditUse(parseOrRefuse(money, amount), unused, openAmount(invoice));
      await moveCredit(manager, invoice, amount);
    },
  },
};
