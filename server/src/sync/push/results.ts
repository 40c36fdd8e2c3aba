import { isDeepStrictEqual } from 'node:util';
import {
  groupBy,
  Refusal,
  type Fields,
  type Op,
  type OpResult,
  type RecordSet,
} from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import type { Caller } from '../../auth/caller.ts';
import type { RecordTypes } from '../record-types.ts';
import { isOwnRecord, loadVisible } from '../visibility.ts';
import type { RecordRef } from './applied-op.entity.ts';
import type { Verdict } from './op-runner.ts';

/** Turns a push's verdicts into results, each with those of its records that the caller may see. */
export class Results {
  /** By entity, then id. */
  private readonly records: Record<string, Map<unknown, Fields>> = {};

  constructor(private readonly types: RecordTypes) {}

  async loadRecords(
    manager: EntityManager,
    caller: Caller,
    verdicts: Iterable<Verdict>,
  ): Promise<void> {
    const unread: RecordRef[] = [];
    for (const verdict of verdicts) {
      if (verdict instanceof Refusal) continue;
      verdict.touched.forEach(([entity, id], index) => {
        // Most of a push is the caller's own work, which need not be read back.
        const row = index === 0 && verdict.row;
        const type = this.types.get('name', entity);
        if (row && type.privateFields.length === 0 && isOwnRecord(type, caller, row))
          this.keep(entity, id, row);
        else unread.push([entity, id]);
      });
    }
    await Promise.all(
      [...groupBy(unread, ([entity]) => entity)].map(async ([entity, refs]) => {
        const type = this.types.get('name', entity);
        const ids = refs.map(([, id]) => id);
        for (const record of await loadVisible(manager, caller, type, ids))
          this.keep(entity, record[type.keyField], record);
      }),
    );
  }

  of({ id, payload }: Op, verdict: Verdict, isBrief: boolean): OpResult {
    if (verdict instanceof Refusal)
      return { id, status: verdict.status, code: verdict.code, message: verdict.message };

    const records: RecordSet = {};
    let changed: Fields | undefined;
    verdict.touched.forEach(([entity, recordId], index) => {
      const record = this.records[entity]?.get(recordId);
      if (record && isBrief && index === 0) changed = differences(payload, record);
      else if (record) (records[entity] ??= []).push(record);
    });
    return { id, status: 200, records, changed };
  }

  private keep(entity: string, id: unknown, record: Fields): void {
    (this.records[entity] ??= new Map()).set(id, record);
  }
}

function differences(payload: Fields, record: Fields): Fields {
  const changed: Fields = {};
  for (const field in record) {
    const [sent, value] = [payload[field], record[field]];
    if (sent !== value && !isDeepStrictEqual(sent, value)) changed[field] = value;
  }
  return changed;
}
