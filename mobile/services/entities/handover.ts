import {
  handoverInvoice,
  handoverMoves,
  type Handover,
  type HandoverFields,
  type StockMove,
} from '@shelfround/domain';
import { dayOf } from '@/utils/days';
import { getRecord, type Expected } from '../core/outbox/records';
import { nextNumber, type Store } from '../core/store';
import { customerType } from '../tables/customers';
import { invoiceType } from '../tables/invoices';
import { stockMoveType } from '../tables/stock';
import { findVan } from './locations';
import { getCompany } from './settings';

export function expectMoves(moves: StockMove[]): Expected[] {
  return moves.map((move) => ({ type: stockMoveType, id: move.id, patch: move }));
}

/** Numbers the invoice, and gives the rows to show at once, so that cash on delivery works offline. */
export async function prepareHandover(
  tx: Store,
  customerId: string,
  goods: Pick<Handover, 'source' | 'id' | 'orderId' | 'lines' | 'at'>,
): Promise<{ fields: HandoverFields; expected: Expected[] }> {
  const company = await getCompany(tx);
  const isInvoiced = company.invoicing === 'app';
  const fields = {
    vanId: (await findVan(tx))?.id ?? null,
    invoiceId: isInvoiced ? tx.newId() : null,
    invoiceNumber: isInvoiced ? await nextNumber(tx, 'I') : null,
    invoiceDate: isInvoiced ? dayOf(goods.at) : null,
  };
  const handover = { ...goods, ...fields, userId: tx.userId };
  const invoice = handoverInvoice(handover, await getRecord(tx, customerType, customerId), company);

  const expected = expectMoves(handoverMoves(handover));
  if (invoice) expected.push({ type: invoiceType, id: invoice.id, patch: invoice });
  return { fields, expected };
}
