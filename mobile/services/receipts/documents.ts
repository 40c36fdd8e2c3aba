import { lineTotal, type Company, type OrderLine, type Statement } from '@shelfround/domain';
import { t } from '@/locales';
import { keeperOf, type Collection } from '../entities/collections';
import type { OrderDetail } from '../entities/orders';
import type { WithProduct } from '../entities/products';
import type { ReturnSummary } from '../entities/returns';
import { receiptFormat, type Receipt, type ReceiptLine } from './receipt';

type Section = Receipt['sections'][number];

/** For whom, when and by whom. */
export function partiesSection(
  company: Company,
  customerName: string | null,
  at: string,
  authorName?: string | null,
): Section {
  return [
    customerName && { text: customerName, strong: true },
    { text: receiptFormat(company).moment(at) },
    authorName && { text: t('receipts.servedBy', { name: authorName }) },
  ];
}

export function linesSection(
  company: Company,
  lines: readonly WithProduct<OrderLine>[],
): ReceiptLine[] {
  const { money } = receiptFormat(company);
  return lines.flatMap((line) => [
    { text: line.product?.name ?? t('products.unknown') },
    { text: `${line.qty} x ${money(line.price)}`, value: money(lineTotal(line, company.digits)) },
  ]);
}

export function orderReceipt(company: Company, order: OrderDetail): Receipt {
  return {
    title: t('orders.one'),
    number: order.number,
    owner: { type: 'order', id: order.id },
    sections: [
      [order.status === 'cancelled' && { text: t('orders.statuses.cancelled'), strong: true }],
      partiesSection(company, order.customerName, order.orderedAt, order.authorName),
      linesSection(company, order.lines),
      [receiptFormat(company).total(order.total)],
      [order.note && { text: order.note }],
    ],
  };
}

export function collectionReceipt(company: Company, collection: Collection): Receipt {
  const { money, date, total } = receiptFormat(company);
  const { payments, chequeNumber, chequeDate } = collection;
  const keeper = keeperOf(collection);
  return {
    title: t('receipts.one'),
    number: collection.number,
    owner: keeper && { type: 'payment', id: keeper.id },
    sections: [
      partiesSection(
        company,
        collection.customerName,
        collection.receivedAt,
        collection.collectorName,
      ),
      payments.flatMap(({ invoiceId, invoiceNumber, amount, reversalReason, refunded }) => [
        {
          text: invoiceId
            ? t('invoices.numbered', { number: invoiceNumber ?? '' })
            : t('payments.onAccount'),
          value: money(amount),
        },
        reversalReason && {
          text: t(refunded ? 'payments.states.refunded' : 'payments.states.reversed'),
          strong: true,
        },
      ]) as Section,
      [
        total(collection.total),
        { text: t(`payments.methods.${collection.method}`), value: chequeNumber ?? undefined },
        chequeDate && { text: t('payments.chequeDate'), value: date(chequeDate) },
      ],
    ],
  };
}

export function returnReceipt(company: Company, goods: ReturnSummary): Receipt {
  return {
    title: t('returns.one'),
    number: goods.number,
    owner: { type: 'return', id: goods.id },
    sections: [
      partiesSection(company, goods.customerName, goods.returnedAt, goods.authorName),
      [
        { text: `${goods.qty} x ${goods.productName ?? t('products.unknown')}` },
        { text: t(`returns.reasons.${goods.reason}`) },
        goods.invoiceNumber && { text: t('invoices.numbered', { number: goods.invoiceNumber }) },
      ],
      [
        receiptFormat(company).total(goods.amount, t('returns.value')),
        { text: t(`returns.statuses.${goods.status}`) },
      ],
    ],
  };
}

export function statementReceipt(
  company: Company,
  customerName: string,
  now: string,
  statement: Statement,
): Receipt {
  const { money, date, total } = receiptFormat(company);
  return {
    title: t('statements.title'),
    sections: [
      partiesSection(company, customerName, now),
      [
        { text: t('statements.broughtForward'), value: money(statement.broughtForward) },
        ...statement.entries.flatMap(({ kind, number, at, amount }) => [
          { text: t(`statements.kinds.${kind}`, { number: number ?? '' }) },
          { text: date(at), value: money(amount) },
        ]),
      ],
      [total(statement.balance, t('customers.balance'))],
    ],
  };
}
