import { randomUUID } from 'node:crypto';
import type { AttentionItem, Fields, OpKind, Ruling } from '@shelfround/domain';
import type { EntityManager, ObjectLiteral, ObjectType, SelectQueryBuilder } from 'typeorm';
import type { Caller } from '../auth/caller.ts';
import type { Job } from '../sync/push/op-context.ts';
import type { RecordTypes } from '../sync/record-types.ts';

const MAX_ITEMS_OF_A_KIND = 500;

/** Who is asking, and through which transaction. */
export type Desk = { manager: EntityManager; caller: Caller; types: RecordTypes };

export type Found = Omit<AttentionItem, 'kind' | 'count' | 'userName' | 'customerName'> & {
  count?: number;
};

/** One kind of item under Needs attention. */
export type AttentionSource<Item extends Found = Found> = {
  /** What waits for this caller. Given an id, only that item is needed. */
  list(desk: Desk, id?: string): Promise<Item[]>;
  /** Carries out one of the item's own actions. The ops that it gives commit with it, or nothing does. */
  carryOut?(desk: Desk, item: Item, ruling: Ruling): Job[] | Promise<Job[]>;
};

/** The latest records `r` of the caller's customers for which the condition holds. */
export function selectWaiting<T extends ObjectLiteral>(
  { manager, caller }: Desk,
  entity: ObjectType<T>,
  condition: string,
  id?: string,
): SelectQueryBuilder<T> {
  const query = manager
    .createQueryBuilder(entity, 'r')
    .where(`(${condition})`)
    .orderBy('r.updatedAt', 'DESC')
    .limit(MAX_ITEMS_OF_A_KIND);
  if (id) query.andWhere('r.id = :id', { id });
  if (caller.role === 'admin') return query;
  return query.andWhere(
    'r."customerId" IN (SELECT id FROM customer WHERE "territoryId" = ANY(:territoryIds))',
    {
      territoryIds: caller.territoryIds,
    },
  );
}

/** An op in the decider's own name. */
export function ownJob({ caller }: Desk, entity: string, op: OpKind, payload: Fields): Job {
  return { caller, overriddenBy: caller, op: { id: randomUUID(), entity, op, payload } };
}
