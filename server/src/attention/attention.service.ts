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
import { DecisionEntity } from './decision.entity.ts';
import { SealsService } from './seals.service.ts';
import type { Found } from './source.ts';
import { SOURCES } from './sources/index.ts';

async function withNames(
  manager: EntityManager,
  kind: AttentionKind,
  found: Found[],
): Promise<AttentionItem[]> {
  const rows = await manager.query<{ id: string; name: string }[]>(
    'SELECT id, name FROM "user" WHERE id = ANY($1) UNION ALL SELECT id, name FROM customer WHERE id = ANY($2)',
    [found.map(({ userId }) => userId), found.map(({ customerId }) => customerId)],
  );
  const names = new Map<string | null, string>(rows.map(({ id, name }) => [id, name]));
  return found.map(
    ({
      id,
      entity,
      recordId,
      count = 1,
      at,
      userId,
      customerId,
      label,
      amount,
      reasons,
      actions,
    }) => ({
      ...{
        kind,
        id,
        entity,
        recordId,
        count,
        at,
        userId,
        customerId,
        label,
        amount,
        reasons,
        actions,
      },
      userName: names.get(userId) ?? null,
      customerName: names.get(customerId) ?? null,
    }),
  );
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
    const lists: AttentionItem[][] = [];
    for (const kind of ATTENTION_KINDS) {
      const found = await SOURCES[kind].list({ manager, caller, types: this.types });
      lists.push(
        await withNames(
          manager,
          kind,
          found.sort((a, b) => Date.parse(b.at) - Date.parse(a.at)),
        ),
      );
    }
    return lists.flat();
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

      const [named] = await withNames(manager, kind, [item]);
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
      await manager.insert(DecisionEntity, { ...decision, seal });
      return jobs;
    });
  }
}
