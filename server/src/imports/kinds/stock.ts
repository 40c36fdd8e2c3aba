import { randomUUID } from 'node:crypto';
import {
  deltaAt,
  makeMove,
  stockFigure,
  stockItemId,
  stockItemSchema,
  type ImportField,
  type StockItem,
} from '@shelfround/domain';
import { loadRows } from '../../database/bulk.ts';
import { moveStock } from '../../stock/move-stock.ts';
import { StockItemEntity } from '../../stock/stock-item.entity.ts';
import { identifyBy, needed } from '../upsert/identify.ts';
import type { Kind } from './kind.ts';
import { LOCATION, PRODUCT_FIELD } from './references.ts';

/** A row is a count of one product at one location. */
export const stock: Kind<Omit<StockItem, 'countedAt'>, ImportField<'stock'>> = {
  entity: StockItemEntity,
  schema: stockItemSchema.omit({ countedAt: true }).extend({ qty: stockFigure }),
  key: 'productId',
  identifiedBy: ['productId'],
  fields: {
    locationId: {
      type: 'code',
      headings: [
        /^(location|warehouse|depot|van)(code|number|no|id)$/,
        /^(location|warehouse|depot|van)(name)?$/,
      ],
      refersTo: LOCATION,
    },
    productId: PRODUCT_FIELD,
    qty: {
      type: 'number',
      headings: [
        /^(opening|counted|stock)?(qty|quantity)$/,
        /^(qty|quantity|units|stock)?(onhand|instock)$/,
        /^((opening)?(stock|balance)|count|counted)$/,
      ],
    },
  },
  identify: (_, rows) =>
    identifyBy(rows, (values) =>
      stockItemId(needed(values, 'locationId'), needed(values, 'productId')),
    ),
  // A row is compared with the figure last imported, not with the level. Otherwise the same file,
  // sent again, would bring back the goods that have left since.
  load: (manager, ids) =>
    manager.query(
      `SELECT DISTINCT ON (r.id) r.id, r."locationId", r."productId", m.counted AS qty
       FROM stock_item r LEFT JOIN stock_move m ON m."sourceId" = r.id AND m.source = 'import'
       WHERE r.id = ANY($1) ORDER BY r.id, m."movedAt" DESC`,
      [ids],
    ),
  async save(manager, changes, { userId, provides }) {
    const levels = await loadRows(
      manager,
      StockItemEntity,
      changes.map(({ record }) => record.id),
      { lock: true },
    );
    const booked = new Map(levels.map(({ id, qty }) => [id, qty]));
    const counts = changes.map(({ record: { id, locationId, productId, qty, updatedAt } }) =>
      makeMove({
        ...deltaAt(locationId, qty - (booked.get(id) ?? 0)),
        id: randomUUID(),
        type: 'count',
        counted: qty,
        productId,
        userId,
        movedAt: updatedAt,
        source: 'import',
        sourceId: id,
      }),
    );
    await moveStock({ database: async () => manager, provides }, counts);
  },
};
