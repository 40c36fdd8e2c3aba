import { derivedId, type AssetAudit, type TradeAsset } from '@shelfround/domain';
import dayjs from 'dayjs';
import { CustomerEntity } from '../customers/customer.entity.ts';
import type { OpContext } from '../sync/record-type.ts';
import { TaskEntity } from '../tasks/task.entity.ts';
import { TerritoryEntity } from '../territories/territory.entity.ts';
import { UserEntity } from '../users/user.entity.ts';

const DAYS_TO_FIX = 7;

function titleOf({ finding, condition, barcode }: AssetAudit, asset?: TradeAsset): string | null {
  const name = `${asset?.type ?? 'asset'} ${asset?.barcode ?? barcode}`;
  if (finding === 'unknown') return `Identify unknown ${name}`;
  if (finding === 'misplaced') return condition === 'missing' ? null : `Return misplaced ${name}`;
  if (condition === 'missing') return `Find missing ${name}`;
  return condition === 'damaged' ? `Repair damaged ${name}` : null;
}

async function nearestSupervisorId(op: OpContext, customerId: string): Promise<string | undefined> {
  const { territoryId } = await op.need(CustomerEntity, customerId);
  const { ancestorIds } = await op.need(TerritoryEntity, territoryId);
  const supervisors = (await op.all(UserEntity)).filter(
    ({ role, active }) => active && role === 'supervisor',
  );
  return [territoryId, ...ancestorIds].flatMap((id) =>
    supervisors.filter(({ territoryIds }) => territoryIds.includes(id)),
  )[0]?.id;
}

/** One open task for each fault, however many visits find it. Correcting the audit withdraws its task. */
export async function keepAssetTask(
  audit: AssetAudit,
  asset: TradeAsset | undefined,
  op: OpContext,
): Promise<void> {
  const { customerId, userId, createdAt, updatedAt } = audit;
  const manager = await op.database();
  const id = derivedId(audit.id, 'task');
  const title = titleOf(audit, asset)?.slice(0, 200);

  await manager.delete(TaskEntity, { id, status: 'open' });
  if (
    !title ||
    (await manager.existsBy(TaskEntity, [{ id }, { customerId, title, status: 'open' }]))
  )
    return;
  await manager.insert(TaskEntity, {
    id,
    title,
    customerId,
    userId,
    assigneeId: (await nearestSupervisorId(op, customerId)) ?? userId,
    dueDate: dayjs(createdAt).add(DAYS_TO_FIX, 'day').format('YYYY-MM-DD'),
    status: 'open',
    updatedAt,
  });
}
