import {
  forbidden,
  id,
  instant,
  parseOrRefuse,
  Refusal,
  requiredText,
  statusMove,
  type Fields,
  type Op,
  type OpKind,
} from '@shelfround/domain';
import * as z from 'zod';
import type { OpContext, SyncedRecord, WriteRules } from '../record-type.ts';
import type { KnownType } from '../record-types.ts';
import { missingRecord } from './waiting.ts';

const withId = z.object({ id });
const withKey = z.object({ key: requiredText(100) });

/** The id of the record that an op writes. */
export function targetOf(type: KnownType, { payload }: Op): string {
  if (type.writes?.idOf) return type.writes.idOf(payload);
  return type.keyField === 'id'
    ? parseOrRefuse(withId, payload).id
    : parseOrRefuse(withKey, payload).key;
}

export function hasNaturalKey({ keyField, writes }: KnownType): boolean {
  return keyField !== 'id' || Boolean(writes?.idOf);
}

/** A writer cannot know whether a record with a natural key exists, so either op may make it. */
export function kindOf(type: KnownType, { op }: Op, stored: SyncedRecord | undefined): OpKind {
  if (op === 'delete') return op;
  if (stored) return 'update';
  return hasNaturalKey(type) ? 'create' : op;
}

/**
 * A time that was sent, or now if it is later or absent: a clock that runs ahead must not outrank
 * the edits that really come later.
 */
export function cappedTime(payload: Fields, field = 'updatedAt'): string {
  if (payload[field] === undefined) return new Date().toISOString();
  const time = instant.safeParse(payload[field]).data;
  if (!time) throw new Refusal('invalid', `${field}: Invalid ISO datetime`, 400);
  return Date.parse(time) < Date.now() ? time : new Date().toISOString();
}

/** When a document was made: the time that it gives, or else its op's. */
export function timeOfWork({ payload }: OpContext, field: string): string {
  return payload[field] ? cappedTime(payload, field) : payload.updatedAt;
}

function sentFields({ editable }: WriteRules, { kind, payload }: OpContext): Fields {
  const { updatedAt } = payload;
  if (kind === 'delete') return { updatedAt, deleted: true };
  if (kind === 'create' || !editable) return payload;
  return {
    updatedAt,
    ...Object.fromEntries(Object.entries(payload).filter(([field]) => editable.includes(field))),
  };
}

/** Status tables come first; where they have nothing to say, the later write wins, ties included. */
function outranks(record: SyncedRecord, stored: SyncedRecord, { statuses }: WriteRules): boolean {
  const move = statuses
    ? statusMove(statuses, stored.status as string, record.status as string)
    : 'same';
  return move === 'same' ? record.updatedAt >= stored.updatedAt : move === 'forward';
}

/**
 * The one last-write-wins handler. It gives the row as the op leaves it: the stored row itself if
 * nothing changes, and undefined if there is to be none. It refuses by throwing.
 */
export async function decide(
  type: KnownType,
  op: OpContext<SyncedRecord>,
  sentAs: OpKind,
): Promise<SyncedRecord | undefined> {
  const { caller, kind, stored, payload } = op;
  const rules = type.writes;
  const isRepeat = stored && sentAs === 'create' && rules?.createdOnce;
  if (!rules?.roles[isRepeat ? 'create' : kind]?.includes(caller.role)) throw forbidden();

  if (!stored && kind === 'update' && !rules.ignoresMissing?.(payload))
    throw missingRecord(type.table, payload[type.keyField] as string);
  if (!stored && kind !== 'create') return undefined;
  if (stored) await rules.authorize?.(stored, op);
  if (isRepeat) return stored;

  const merged = Object.assign({}, stored, sentFields(rules, op), await rules.serverFields?.(op));
  const parsed = parseOrRefuse(type.schema, merged);
  const record = stored ? { ...stored, ...parsed } : parsed;
  for (const { field, entity } of type.references) {
    if (record[field] && record[field] !== stored?.[field])
      await op.need(entity, record[field] as string);
  }
  await rules.authorize?.(record, op);

  if (stored && !outranks(record, stored, rules)) return stored;
  if (stored && record.updatedAt < stored.updatedAt) record.updatedAt = stored.updatedAt;
  await rules.apply?.(record, op);
  return kind === 'delete' && !('deleted' in record) ? undefined : record;
}
