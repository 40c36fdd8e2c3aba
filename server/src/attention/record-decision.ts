import type { EntityManager } from 'typeorm';
import { missingRecord } from '../sync/push/waiting.ts';
import { DecisionEntity } from './decision.entity.ts';

const FLAGGED_TABLES = ['visit', 'order', 'delivery'];

/** Keeps a decision, and marks the flags that it acknowledges as seen. */
export async function recordDecision(
  manager: EntityManager,
  decision: DecisionEntity,
): Promise<void> {
  await manager.insert(DecisionEntity, decision);
  const { action, entity, recordId, reasons } = decision;
  if (action !== 'acknowledge' || !FLAGGED_TABLES.includes(entity)) return;
  const [, affected] = await manager.query<[unknown, number]>(
    `UPDATE "${entity}" SET "seenFlags" = "seenFlags" || $2::jsonb WHERE id = $1`,
    [recordId, JSON.stringify(reasons)],
  );
  // After a restore, an acknowledgement can come back before its record, and must then wait.
  if (!affected) throw missingRecord(entity, recordId as string);
}
