import { Refusal, type Fields } from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import { loadCaller } from '../../auth/caller.ts';
import { insertRows, isGiven, loadRows, upsertRows } from '../../database/bulk.ts';
import { pipelined } from '../../database/pipeline.ts';
import { AppliedOpEntity } from './applied-op.entity.ts';
import type { Job } from './op-context.ts';
import type { Verdict } from './op-runner.ts';
import { RefusedOpEntity } from './refused-op.entity.ts';
import { Waiting } from './waiting.ts';

/** The verdicts that stand: ops already taken, and refusals that the office has settled. */
export async function standingVerdicts(
  manager: EntityManager,
  opIds: string[],
): Promise<Map<string, Verdict>> {
  const verdicts = new Map<string, Verdict>();
  // Locked first, so that an op which the office is applying right now is then found as taken.
  const [refused, applied] = await Promise.all([
    loadRows(manager, RefusedOpEntity, opIds, { lock: true }),
    loadRows(manager, AppliedOpEntity, opIds),
  ]);
  for (const { id, status, outcome } of refused) {
    if (status !== 'open')
      verdicts.set(id, new Refusal('settled', outcome ?? 'The office has settled this.', 409));
  }
  for (const { id, touched } of applied) verdicts.set(id, { touched, provided: [] });
  return verdicts;
}

export async function recordVerdicts(
  manager: EntityManager,
  verdicts: Map<Job, Verdict>,
): Promise<void> {
  const updatedAt = new Date().toISOString();
  const applied: Pick<AppliedOpEntity, 'id' | 'touched'>[] = [];
  const refused: Partial<RefusedOpEntity>[] = [];
  for (const [{ op, caller }, verdict] of verdicts) {
    if (verdict instanceof Refusal) {
      const { code, message } = verdict;
      const waitsFor = verdict instanceof Waiting ? verdict.key : null;
      refused.push({
        ...op,
        payload: JSON.stringify(op.payload),
        userId: caller.id,
        code,
        message,
        waitsFor,
        updatedAt,
      });
    } else {
      applied.push({ id: op.id, touched: verdict.touched });
    }
  }
  await pipelined([
    insertRows(manager, AppliedOpEntity, applied),
    upsertRows(manager, RefusedOpEntity, refused),
    manager.query(
      `UPDATE refused_op r SET status = 'applied', "updatedAt" = $2
       WHERE ${isGiven(manager.dataSource.getMetadata(RefusedOpEntity))}`,
      [JSON.stringify(applied.map(({ id }) => id)), updatedAt],
    ),
  ]);
}

/** Refused ops that are still open, locked and in their first order, each in its author's name. */
export async function openRefusals(
  manager: EntityManager,
  keys: string[],
  { by = 'id', where = 'true' } = {},
): Promise<Job[]> {
  const rows = await loadRows(manager, RefusedOpEntity, keys, {
    by,
    where: `${where} AND r.status = 'open'`,
    lock: true,
  });
  rows.sort((a, b) => Number(a.position) - Number(b.position));
  const jobs: Job[] = [];
  for (const { id, entity, op, payload, userId } of rows) {
    const caller = await loadCaller(manager, userId);
    if (caller)
      jobs.push({ caller, op: { id, entity, op, payload: JSON.parse(payload) as Fields } });
  }
  return jobs;
}
