import { InvoiceEntity } from '../../invoices/invoice.entity.ts';
import { selectWaiting, type AttentionSource } from '../source.ts';

/** Invoices for which another system gave a `paid` that is neither ours nor its own last one. */
export const disputedInvoices: AttentionSource = {
  async list(desk, id) {
    const invoices = await selectWaiting(
      desk,
      InvoiceEntity,
      'r."isDisputed" AND r."importedPaid" <> r.paid',
      id,
    ).getMany();
    return invoices.map(({ importedPaid = 0, ...invoice }) => ({
      id: invoice.id,
      entity: 'invoice',
      recordId: invoice.id,
      at: invoice.updatedAt,
      userId: null,
      customerId: invoice.customerId,
      label: invoice.number,
      amount: invoice.amount,
      reasons: [{ code: 'paid_differs', amounts: { ours: invoice.paid, imported: importedPaid } }],
      actions: ['keep_ours', 'take_imported'],
    }));
  },
  async carryOut({ manager }, { id }, { action }) {
    await manager.update(InvoiceEntity, id, {
      ...(action === 'take_imported' && { paid: () => '"importedPaid"' }),
      isDisputed: false,
      updatedAt: new Date().toISOString(),
    });
    return [];
  },
};
