import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { Cron, CronExpression } from '@nestjs/schedule';
import { REPLAY_DAYS, type Op } from '@shelfround/domain';
import dayjs from 'dayjs';
import { DataSource, LessThan, Not, type EntityManager } from 'typeorm';
import { loadCaller } from '../auth/caller.ts';
import { asRefusal } from '../database/errors.ts';
import { standingVerdicts } from '../sync/push/verdicts.ts';
import type { Job } from '../sync/push/op-context.ts';
import { OpsService } from '../sync/push/ops.service.ts';
import { Waiting } from '../sync/push/waiting.ts';
import { DecisionEntity } from './decision.entity.ts';
import { recordDecision } from './record-decision.ts';

type Unsealed = Omit<DecisionEntity, 'seal'>;
type Sealed = { decision: Unsealed; work: { op: Op; userId: string }[] };

/** Records the decision again and gives its ops, unless the server has it or has since decided otherwise. */
async function recordAgain(
  manager: EntityManager,
  seal: string,
  { decision, work }: Sealed,
): Promise<Job[]> {
  const standing = await standingVerdicts(
    manager,
    work.map(({ op }) => op.id),
  );
  const lost = work.filter(({ op }) => !standing.has(op.id));
  if (work.length > 0 && lost.length === 0) return [];
  if (await manager.existsBy(DecisionEntity, { id: decision.id })) return [];
  await recordDecision(manager, { ...decision, seal });

  const overriddenBy = await loadCaller(manager, decision.deciderId);
  const jobs: Job[] = [];
  for (const { op, userId } of lost) {
    const caller = await loadCaller(manager, userId);
    const payload = { updatedAt: decision.updatedAt, ...op.payload };
    if (caller) jobs.push({ caller, overriddenBy, op: { ...op, payload } });
  }
  return jobs;
}

/**
 * A decision is in no phone's queue, so a restore would lose it, and a refund could be paid twice.
 * Its seal is a signed copy, which phones hold and hand back but cannot forge.
 */
@Injectable()
export class SealsService implements OnApplicationBootstrap {
  constructor(
    private readonly database: DataSource,
    private readonly jwt: JwtService,
    private readonly ops: OpsService,
  ) {}

  seal(decision: Unsealed, jobs: Job[]): Promise<string> {
    const sealed: Sealed = {
      decision,
      work: jobs.map(({ op, caller }) => ({ op, userId: caller.id })),
    };
    return this.jwt.signAsync(sealed, { expiresIn: `${REPLAY_DAYS}d`, audience: 'decision' });
  }

  /** Gives the seals to send again later, as what they decided has not come back yet. */
  async restore(seals: string[]): Promise<string[]> {
    const waiting: string[] = [];
    for (const seal of seals) {
      const sealed = await this.jwt
        .verifyAsync<Sealed>(seal, { audience: 'decision' })
        .catch(() => undefined);
      if (!sealed) continue;
      try {
        await this.ops.applyTogether((manager) => recordAgain(manager, seal, sealed));
      } catch (error) {
        if (error instanceof Waiting) waiting.push(seal);
        // After any other refusal the item needs attention again.
        else if (!asRefusal(error)) throw error;
      }
    }
    return waiting;
  }

  onApplicationBootstrap(): Promise<void> {
    return this.forgetExpired();
  }

  /** A seal holds whole ops, so it is many times the size of its decision. */
  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async forgetExpired(): Promise<void> {
    const updatedAt = LessThan(dayjs().subtract(REPLAY_DAYS, 'day').toISOString());
    await this.database.manager.update(DecisionEntity, { updatedAt, seal: Not('') }, { seal: '' });
  }
}
