import { Logger } from '@nestjs/common';
import { groupBy, Refusal } from '@shelfround/domain';
import {
  ILike,
  IsNull,
  Not,
  QueryFailedError,
  TypeORMError,
  type EntityManager,
  type ObjectLiteral,
} from 'typeorm';
import { asRefusal } from '../../database/errors.ts';
import type { JustRefused, SyncedRecord } from '../record-type.ts';
import type { RecordTypes } from '../record-types.ts';
import type { RecordRef } from './applied-op.entity.ts';
import { decide, targetOf } from './decide.ts';
import { JobContext, type Batch, type Job, type Target } from './op-context.ts';
import { RefusedOpEntity } from './refused-op.entity.ts';
import { RowBuffer } from './row-buffer.ts';
import { missingRecord, Waiting } from './waiting.ts';

export type Taken = {
  /** The op's own record, then the others that it wrote. */
  touched: RecordRef[];
  provided: string[];
  /** Its own record as the whole batch left it, where that is known. */
  row?: ObjectLiteral;
};
export type Verdict = Taken | Refusal;

const CHECK_CONSTRAINTS = 'SET CONSTRAINTS ALL IMMEDIATE; SET CONSTRAINTS ALL DEFERRED';
const OWN_NOTES = 'FROM change_note WHERE "transactionId" = txid_current()';

/** PostgreSQL writes this many rows of a table while the next ops are judged. */
const ROWS_PER_WRITE = 100;

const logger = new Logger('Push');

/** A fault in a handler would recur on every retry, so it refuses the op, which is then kept. */
function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof Refusal || error instanceof TypeORMError) return asRefusal(error);
  logger.error(error);
  return new Refusal('unprocessable', 'The server could not make sense of this.');
}

/**
 * Applies ops in order, inside a transaction. Their rows are written in bulk; only an op that
 * asks for the database, or every op if `oneByOne`, gets a savepoint.
 */
export class OpRunner implements Batch {
  readonly rows: RowBuffer;
  readonly takenOpIds = new Set<string>();
  readonly refusedOps: JustRefused[] = [];
  /** While an op has a savepoint: the last change note written before it. */
  private noteMark: string | undefined;
  /** The records whose create was left waiting in this run. */
  private readonly awaitedIds = new Set<string>();

  constructor(
    private readonly manager: EntityManager,
    readonly types: RecordTypes,
    private readonly oneByOne: boolean,
  ) {
    this.rows = new RowBuffer(manager, types);
  }

  /** The last rows are still being written when it returns: await `rows.written` too. */
  async run(jobs: readonly Job[]): Promise<Map<Job, Verdict>> {
    const targets = new Map(jobs.map((job) => [job, this.locate(job)]));
    const found = [...targets.values()].filter(
      (target): target is Target => !(target instanceof Refusal),
    );
    const byType = [...groupBy(found, ({ type }) => type)];
    await this.rows.prepare(
      jobs.map(({ op }) => op),
      new Map(byType.map(([type, group]) => [type, group.map(({ id }) => id)])),
    );

    const verdicts = new Map<Job, Verdict>();
    try {
      for (const [job, target] of targets) {
        verdicts.set(job, target instanceof Refusal ? target : await this.judge(job, target));
        this.rows.startWriting(ROWS_PER_WRITE);
      }
    } catch (error) {
      // A failed write fails every statement after it, so its error is the one to throw.
      await this.rows.written;
      throw error;
    }
    this.rows.startWriting();
    for (const [job, target] of targets) {
      const verdict = verdicts.get(job) as Verdict;
      if (!(verdict instanceof Refusal || target instanceof Refusal))
        verdict.row = this.rows.peek(target.type, target.id);
    }
    return verdicts;
  }

  async read(): Promise<EntityManager> {
    await this.rows.flush();
    return this.manager;
  }

  async openSavepoint(): Promise<EntityManager> {
    if (this.noteMark === undefined) {
      await this.rows.flush();
      const [{ mark }] = await this.manager.query<[{ mark: string }]>(
        `SELECT coalesce(max(id), 0) AS mark ${OWN_NOTES}`,
      );
      await this.manager.query(`${CHECK_CONSTRAINTS}; SAVEPOINT op`);
      this.noteMark = mark;
    }
    return this.manager;
  }

  private locate({ op }: Job): Target | Refusal {
    const type = this.types.find('name', op.entity);
    if (!type) return new Refusal('unknown_entity', `There is no entity "${op.entity}".`, 400);
    try {
      return { type, id: targetOf(type, op) };
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  private async judge(job: Job, { type, id }: Target): Promise<Verdict> {
    const stored = (await this.rows.find(type, id)) as SyncedRecord | undefined;
    try {
      // Taken now, such an op would be undone when the create is woken.
      const { op, payload } = job.op;
      const needsNoRecord =
        op === 'delete' || (op === 'update' && type.writes?.ignoresMissing?.(payload));
      if (!stored && needsNoRecord && (await this.isAwaited(job, id)))
        throw missingRecord(type.table, id);
      if (this.oneByOne) await this.openSavepoint();
      const context = new JobContext(this, job, { type, id }, stored);
      const row = await decide(type, context, op);
      if (row !== stored) this.rows.set(type, id, row);
      const touched: RecordRef[] = [[type.name, id]];
      for (const [name, otherId] of await this.closeSavepoint()) {
        if (name === type.name && otherId === id) continue;
        touched.push([name, otherId]);
        context.provides(otherId);
      }
      for (const change of context.changed) {
        this.rows.set(change.type, change.id, change.row);
        touched.push([change.type.name, change.id]);
      }
      this.takenOpIds.add(job.op.id);
      return { touched, provided: context.provided };
    } catch (error) {
      const refusal = refusalFor(error);
      // Outside a savepoint a database error has spoilt the transaction, and may be another op's.
      const isSpoilt = this.noteMark === undefined && error instanceof QueryFailedError;
      if (!refusal || isSpoilt) throw error;
      if (this.noteMark !== undefined) {
        await this.manager.query('ROLLBACK TO SAVEPOINT op; RELEASE SAVEPOINT op');
        this.rows.forget(type, id);
        this.rows.rollBack();
      }
      if (refusal instanceof Waiting && job.op.op === 'create') this.awaitedIds.add(id);
      this.refusedOps.push({ ...job.op, message: refusal.message });
      return refusal;
    } finally {
      this.noteMark = undefined;
    }
  }

  private async isAwaited({ caller, op }: Job, id: string): Promise<boolean> {
    if (this.awaitedIds.has(id)) return true;
    return this.manager.existsBy(RefusedOpEntity, {
      userId: caller.id,
      entity: op.entity,
      op: 'create',
      payload: ILike(`%${id}%`),
      status: 'open',
      withdrawn: false,
      waitsFor: Not(IsNull()),
    });
  }

  /** Gives every record written under the savepoint: the triggers have noted them all. */
  private async closeSavepoint(): Promise<RecordRef[]> {
    if (this.noteMark === undefined) return [];
    await this.rows.flush();
    const notes = await this.manager.query<{ tableName: string; recordId: string }[]>(
      `SELECT DISTINCT "tableName", unnest("recordIds") AS "recordId" ${OWN_NOTES} AND id > $1`,
      [this.noteMark],
    );
    await this.manager.query(`${CHECK_CONSTRAINTS}; RELEASE SAVEPOINT op`);
    return notes.map(({ tableName, recordId }) => {
      const type = this.types.get('table', tableName);
      this.rows.forget(type, recordId);
      return [type.name, recordId];
    });
  }
}
