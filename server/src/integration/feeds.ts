import {
  answerSchema,
  creditUseSchema,
  customerSchema,
  deliverySchema,
  invoiceSchema,
  orderSchema,
  paymentReversalSchema,
  paymentSchema,
  productSchema,
  returnSchema,
  stockMoveSchema,
  visitSchema,
} from '@shelfround/domain';
import * as z from 'zod';

export const FEEDS = {
  customers: { recordType: 'customer', schema: customerSchema },
  products: { recordType: 'product', schema: productSchema },
  orders: { recordType: 'order', schema: orderSchema },
  deliveries: { recordType: 'delivery', schema: deliverySchema },
  invoices: { recordType: 'invoice', schema: invoiceSchema },
  payments: { recordType: 'payment', schema: paymentSchema },
  'payment-reversals': { recordType: 'paymentReversal', schema: paymentReversalSchema },
  'credit-uses': { recordType: 'creditUse', schema: creditUseSchema },
  returns: { recordType: 'return', schema: returnSchema },
  'stock-moves': { recordType: 'stockMove', schema: stockMoveSchema },
  visits: { recordType: 'visit', schema: visitSchema },
  answers: { recordType: 'answer', schema: answerSchema },
};
export type Feed = keyof typeof FEEDS;
export const FEED_NAMES = Object.keys(FEEDS) as Feed[];

/** `stockMoves` is `stock-moves`. */
export const feedSchema = z
  .string()
  .overwrite((name) => name.replace(/(?<=[a-z])(?=[A-Z])/g, '-').toLowerCase())
  .pipe(z.enum(FEED_NAMES));
