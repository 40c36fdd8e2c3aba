import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { Refusal, type Op } from '@shelfround/domain';
import { Semaphore } from 'async-mutex';
import { DataSource, type EntityManager } from 'typeorm';
import type { Caller } from '../../auth/caller.ts';
import { asRefusal, databaseError } from '../../database/errors.ts';
import { pipelined } from '../../database/pipeline.ts';
import { RecordTypes } from '../record-types.ts';
import { openRefusals, recordVerdicts, standingVerdicts } from './verdicts.ts';
import type { Job } from './op-context.ts';
import { OpRunner, type Verdict } from './op-runner.ts';
import { Waiting } from './waiting.ts';

const DEADLOCK = '40P01';
const MAX_TRIES = 7;

/** Verdicts by op id. */
type Verdicts = Map<string, Verdict>;
/** Says which ops a transaction is to judge, and enters the verdicts that need no judging. */
type Agenda = (manager: EntityManager, verdicts: Verdicts) => Promise<Job[]>;

/** The slower ways to judge, each taken up once a quick try has shown the need for it. */
type Care = { oneByOne: boolean; alone: boolean };

/** Undoes a transaction whose ops had to be taken together. */
class Undone extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

function waitingFor(manager: EntityManager, keys: string[]): Promise<Job[]> {
  return openRefusals(manager, keys, { by: 'waitsFor', where: 'NOT r.withdrawn' });
}

/** Commits ops, their ledger rows and the refused ops that they wake, all in one transaction. */
@Injectable()
export class OpsService {
  /** Leaves connections free for pulls when a whole depot pushes at once. */
  private readonly slots = new Semaphore(6);

  constructor(
    private readonly database: DataSource,
    private readonly types: RecordTypes,
  ) {}

  apply(caller: Caller, ops: readonly Op[]): Promise<Verdicts> {
    return this.commit(async (manager, verdicts) => {
      // The same batch on a second connection waits here, and then finds itself in the ledger.
      await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [caller.id]);
      const standing = await standingVerdicts(
        manager,
        ops.map(({ id }) => id),
      );
      standing.forEach((verdict, id) => verdicts.set(id, verdict));

      const seen = new Set(standing.keys());
      return ops.filter(({ id }) => !seen.has(id) && seen.add(id)).map((op) => ({ op, caller }));
    });
  }

  /** Commits what `prepare` writes together with the ops that it gives. If one is refused, it throws that and commits nothing. */
  applyTogether(prepare: (manager: EntityManager) => Promise<Job[]>): Promise<void> {
    return this.commitPrepared(async (manager) =>
      (await prepare(manager)).map((job) => ({ ...job, isVital: true })),
    );
  }

  /** Commits a write that is no op, with the refused ops that wait for what it provides. `write` may run more than once. */
  async writeAndWake<T>(
    write: (manager: EntityManager, provides: (key: string) => void) => Promise<T>,
  ): Promise<T> {
    let result!: T;
    await this.commitPrepared(async (manager) => {
      const provided = new Set<string>();
      result = await write(manager, (key) => provided.add(key));
      return waitingFor(manager, [...provided]);
    });
    return result;
  }

  private async commitPrepared(prepare: (manager: EntityManager) => Promise<Job[]>): Promise<void> {
    const agenda: Agenda = (manager) =>
      prepare(manager).catch((error: unknown) => {
        const refusal = asRefusal(error);
        throw refusal ? new Undone(refusal) : error;
      });
    await this.commit(agenda).catch((error: unknown) => {
      throw error instanceof Undone ? error.refusal : error;
    });
  }

  private async commit(agenda: Agenda): Promise<Verdicts> {
    const care: Care = { oneByOne: false, alone: false };
    for (let tries = 1; ; tries++) {
      try {
        return await this.slots.runExclusive(() =>
          this.database.transaction((manager) => this.judge(manager, agenda, care)),
        );
      } catch (error) {
        if (tries === MAX_TRIES) throw error;
        if (error instanceof Waiting) care.alone = true;
        // A bulk write failed on some op's data. Only a savepoint each can tell whose.
        else if (asRefusal(error)) care.oneByOne = true;
        else if (databaseError(error)?.code === DEADLOCK) await sleep(Math.random() * 50 * tries);
        else throw error;
      }
    }
  }

  private async judge(
    manager: EntityManager,
    agenda: Agenda,
    { oneByOne, alone }: Care,
  ): Promise<Verdicts> {
    const lock = alone ? 'pg_advisory_xact_lock' : 'pg_advisory_xact_lock_shared';
    await manager.query(`SELECT ${lock}(hashtext('shelfround pushes'))`);
    const verdicts: Verdicts = new Map();
    let jobs = await agenda(manager, verdicts);
    while (jobs.length > 0) {
      const runner = new OpRunner(manager, this.types, oneByOne);
      const round = await runner.run(jobs);
      for (const [{ isVital }, verdict] of round)
        if (isVital && verdict instanceof Refusal) throw new Undone(verdict);
      // Another push may be committing what an op lacks, and could not yet see that op to wake it.
      const waiting = [...round.values()].find((verdict) => verdict instanceof Waiting);
      if (waiting && !alone) throw waiting;
      const recorded = recordVerdicts(manager, round);
      // These ops may have changed the rows that those before them left.
      for (const verdict of verdicts.values())
        if (!(verdict instanceof Refusal)) verdict.row = undefined;
      round.forEach((verdict, { op }) => verdicts.set(op.id, verdict));

      const provided = [...round.values()].flatMap((verdict) =>
        verdict instanceof Refusal ? [] : verdict.provided,
      );
      const overriddenBy = jobs[0]?.overriddenBy;
      const woken = waitingFor(manager, provided);
      await pipelined([runner.rows.written, recorded, woken]);
      jobs = (await woken).map((job) => ({ ...job, overriddenBy }));
    }
    return verdicts;
  }
}
