import { assetAuditSchema, isSameBarcode, OFFICE, type AssetAudit } from '@shelfround/domain';
import { IsNull, LessThanOrEqual, Or } from 'typeorm';
import { CUSTOMER_SCOPE } from '../customers/customer-access.ts';
import type { RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { VISIT_WORK } from '../visits/visit-work.ts';
import { AssetAuditEntity } from './asset-audit.entity.ts';
import { keepAssetTask } from './asset-task.ts';
import { TradeAssetEntity } from './trade-asset.entity.ts';

export const assetAuditSync: RecordType<AssetAudit> = {
  name: 'assetAudit',
  entity: AssetAuditEntity,
  schema: assetAuditSchema,
  scopes: [CUSTOMER_SCOPE, userScope()],
  pulledBy: OFFICE,
  closedWhen: 'true',
  writes: {
    ...VISIT_WORK,
    editable: ['condition', 'method'],
    async apply(audit, op) {
      const { assetId, barcode, customerId, condition, createdAt } = audit;
      const candidates = assetId
        ? [await op.need(TradeAssetEntity, assetId)]
        : (await op.all(TradeAssetEntity)).filter(
            (one) => !one.deleted && isSameBarcode(one.barcode, barcode),
          );
      const here = candidates.find((one) => one.customerId === customerId);
      const asset = here ?? candidates[0];
      audit.assetId = asset?.id ?? null;
      audit.finding = here ? 'expected' : asset ? 'misplaced' : 'unknown';

      // An audit that syncs late does not undo a newer one.
      const isLatest = { lastAuditAt: Or(IsNull(), LessThanOrEqual(createdAt)) };
      const manager = await op.database();
      if (here)
        await manager.update(
          TradeAssetEntity,
          { id: here.id, ...isLatest },
          { condition, lastAuditAt: createdAt },
        );
      await keepAssetTask(audit, asset, op);
    },
  },
};
