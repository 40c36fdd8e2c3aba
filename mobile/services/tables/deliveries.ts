import {
  deliverySchema,
  type Delivery,
  type DeliveryStatus,
  type OrderLine,
  type Quantity,
} from '@shelfround/domain';
import { ne } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedTable } from '../core/syncedTable';
import { handoverColumns, placeColumns, recordColumns } from './columns';

export const deliveries = sqliteTable(
  'delivery',
  {
    ...recordColumns,
    ...placeColumns,
    ...handoverColumns,
    orderId: text().notNull(),
    driverId: text().notNull(),
    date: text().notNull(),
    position: integer().notNull(),
    customerId: text().notNull(),
    orderNumber: text(),
    lines: text({ mode: 'json' }).$type<OrderLine[]>().notNull(),
    status: text().$type<DeliveryStatus>().notNull(),
    deliveredLines: text({ mode: 'json' }).$type<Quantity[]>().notNull(),
    deliveredAt: text(),
    signatureId: text(),
    signerName: text().notNull(),
    reason: text().notNull(),
    calledOff: integer({ mode: 'boolean' }).notNull(),
    flags: text({ mode: 'json' }).$type<Delivery['flags']>().notNull(),
  },
  (table) => [
    index('delivery_round').on(table.driverId, table.date),
    index('delivery_customer').on(table.customerId),
    index('delivery_order').on(table.orderId),
  ],
);

export const deliveryType = syncedTable({
  name: 'delivery',
  schema: deliverySchema,
  table: deliveries,
  closedWhen: ne(deliveries.status, 'assigned'),
});
