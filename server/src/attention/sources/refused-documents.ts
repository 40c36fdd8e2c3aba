import { linesTotal, money, orderSchema, type Fields } from '@shelfround/domain';

type Document = {
  amountOf(payload: Fields, digits: number): unknown;
};

const withAmount: Document = { amountOf: ({ amount }) => amount };

/**
 * The entities that carry money or goods. Each refused one is an item of its own, with its amount.
 * Refused ops of any other entity are listed together by author, customer and cause.
 */
export const REFUSED_DOCUMENTS = new Map<string, Document>([
  ['creditUse', withAmount],
  ['delivery', { amountOf: () => null }],
  ['invoice', withAmount],
  [
    'order',
    {
      amountOf: ({ lines }, digits) =>
        linesTotal(orderSchema.shape.lines.safeParse(lines).data ?? [], digits),
    },
  ],
  ['payment', withAmount],
  ['paymentReversal', withAmount],
  ['return', withAmount],
]);

/** A refused payload may hold anything. */
export function refusedAmount(entity: string, payload: Fields, digits: number): number | null {
  return money.safeParse(REFUSED_DOCUMENTS.get(entity)?.amountOf(payload, digits)).data || null;
}
