import {
  checkMove,
  forbidden,
  holdsAVan,
  locationSchema,
  ROLES,
  STOCK_HISTORY_DAYS,
  STOCK_KEEPERS,
  stockItemSchema,
  stockMoveSchema,
  type StockItem,
  type StockLocation,
  type StockMove,
} from '@shelfround/domain';
import { Not } from 'typeorm';
import { cappedTime } from '../sync/push/decide.ts';
import type { OpContext, RecordType } from '../sync/record-type.ts';
import { COMPANY, idsAmong, roleScope, type Scope } from '../sync/scopes.ts';
import { UserEntity } from '../users/user.entity.ts';
import { LocationEntity } from './location.entity.ts';
import { moveStock, vanOf } from './move-stock.ts';
import { StockItemEntity } from './stock-item.entity.ts';
import { StockMoveEntity } from './stock-move.entity.ts';

/** Whoever holds the location now. A van's stock follows it from one holder to the next. */
function holderScope(column: string): Scope {
  return {
    sql: `SELECT 'user:' || l."userId" FROM location l WHERE l.id = r."${column}"`,
    isAmong: (scopes) =>
      `r."${column}" IN (SELECT id FROM location WHERE "userId" = ANY(${idsAmong('user', scopes)}))`,
    follows: { table: 'location', column },
  };
}

async function requireNoOtherVan(vanId: string, userId: string, op: OpContext): Promise<void> {
  const manager = await op.database();
  // Two admins may be giving out vans at once.
  await op.lock(UserEntity, userId);
  const held = await manager.findOneBy(LocationEntity, { userId, id: Not(vanId) });
  if (held) throw holdsAVan(held.name);
}

export const locationSync: RecordType<StockLocation> = {
  name: 'location',
  entity: LocationEntity,
  schema: locationSchema,
  scopes: [COMPANY],
  writes: {
    roles: { create: ['admin'], update: ['admin'], delete: ['admin'] },
    async apply(location, op) {
      if (location.kind !== 'van') location.userId = null;
      if (location.userId && location.userId !== op.stored?.userId)
        await requireNoOtherVan(location.id, location.userId, op);
    },
  },
};

export const stockItemSync: RecordType<StockItem> = {
  name: 'stockItem',
  entity: StockItemEntity,
  schema: stockItemSchema,
  scopes: [roleScope('warehouse'), holderScope('locationId')],
};

export const stockMoveSync: RecordType<StockMove> = {
  name: 'stockMove',
  entity: StockMoveEntity,
  schema: stockMoveSchema,
  scopes: [roleScope('warehouse'), holderScope('from'), holderScope('to')],
  closedWhen: 'true',
  keptDays: STOCK_HISTORY_DAYS,
  writes: {
    roles: { create: ROLES },
    createdOnce: true,
    serverFields: ({ caller, payload }) => ({
      userId: caller.id,
      movedAt: payload.movedAt ? cappedTime(payload, 'movedAt') : payload.updatedAt,
      source: null,
      sourceId: null,
    }),
    async authorize({ type, from }, op) {
      if (STOCK_KEEPERS.includes(op.caller.role)) return;
      if (type !== 'sale' || !from) throw forbidden('Only a clerk can move this stock.');
      await vanOf(op, from);
    },
    async apply(move, op) {
      checkMove(move);
      await moveStock(op, [move]);
    },
  },
};
