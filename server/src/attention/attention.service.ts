import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  ATTENTION_KINDS,
  Refusal,
  type AttentionItem,
  type AttentionKind,
  type Ruling,
} from '@shelfround/domain';
import { DataSource, type EntityManager } from 'typeorm';
import type { Caller } from '../auth/caller.ts';
import { OpsService } from '../sync/push/ops.service.ts';
import { RecordTypes } from '../sync/record-types.ts';
import { recordDecision } from './record-decision.ts';
import { SealsService } from './seals.service.ts';
import type { Found } from './source.ts';
import { SOURCES } from './sources/index.ts';

async function withNames(
  manager: EntityManager,
  found: (Found & { kind: AttentionKind })[],
): Promise<AttentionItem[]> {
  const rows = await manager.query<{ id: string; name: string }[]>(
    'SELECT id, name FROM "user" WHERE id = ANY($1) UNION ALL SELECT id, name FROM customer WHERE id = ANY($2)',
    [
      [...new Set(found.map(({ userId }) => userId))],
      [...new Set(found.map(({ customerId }) => customerId))],
    ],
  );
  const names = new Map<string | null, string>(rows.map(({ id, name }) => [id, name]));
  return found.map((item) => ({
    kind: item.kind,
    id: item.id,
    entity: item.entity,
    recordId: item.recordId,
    count: item.count ?? 1,
    at: item.at,
    userId: item.userId,
    customerId: item.customerId,
    label: item.label,
    amount: item.amount,
    reasons: item.reasons,
    actions: item.actions,
    userName: names.get(item.userId) ?? null,
    customerName: names.get(item.customerId) ?? null,
  }));
}

@Injectable()
export class AttentionService {
  constructor(
    private readonly database: DataSource,
    private readonly ops: OpsService,
    private readonly types: RecordTypes,
    private readonly seals: SealsService,
  ) {}

  /** Kind by kind, each newest first. */
  async list(caller: Caller): Promise<AttentionItem[]> {
    const { manager } = this.database;
    const lists = ATTENTION_KINDS.map(async (kind) =>
      (await SOURCES[kind].list({ manager, caller, types: this.types }))
        .sort((a, b) => Date.parse(b.at) - Date.parse(a.at))
        .map((found) => ({ ...found, kind })),
    );
    return withNames(manager, (await Promise.all(lists)).flat());
  }

  decide(caller: Caller, kind: AttentionKind, id: string, ruling: Ruling): Promise<void> {
    return this.ops.applyTogether(async (manager) => {
      // Of two supervisors deciding at once, the second waits here and then finds the item gone.
      await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [id]);
      const desk = { manager, caller, types: this.types };
      const item = (await SOURCES[kind].list(desk, id)).find((found) => found.id === id);
      if (!item) throw new Refusal('decided', 'This no longer needs a decision.', 409);
      if (!item.actions.includes(ruling.action))
        throw new Refusal('invalid', `The action must be one of: ${item.actions.join(', ')}.`, 400);

      const [named] = await withNames(manager, [{ ...item, kind }]);
      const decision = {
        id: randomUUID(),
        updatedAt: new Date().toISOString(),
        userId: item.userId,
        deciderId: caller.id,
        entity: item.entity,
        recordId: item.recordId,
        // An author refused for a customer's territory may never have been allowed its name.
        label: [item.label, kind !== 'refused' && named?.customerName].filter(Boolean).join(' · '),
        amount: item.amount,
        action: ruling.action,
        note: ruling.note,
        reasons: item.reasons.map(({ code }) => code),
      };
      const jobs = (await SOURCES[kind].carryOut?.(desk, item, ruling)) ?? [];
      // The other actions write rows of their own, which a seal does not hold.
      const isRepeatable = jobs.length > 0 || ruling.action === 'acknowledge';
      const seal = isRepeatable ? await this.seals.seal(decision, jobs) : '';
      await recordDecision(manager, { ...decision, seal });
      return jobs;
    });
  }
}
