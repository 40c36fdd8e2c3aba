import { Refusal, type Fields } from '@shelfround/domain';
import type { EntityManager, ObjectType } from 'typeorm';
import type * as z from 'zod';
import type { RecordEntity } from '../../database/columns.ts';
import { quote, RowFault, type RefusedRow } from '../faults.ts';
import type { RowList } from '../row-list.ts';
import type { Reference } from './references.ts';

/** Null is an empty cell. */
export type Value = string | number | null;

/** A field that the source does not have is absent. */
export type Values = Record<string, Value | undefined>;

export type Entry = { row: number; values: Values };

/** An entry with its record's id. A new record that has none is given one. */
export type Identified = Entry & { id: string | undefined };

/** The entries still in play, and the list that takes those that drop out. */
export type Rows = { entries: RowList<Entry>; defaults: Values; refused: RefusedRow[] };

/** A record to save, with the values that it came from. */
export type Change<T = RecordEntity> = { record: T; values: Values };

export type Writer = {
  userId: string;
  /** Wakes the refused ops that wait for this key. */
  provides(key: string): void;
};

export type FieldRule = {
  type: 'text' | 'choice' | 'code' | 'barcode' | 'number' | 'coordinate' | 'date';
  /** Headings besides the field's own name, best first, in lower case without spaces or signs. */
  headings: RegExp[];
  /** A heading to match only if the field has no default. */
  lastResort?: RegExp;
  /** The record's field that `compose` builds from this one. */
  partOf?: string;
  /** An empty cell leaves the stored value, where it would otherwise clear it. */
  keepsWhenEmpty?: boolean;
  refersTo?: Reference;
};

/** One kind of record that can be imported. */
export type Kind<T extends RecordEntity = RecordEntity, Field extends string = string> = {
  entity: ObjectType<T>;
  schema: z.ZodType<T>;
  /** The field that rows are matched by. No row changes it. */
  key: Field;
  /** A file needs a column for one of these. */
  identifiedBy: Field[];
  fields: Record<Field, FieldRule>;
  /** Loads a way to give a key to the rows that have none. */
  keyFinder?(manager: EntityManager, entries: Iterable<Entry>): Promise<(values: Values) => string>;
  /** The record's fields that are built from several values. */
  compose?(values: Values, stored: T | undefined): Fields;
  /** Pairs rows with records, where `key` alone cannot. They are saved in the order given. */
  identify?(manager: EntityManager, rows: Rows): Promise<RowList<Identified>>;
  /** What rows are compared with, if not the entity's own rows. */
  load?(manager: EntityManager, ids: string[]): Promise<T[]>;
  /** In place of a plain write to the entity's table. */
  save?(manager: EntityManager, changes: Change<T>[], writer: Writer): Promise<void>;
};

export function fieldOf({ fields }: Kind, field: string): FieldRule {
  const rule = Object.hasOwn(fields, field) && fields[field];
  if (rule) return rule;
  const known = Object.keys(fields).join(', ');
  throw new Refusal('invalid', `There is no field ${quote(field)}. Use ${known}.`, 400);
}

/** A fault in a default belongs to the request, not to a row. */
export function checkingDefaults<T>(read: () => T): T {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof RowFault)) throw error;
    throw new Refusal('invalid', `The default for ${error.field}: ${error.message}`, 400);
  }
}
