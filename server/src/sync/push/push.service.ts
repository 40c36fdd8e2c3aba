import { Injectable, Logger } from '@nestjs/common';
import {
  chunks,
  groupBy,
  MAX_NESTING,
  opSchema,
  Refusal,
  type Fields,
  type Op,
  type OpResult,
  type PushReply,
  type PushRequest,
  type RecordSet,
} from '@shelfround/domain';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import type { Caller } from '../../auth/caller.ts';
import { SyncClockEntity } from '../log/sync-clock.entity.ts';
import { RecordTypes } from '../record-types.ts';
import { loadVisible } from '../visibility.ts';
import type { Verdict } from './op-runner.ts';
import { OpsService } from './ops.service.ts';

/** Bounds how long a push holds its row locks. */
const OPS_PER_TRANSACTION = 500;

const TRY_AGAIN = {
  status: 503,
  code: 'try_again',
  message: 'The server could not take this just now.',
};
const MALFORMED = {
  status: 400,
  code: 'invalid',
  message: `An op needs a UUID id, an entity, an op and a payload at most ${MAX_NESTING} levels deep.`,
};
const withSentId = z.object({ id: z.string() }).catch({ id: '' });

@Injectable()
export class PushService {
  private readonly logger = new Logger('Push');

  constructor(
    private readonly database: DataSource,
    private readonly ops: OpsService,
    private readonly types: RecordTypes,
  ) {}

  async push(caller: Caller, request: PushRequest): Promise<PushReply> {
    if (request.epoch) await this.checkEpoch(request.epoch);
    const parsed = request.ops.map((sent) => opSchema.safeParse(sent).data);
    const verdicts = await this.applyInOrder(
      caller,
      parsed.filter((op) => op !== undefined),
    );
    const records = await this.loadTouched(caller, [...verdicts.values()]);

    const results = parsed.map((op, index): OpResult => {
      const { id } = withSentId.parse(request.ops[index]);
      const verdict = op && verdicts.get(op.id);
      if (!verdict) return { id, ...(op ? TRY_AGAIN : MALFORMED) };
      if (verdict instanceof Refusal)
        return { id, status: verdict.status, code: verdict.code, message: verdict.message };

      const own: RecordSet = {};
      for (const [entity, recordId] of verdict.touched) {
        const record = records.get(entity)?.get(recordId);
        if (record) (own[entity] ??= []).push(record);
      }
      return { id, status: 200, records: own };
    });
    return { results };
  }

  /** After a restore, a phone must replay what the server lost before it sends anything newer. */
  private async checkEpoch(epoch: string): Promise<void> {
    const clock = await this.database.manager.findOneByOrFail(SyncClockEntity, { id: true });
    if (clock.epoch !== epoch)
      throw new Refusal('epoch_changed', 'The server was restored from a backup.', 409);
  }

  /** Stops at the first passing fault: any later op may depend on one that was not applied. */
  private async applyInOrder(caller: Caller, ops: Op[]): Promise<Map<string, Verdict>> {
    const verdicts = new Map<string, Verdict>();
    try {
      for (const chunk of chunks(ops, OPS_PER_TRANSACTION)) {
        (await this.ops.apply(caller, chunk)).forEach((verdict, id) => verdicts.set(id, verdict));
      }
    } catch (error) {
      this.logger.error(error);
    }
    return verdicts;
  }

  private async loadTouched(
    caller: Caller,
    verdicts: Verdict[],
  ): Promise<Map<string, Map<unknown, Fields>>> {
    const touched = verdicts.flatMap((verdict) =>
      verdict instanceof Refusal ? [] : verdict.touched,
    );
    const byEntity = new Map<string, Map<unknown, Fields>>();
    for (const [name, refs] of groupBy(touched, ([entity]) => entity)) {
      const type = this.types.get('name', name);
      const records = await loadVisible(
        this.database.manager,
        caller,
        type,
        refs.map(([, id]) => id),
      );
      byEntity.set(name, new Map(records.map((record) => [record[type.keyField], record])));
    }
    return byEntity;
  }
}
