import { OFFICE, tradeAssetSchema, type TradeAsset } from '@shelfround/domain';
import { CUSTOMER_SCOPE, requireCustomer } from '../customers/customer-access.ts';
import type { RecordType } from '../sync/record-type.ts';
import { TradeAssetEntity } from './trade-asset.entity.ts';

export const tradeAssetSync: RecordType<TradeAsset> = {
  name: 'tradeAsset',
  entity: TradeAssetEntity,
  schema: tradeAssetSchema,
  scopes: [CUSTOMER_SCOPE],
  writes: {
    roles: { create: OFFICE, update: OFFICE, delete: OFFICE },
    authorize: ({ customerId }, op) => requireCustomer(op, customerId),
  },
};
