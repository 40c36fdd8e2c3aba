import type { Fields, Op, OpKind } from '@shelfround/domain';
import type { EntityManager, ObjectLiteral, ObjectType } from 'typeorm';
import type { Caller } from '../../auth/caller.ts';
import type { Condition, JustRefused, OpContext, SyncedRecord } from '../record-type.ts';
import type { KnownType, RecordTypes } from '../record-types.ts';
import { cappedTime, kindOf } from './decide.ts';
import type { RowBuffer } from './row-buffer.ts';
import { missingRecord } from './waiting.ts';

/** An op with the user in whose name it is judged. */
export type Job = {
  op: Op;
  caller: Caller;
  overriddenBy?: Caller;
  /** Its refusal undoes the whole transaction. */
  isVital?: boolean;
};

export type Target = { type: KnownType; id: string };

/** What the ops of one run share. */
export type Batch = Pick<OpContext, 'takenOpIds' | 'refusedOps' | 'read'> & {
  types: RecordTypes;
  rows: RowBuffer;
  openSavepoint(): Promise<EntityManager>;
};

/** One op's context. It gathers what the handlers ask to have done if the op is taken. */
export class JobContext implements OpContext<SyncedRecord> {
  readonly caller: Caller;
  readonly overridden: boolean;
  readonly overriddenBy: Caller | undefined;
  readonly kind: OpKind;
  readonly payload: Fields & { updatedAt: string };
  readonly takenOpIds: ReadonlySet<string>;
  readonly refusedOps: readonly JustRefused[];
  readonly provided: string[];
  /** The other records that the op changes. */
  readonly changed: (Target & { row: ObjectLiteral })[] = [];

  constructor(
    private readonly batch: Batch,
    { op, caller, overriddenBy }: Job,
    { type, id }: Target,
    readonly stored: SyncedRecord | undefined,
  ) {
    this.caller = caller;
    this.overridden = Boolean(overriddenBy);
    this.overriddenBy = overriddenBy;
    this.kind = kindOf(type, op, stored);
    this.payload = { ...op.payload, updatedAt: cappedTime(op.payload) };
    this.payload[type.keyField] = id;
    this.takenOpIds = batch.takenOpIds;
    this.refusedOps = batch.refusedOps;
    this.provided = stored ? [] : [id];
  }

  find<R extends ObjectLiteral>(entity: ObjectType<R>, id: string): Promise<R | undefined> {
    return this.batch.rows.find(this.typeOf(entity), id) as Promise<R | undefined>;
  }

  async need<R extends ObjectLiteral>(entity: ObjectType<R>, id: string): Promise<R> {
    const type = this.typeOf(entity);
    const row = this.batch.rows.peek(type, id) ?? (await this.find(entity, id));
    if (!row) throw missingRecord(type.table, id);
    return row as R;
  }

  async lock<R extends ObjectLiteral>(entity: ObjectType<R>, id: string): Promise<R> {
    await this.batch.rows.lock(this.typeOf(entity), id);
    return this.need(entity, id);
  }

  change<R extends ObjectLiteral>(entity: ObjectType<R>, row: R): void {
    this.changed.push({ type: this.typeOf(entity), id: row.id as string, row });
  }

  findBy<R extends ObjectLiteral>(
    entity: ObjectType<R>,
    field: string,
    id: string,
    condition: Condition<R>,
  ): Promise<R[]> {
    return this.batch.rows.findBy(this.typeOf(entity), field, id, condition) as Promise<R[]>;
  }

  all<R extends ObjectLiteral>(entity: ObjectType<R>): Promise<R[]> {
    return this.batch.rows.all(this.typeOf(entity)) as Promise<R[]>;
  }

  read(): Promise<EntityManager> {
    return this.batch.read();
  }

  database(): Promise<EntityManager> {
    return this.batch.openSavepoint();
  }

  provides(key: string): void {
    this.provided.push(key);
  }

  private typeOf(entity: ObjectType<ObjectLiteral>): KnownType {
    return this.batch.types.get('entity', entity);
  }
}
