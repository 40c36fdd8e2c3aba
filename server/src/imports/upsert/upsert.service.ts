import { Injectable } from '@nestjs/common';
import { chunks, type ImportCounts } from '@shelfround/domain';
import { Mutex } from 'async-mutex';
import { DataSource } from 'typeorm';
import { withAdvisoryLock } from '../../database/advisory-lock.ts';
import { asRefusal } from '../../database/errors.ts';
import { OpsService } from '../../sync/push/ops.service.ts';
import type { RefusedRow } from '../faults.ts';
import {
  checkingDefaults,
  type Entry,
  type Identified,
  type Kind,
  type Values,
} from '../kinds/kind.ts';
import type { RowList } from '../row-list.ts';
import { sift } from '../sift.ts';
import { applyChunk, type Outcome } from './apply-chunk.ts';
import { identifyByKey } from './identify.ts';
import { referenceResolver } from './references.ts';

/** Bounds how long an import holds row locks that a phone's push may be waiting for. */
const ROWS_PER_TRANSACTION = 1000;

type Options = {
  defaults: Values;
  dryRun: boolean;
  /** In whose name stock is counted. */
  userId: string;
  onProgress?(rowsLeft: number): void;
};

function total(parts: Partial<Outcome>[]): Outcome {
  const sum = (count: keyof ImportCounts): number =>
    parts.reduce((all, part) => all + (part[count] ?? 0), 0);
  return {
    created: sum('created'),
    updated: sum('updated'),
    unchanged: sum('unchanged'),
    refused: parts.flatMap(({ refused = [] }) => refused),
  };
}

/** Creates and updates records by their key, whatever the entries were read from. */
@Injectable()
export class UpsertService {
  /** Callers queue here, not on the database's lock, where each would hold a connection. */
  private readonly turn = new Mutex();

  constructor(
    private readonly database: DataSource,
    private readonly ops: OpsService,
  ) {}

  /** One at a time across all server processes, or a file sent twice could add its records twice. */
  upsert(kind: Kind, entries: RowList<Entry>, options: Options): Promise<Outcome> {
    const apply = (): Promise<Outcome> => this.applyAll(kind, entries, options);
    if (options.dryRun) return apply();
    return this.turn.runExclusive(() =>
      withAdvisoryLock(this.database, 'shelfround imports', apply),
    );
  }

  private async applyAll(kind: Kind, entries: RowList<Entry>, options: Options): Promise<Outcome> {
    const { manager } = this.database;
    const { defaults } = options;
    const refused: RefusedRow[] = [];
    const resolve = await referenceResolver(manager, kind, entries, defaults);
    checkingDefaults(() => resolve(defaults));
    const resolved = await sift(entries, refused, (entry) => {
      resolve(entry.values);
      return entry;
    });
    const rows = { entries: resolved, defaults, refused };
    const identified = await (kind.identify?.(manager, rows) ?? identifyByKey(manager, kind, rows));

    const parts: Partial<Outcome>[] = [{ refused }];
    const queue = identified.chunks(ROWS_PER_TRANSACTION);
    let left = identified.length;
    // One chunk is prepared while another is written. A kind that saves by itself needs their order.
    const lanes = Array.from({ length: kind.save ? 1 : 2 }, async () => {
      for (const chunk of queue) {
        parts.push(await this.commit(kind, chunk, options));
        left -= chunk.length;
        options.onProgress?.(left);
      }
    });
    await Promise.all(lanes).finally(() => Promise.allSettled(lanes));
    return total(parts);
  }

  /** A row that the database refuses, such as a code just taken in the app, fails alone. */
  private async commit(kind: Kind, chunk: Identified[], options: Options): Promise<Outcome> {
    const { defaults, dryRun, userId } = options;
    if (dryRun) return applyChunk(this.database.manager, kind, chunk, defaults);
    try {
      return await this.ops.writeAndWake((manager, provides) =>
        applyChunk(manager, kind, chunk, defaults, { userId, provides }),
      );
    } catch (error) {
      const message = asRefusal(error)?.message;
      if (!message) throw error;
      if (chunk.length === 1)
        return total([{ refused: chunk.map(({ row }) => ({ row, field: null, message })) }]);

      const parts: Outcome[] = [];
      for (const half of chunks(chunk, Math.ceil(chunk.length / 2)))
        parts.push(await this.commit(kind, half, options));
      return total(parts);
    }
  }
}
