import { Column, type EntityManager } from 'typeorm';
import { missingRecord } from '../sync/push/waiting.ts';
import type { DecisionEntity } from './decision.entity.ts';

const FLAGGED_TABLES = ['visit', 'order', 'delivery'];

/** An index with this condition holds only what still needs attention. */
export const HAS_UNSEEN_FLAGS = 'NOT "seenFlags" @> flags';

/** The flags that the office has acknowledged. A record that gains another needs attention again. */
export function SeenFlagsColumn(): PropertyDecorator {
  return Column('jsonb', { default: [], select: false });
}

/** After a restore, an acknowledgement can come back before its record, and must then wait. */
export async function markSeen(
  manager: EntityManager,
  { action, entity, recordId, reasons }: Omit<DecisionEntity, 'seal'>,
): Promise<void> {
  if (action !== 'acknowledge' || !FLAGGED_TABLES.includes(entity)) return;
  const [, affected] = await manager.query<[unknown, number]>(
    `UPDATE "${entity}" SET "seenFlags" = "seenFlags" || $2::jsonb WHERE id = $1`,
    [recordId, JSON.stringify(reasons)],
  );
  if (!affected) throw missingRecord(entity, recordId as string);
}
