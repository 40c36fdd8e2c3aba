import type { AttentionKind } from '@shelfround/domain';
import type { AttentionSource } from '../source.ts';
import { disputedInvoices } from './disputed-invoices.ts';
import { flaggedOrders } from './flagged-orders.ts';
import { flaggedVisits } from './flagged-visits.ts';
import { pendingReturns } from './pending-returns.ts';
import { refusedWork } from './refused-work.ts';
import { flaggedDeliveries } from './flagged-deliveries.ts';

export const SOURCES: Record<AttentionKind, AttentionSource> = {
  refused: refusedWork,
  order: flaggedOrders,
  return: pendingReturns,
  invoice: disputedInvoices,
  visit: flaggedVisits,
  delivery: flaggedDeliveries,
};
