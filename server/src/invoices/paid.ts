import { id, maybe, parseOrRefuse, sumMoney, type Invoice } from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import * as z from 'zod';
import { loadRows } from '../database/bulk.ts';
import { missingRecord } from '../sync/push/waiting.ts';
import type { OpContext } from '../sync/record-type.ts';
import { InvoiceEntity } from './invoice.entity.ts';

const namingInvoice = z.object({ invoiceId: maybe(id) });

/** The invoice that an op's payload names, if it names one. Its `paid` may be stale. */
export async function namedInvoice(op: OpContext): Promise<Invoice | null> {
  const { invoiceId } = parseOrRefuse(namingInvoice, op.payload);
  return invoiceId ? op.need(InvoiceEntity, invoiceId) : null;
}

/** The invoice as it stands, which nobody else can change until the transaction ends. */
export async function lockInvoice(manager: EntityManager, invoiceId: string): Promise<Invoice> {
  const [invoice] = await loadRows(manager, InvoiceEntity, [invoiceId], { lock: true });
  if (!invoice) throw missingRecord('invoice', invoiceId);
  return invoice;
}

/** The one way that a payment, a reversal or credit changes a locked invoice. */
export function paidMore(invoice: Invoice, delta: number): Partial<InvoiceEntity> {
  return {
    // The office may have accepted an imported figure below our own payments.
    paid: Math.max(0, sumMoney([invoice.paid, delta])),
    hasOwnPayments: true,
    updatedAt: new Date().toISOString(),
  };
}

export async function addToPaid(
  manager: EntityManager,
  invoice: Invoice,
  delta: number,
): Promise<void> {
  await manager.update(InvoiceEntity, invoice.id, paidMore(invoice, delta));
}
