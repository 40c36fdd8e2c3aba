import * as z from 'zod';
import { day, id, requiredText } from './fields.ts';

/** These are exported as they stand now. */
export const LIST_EXPORTS = ['customers', 'products', 'stock'] as const;
/** These can be limited to a period. */
export const DATED_EXPORTS = [
  'orders',
  'invoices',
  'payments',
  'returns',
  'visits',
  'answers',
] as const;

export const EXPORT_KINDS = [...LIST_EXPORTS, ...DATED_EXPORTS] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const exportFiltersSchema = z
  .object({
    /** The first and last day, in the company's time zone. */
    from: day,
    to: day,
    customerId: id,
    userId: id,
    locationId: id,
    status: requiredText(32),
  })
  .partial();
export type ExportFilters = z.infer<typeof exportFiltersSchema>;
