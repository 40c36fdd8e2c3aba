import type { Fields, Op, OpKind, Role, StatusTable } from '@shelfround/domain';
import type { EntityManager, ObjectLiteral, ObjectType } from 'typeorm';
import type * as z from 'zod';
import type { Caller } from '../auth/caller.ts';
import type { Scope } from './scopes.ts';

export type SyncedRecord = ObjectLiteral & { updatedAt: string };

/** All that sync knows about one kind of record. */
export type RecordType<T extends SyncedRecord = SyncedRecord> = {
  name: string;
  entity: ObjectType<T>;
  /** Checks every write. Only its fields are sent to phones. */
  schema: z.ZodType<T> & { shape: object };
  /** Where the record is published. Whoever holds one of these scopes may see it. */
  scopes: readonly Scope[];
  /** Other roles get the record only through their own user scope. Default: all. */
  pulledBy?: readonly Role[];
  /** Roles that may see the record but pull only their own. They ask for the rest. */
  askedBy?: readonly Role[];
  /** SQL over `r`. A record for which it holds is kept from this caller, whatever its scopes. */
  hiddenWhen?(caller: Caller): string;
  /** SQL over `r`. A record for which it holds leaves phones at once. */
  outdatedWhen?: string;
  /** SQL over `r`. A record for which it holds leaves phones after `HISTORY_DAYS` unchanged. */
  closedWhen?: string;
  /** In place of `HISTORY_DAYS`. */
  keptDays?: number;
  /** Absent if no op may write the record. */
  writes?: WriteRules<T>;
};

export type WriteRules<T extends SyncedRecord = SyncedRecord> = {
  /** Who may send each kind of op. A record with a `deleted` field is deleted by setting it. */
  roles: Partial<Record<OpKind, readonly Role[]>>;
  /** For documents: creating one again, even under a new op id, changes nothing. */
  createdOnce?: boolean;
  /** Whether this update of a missing record succeeds and changes nothing. By default it waits. */
  ignoresMissing?(payload: Fields): boolean;
  /** The only fields that an update changes. Default: all. */
  editable?: readonly (keyof T & string)[];
  statuses?: StatusTable;
  /** For a record whose id is derived from its fields. */
  idOf?(payload: Fields): string;
  /** The fields that the server decides, whatever was sent. */
  serverFields?(op: OpContext<T>): Fields | Promise<Fields>;
  /** Refuses a caller who may not touch this record. Runs on the stored one and on the new one. */
  authorize?(record: T, op: OpContext<T>): unknown;
  /** Runs only if the op takes effect. It may refuse, complete `record` or write other rows. */
  apply?(record: T, op: OpContext<T>): unknown;
};

/** One test, as SQL over `r` for stored rows and as a function for those not yet written. */
export type Condition<R> = { sql: string; holds(record: R): boolean };

export type JustRefused = Op & { message: string };

/** What a handler may know and do while one op is judged. */
export type OpContext<T = unknown> = {
  readonly caller: Caller;
  /** The office is applying a refused op in its author's name. */
  readonly overridden: boolean;
  /** Who is applying it. Their territories count beside the author's. */
  readonly overriddenBy: Caller | undefined;
  /** `update` also for a create whose record exists. */
  readonly kind: OpKind;
  /** As sent, but with `updatedAt` capped at now. */
  readonly payload: Fields & { updatedAt: string };
  readonly stored: T | undefined;
  /** The earlier ops of this batch that were taken. The ledger does not have them yet. */
  readonly takenOpIds: ReadonlySet<string>;
  /** Those that were refused, which are not kept yet either. */
  readonly refusedOps: readonly JustRefused[];
  /** A record by id, read together with the others that the push names. */
  find<R extends ObjectLiteral>(entity: ObjectType<R>, id: string): Promise<R | undefined>;
  /** Like `find`, but refuses the op until the record arrives. */
  need<R extends ObjectLiteral>(entity: ObjectType<R>, id: string): Promise<R>;
  /** Like `need`, but nobody else can change the record until the push commits. */
  lock<R extends ObjectLiteral>(entity: ObjectType<R>, id: string): Promise<R>;
  /** Changes a record got by `lock`, if the op is taken. The op stays in the batch. */
  change<R extends ObjectLiteral>(entity: ObjectType<R>, record: R): void;
  /** The records whose `field` holds an id, read together with those of the push's other ids. */
  findBy<R extends ObjectLiteral>(
    entity: ObjectType<R>,
    field: keyof R & string,
    id: string,
    condition: Condition<R>,
  ): Promise<R[]>;
  /** Every row of a small table, read once. */
  all<R extends ObjectLiteral>(entity: ObjectType<R>): Promise<R[]>;
  /** The transaction with all earlier ops written, for a query that only reads. */
  read(): Promise<EntityManager>;
  /** The transaction, under a savepoint of this op's own. Slower: the op leaves the batch. */
  database(): Promise<EntityManager>;
  /** Wakes the ops that were refused with a `Waiting` for this key. */
  provides(key: string): void;
};
