import { Injectable, Logger } from '@nestjs/common';
import {
  MAX_NESTING,
  opSchema,
  Refusal,
  type Op,
  type OpResult,
  type PushReply,
  type PushRequest,
} from '@shelfround/domain';
import { DataSource } from 'typeorm';
import * as z from 'zod';
import type { Caller } from '../../auth/caller.ts';
import { SyncClockEntity } from '../log/sync-clock.entity.ts';
import { RecordTypes } from '../record-types.ts';
import type { Verdict } from './op-runner.ts';
import { OpsService } from './ops.service.ts';
import { Results } from './results.ts';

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

  async push(caller: Caller, { ops, epoch, brief = false }: PushRequest): Promise<PushReply> {
    if (epoch) await this.checkEpoch(epoch);
    const parsed = ops.map((sent) => opSchema.safeParse(sent).data);
    const verdicts = await this.apply(
      caller,
      parsed.filter((op) => op !== undefined),
    );
    const results = new Results(this.types);
    await results.loadRecords(this.database.manager, caller, verdicts.values());

    return {
      results: parsed.map((op, index): OpResult => {
        // As it was sent, which may be in capitals.
        const { id } = withSentId.parse(ops[index]);
        const verdict = op && verdicts.get(op.id);
        if (!verdict) return { id, ...(op ? TRY_AGAIN : MALFORMED) };
        return results.of({ ...op, id }, verdict, brief);
      }),
    };
  }

  /** After a restore, a phone must replay what the server lost before it sends anything newer. */
  private async checkEpoch(epoch: string): Promise<void> {
    const clock = await this.database.manager.findOneByOrFail(SyncClockEntity, { id: true });
    if (clock.epoch !== epoch)
      throw new Refusal('epoch_changed', 'The server was restored from a backup.', 409);
  }

  /** After a passing fault no op has a verdict: any of them may depend on one that was not applied. */
  private async apply(caller: Caller, ops: Op[]): Promise<Map<string, Verdict>> {
    try {
      return await this.ops.apply(caller, ops);
    } catch (error) {
      this.logger.error(error);
      return new Map();
    }
  }
}
