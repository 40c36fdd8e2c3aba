import type {
  Fields,
  Op,
  OpResult,
  PullPage,
  PullRequest,
  RecordTable,
  TableRow,
} from '@shelfround/domain';
import * as domain from '@shelfround/domain';
import type * as z from 'zod';

type Entry = { entity: string; key: string; record: Fields | null; stamp: number };

function keyOf(fields: Fields): string {
  return String(fields.id ?? fields.key);
}

/** What the entity's schema puts in the fields that a create may leave out. */
function defaultsOf(entity: string): Fields {
  const schema = (domain as Fields)[`${entity}Schema`] as z.ZodObject | undefined;
  const fields = Object.entries<z.ZodType>(schema?.shape ?? {});
  return Object.fromEntries(fields.map(([name, field]) => [name, field.safeParse(undefined).data]));
}

function toTable(records: Fields[]): RecordTable {
  const fields = [...new Set(records.flatMap(Object.keys))];
  const toCell = (value: unknown): TableRow[number] => {
    if (value === undefined || value === null) return null;
    if (typeof value === 'object') return JSON.stringify(value);
    return typeof value === 'string' ? value : Number(value);
  };
  return { fields, rows: records.map((record) => fields.map((field) => toCell(record[field]))) };
}

/** Everyone sees and may write every record, and the last op to arrive wins. */
export class FakeRecords {
  /** New at each start, so that phones send their work again to the emptied server. */
  readonly epoch: string = crypto.randomUUID();
  private readonly entries = new Map<string, Entry>();
  private readonly appliedOps = new Set<string>();
  private lastStamp = 0;

  save(entity: string, key: string, record: Fields | null): void {
    this.lastStamp = Math.max(this.lastStamp + 1, Date.now());
    this.entries.set(`${entity} ${key}`, { entity, key, record, stamp: this.lastStamp });
  }

  find(entity: string, key: string): Fields | null {
    return this.entries.get(`${entity} ${key}`)?.record ?? null;
  }

  push({ id, entity, op, payload }: Op, isRefusing: boolean): OpResult {
    const key = keyOf(payload);
    let record = this.find(entity, key);
    if (!this.appliedOps.has(id)) {
      if (isRefusing)
        return {
          id,
          status: 422,
          code: 'refused',
          message: 'The fake server is set to refuse changes.',
        };
      if (op === 'update' && !record && entity !== 'setting')
        return { id, status: 404, code: 'not_found', message: 'There is no such record.' };
      record = op === 'delete' ? null : { ...(record ?? defaultsOf(entity)), ...payload };
      if (entity === 'order' && record?.status === 'queued') record.status = 'submitted';
      if (entity === 'payment') this.pay(payload);
      this.save(entity, key, record);
      this.appliedOps.add(id);
    }
    return { id, status: 200, records: record ? { [entity]: [record] } : {} };
  }

  private pay({ invoiceId, amount }: Fields): void {
    const invoice = this.entries.get(`invoice ${String(invoiceId)}`)?.record;
    if (!invoice) return;
    const paid = domain.sumMoney([invoice.paid, amount].map(Number));
    this.save('invoice', keyOf(invoice), { ...invoice, paid });
  }

  pull({ since, limit = 2000, format }: PullRequest): PullPage {
    const after = since ? Date.parse(since) : 0;
    const due = [...this.entries.values()]
      .filter(({ stamp }) => stamp > after)
      .sort((a, b) => a.stamp - b.stamp);
    const sent = due.slice(0, limit);
    const page: PullPage = {
      changes: {},
      removed: {},
      cursor: new Date(sent.at(-1)?.stamp ?? after).toISOString(),
      more: due.length > sent.length,
      view: 'everything',
      epoch: this.epoch,
      serverTime: new Date().toISOString(),
    };
    for (const { entity, key, record } of sent) {
      if (record) (page.changes[entity] ??= []).push(record);
      else (page.removed[entity] ??= []).push(key);
    }
    if (format !== 'tables') return page;
    const tables = Object.entries(page.changes).map(
      ([entity, all]) => [entity, toTable(all)] as const,
    );
    return { ...page, changes: {}, tables: Object.fromEntries(tables) };
  }
}
