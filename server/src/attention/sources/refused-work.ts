import {
  groupBy,
  readCompany,
  Refusal,
  returnSchema,
  text,
  type AttentionAction,
  type Ruling,
} from '@shelfround/domain';
import { Any, In, Not } from 'typeorm';
import { InvoiceEntity } from '../../invoices/invoice.entity.ts';
import { SettingEntity } from '../../settings/setting.entity.ts';
import { openRefusals } from '../../sync/push/verdicts.ts';
import type { Job } from '../../sync/push/op-context.ts';
import { RefusedOpEntity } from '../../sync/push/refused-op.entity.ts';
import { ownJob, type AttentionSource, type Desk, type Found } from '../source.ts';
import { goodsLabels } from './goods-labels.ts';
import { listOpenRefusals, type OpenRefusal } from './open-refusals.ts';
import { REFUSED_DOCUMENTS, refusedAmount } from './refused-documents.ts';

type Item = Found & { ops: OpenRefusal[] };

/** Refusals of an op that is wrong in itself. */
const FAULTY = ['invalid', 'unknown_entity'];

const returnedGoods = returnSchema.pick({ id: true, productId: true, qty: true });

function groupOf({ entity, op, recordId, id, userId, customerId, code }: OpenRefusal): string {
  return (
    REFUSED_DOCUMENTS.has(entity)
      ? [entity, userId, op, recordId ?? id]
      : [entity, userId, customerId, code]
  ).join();
}

/** Money that was taken is never just dismissed. */
function actionsFor({ entity, code, customerId }: OpenRefusal): AttentionAction[] {
  if (FAULTY.includes(code)) return ['dismiss'];
  if (entity !== 'payment' || !customerId || code === 'forbidden') return ['apply', 'dismiss'];
  const ways: AttentionAction[] = ['keep_as_credit', 'move_to_invoice', 'refund'];
  return code === 'exceeds_open_amount' ? ways : ['apply', ...ways];
}

async function dismiss({ manager }: Desk, { ops }: Item, { note }: Ruling): Promise<void> {
  const settled = {
    status: 'settled' as const,
    outcome: `The office did not accept this. ${note}`.trim(),
    updatedAt: new Date().toISOString(),
  };
  await manager.update(RefusedOpEntity, { id: Any(ops.map(({ id }) => id)) }, settled);
  await manager.update(
    RefusedOpEntity,
    {
      status: 'open',
      waitsFor: Any(ops.flatMap(({ op, recordId }) => (op === 'create' && recordId) || [])),
      entity: Not(In([...REFUSED_DOCUMENTS.keys()])),
    },
    settled,
  );
}

/** The payment is recorded as its collector took it, but towards something else. */
async function redirect(
  desk: Desk,
  { customerId, recordId }: Item,
  jobs: Job[],
  ruling: Ruling,
): Promise<Job[]> {
  const invoiceId = ruling.action === 'move_to_invoice' ? ruling.invoiceId : null;
  const invoice = invoiceId ? await desk.manager.findOneBy(InvoiceEntity, { id: invoiceId }) : null;
  if (invoiceId !== null && invoice?.customerId !== customerId)
    throw new Refusal('invalid', 'Choose another invoice of the same customer.', 400);

  const amended = jobs.map((job) => ({
    ...job,
    op: { ...job.op, payload: { ...job.op.payload, customerId, invoiceId } },
  }));
  const refund = { paymentId: recordId, refunded: true, reason: ruling.note || 'Refunded' };
  return ruling.action === 'refund'
    ? [...amended, ownJob(desk, 'paymentReversal', 'create', refund)]
    : amended;
}

export const refusedWork: AttentionSource<Item> = {
  async list(desk, itemId) {
    const refusals = await listOpenRefusals(desk, itemId);
    const { digits } = readCompany(await desk.manager.find(SettingEntity));
    const goods = await goodsLabels(
      desk.manager,
      refusals.flatMap(
        ({ entity, payload }) =>
          (entity === 'return' && returnedGoods.safeParse(payload).data) || [],
      ),
    );
    return [...groupBy(refusals, groupOf).values()].map((ops) => {
      const first = ops[0] as OpenRefusal;
      const { id, entity, recordId, userId, customerId, payload, code, message } = first;
      const count = new Set(ops.map((op) => op.recordId ?? op.id)).size;
      return {
        id,
        entity,
        recordId,
        userId,
        customerId,
        ops,
        count,
        at: first.refusedAt,
        label:
          goods.get(recordId) ||
          (count === 1 &&
            text(200).safeParse(payload.number ?? payload.name ?? payload.title).data) ||
          null,
        amount: refusedAmount(entity, payload, digits),
        reasons: [{ code, message }],
        actions: actionsFor(first),
      };
    });
  },

  async carryOut(desk, item, ruling) {
    const open = await openRefusals(
      desk.manager,
      item.ops.map(({ id }) => id),
    );
    if (open.length < item.ops.length)
      throw new Refusal('decided', 'Its author has just sent this again, and it was taken.', 409);
    if (ruling.action === 'dismiss') return dismiss(desk, item, ruling).then(() => []);

    const jobs = open.map((job) => ({ ...job, overriddenBy: desk.caller }));
    return ruling.action === 'apply' ? jobs : redirect(desk, item, jobs, ruling);
  },
};
