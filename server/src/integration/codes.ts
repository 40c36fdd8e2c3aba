import { orderLineSchema } from '@shelfround/domain';
import * as z from 'zod';
import { lookUp } from '../database/look-up.ts';
import { QUESTION_LABEL } from '../monitorings/question-label.ts';

type Addition = { name: string; sql: string; schema?: z.ZodType };

function withSkus(name: string, line: z.ZodObject): Addition {
  const sql = `(SELECT coalesce(jsonb_agg(line || jsonb_build_object('sku',
      (SELECT sku FROM product WHERE id = (line->>'productId')::uuid)) ORDER BY place), '[]')
    FROM jsonb_array_elements(r."${name}") WITH ORDINALITY AS given(line, place))`;
  return { name, sql, schema: z.array(line.extend({ sku: z.string() })) };
}

/** For each field that holds our ids, what another system knows those records by. The SQL is over `r`. */
export const CODES: Record<string, Addition> = {
  customerId: { name: 'customerCode', sql: lookUp('customer', 'code') },
  productId: { name: 'sku', sql: lookUp('product', 'sku') },
  invoiceId: { name: 'invoiceNumber', sql: lookUp('invoice', 'number') },
  orderId: { name: 'orderNumber', sql: lookUp('order', 'number') },
  paymentId: { name: 'paymentNumber', sql: lookUp('payment', 'number') },
  territoryId: { name: 'territoryCode', sql: lookUp('territory', 'code') },
  parentId: { name: 'parentCode', sql: lookUp('territory', 'code', 'parentId') },
  assortmentId: { name: 'assortmentName', sql: lookUp('assortment', 'name') },
  userId: { name: 'userLogin', sql: lookUp('user', 'login') },
  driverId: { name: 'driverLogin', sql: lookUp('user', 'login', 'driverId') },
  locationId: { name: 'locationCode', sql: lookUp('location', 'code') },
  vanId: { name: 'vanCode', sql: lookUp('location', 'code', 'vanId') },
  from: { name: 'fromCode', sql: lookUp('location', 'code', 'from') },
  to: { name: 'toCode', sql: lookUp('location', 'code', 'to') },
  questionId: { name: 'question', sql: QUESTION_LABEL },
  lines: withSkus('lines', orderLineSchema),
  deliveredLines: withSkus(
    'deliveredLines',
    orderLineSchema.pick({ productId: true }).extend({ qty: z.int() }),
  ),
};

export function codesOf({ shape }: { shape: object }): Addition[] {
  return Object.keys(shape).flatMap((field) => CODES[field] ?? []);
}
