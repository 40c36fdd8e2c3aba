import {
  barcodeKey,
  tradeAssetSchema,
  type ImportField,
  type TradeAsset,
} from '@shelfround/domain';
import { TradeAssetEntity } from '../../audits/trade-asset.entity.ts';
import { identifyBy, idMaker, needed } from '../upsert/identify.ts';
import type { Kind } from './kind.ts';
import { CUSTOMER_FIELD } from './references.ts';

export const assets: Kind<TradeAsset, ImportField<'assets'>> = {
  entity: TradeAssetEntity,
  schema: tradeAssetSchema,
  key: 'barcode',
  identifiedBy: ['barcode'],
  fields: {
    barcode: {
      type: 'barcode',
      headings: [
        /^(asset|equipment)?(barcode|tag|code)$/,
        /^(asset|equipment|inventory|tag)(number|num|no|nr|#|id)$/,
      ],
    },
    customerId: CUSTOMER_FIELD,
    type: {
      type: 'text',
      headings: [/^(asset|equipment)(type|kind|name)?$/, /^(kind|model)$/, /^(name|description)$/],
    },
    serial: { type: 'code', headings: [/^(serial(number|num|no|nr|#)|sn)$/] },
    condition: { type: 'choice', headings: [], keepsWhenEmpty: true },
  },
  // Barcodes match as they do for the scanner, so one that has lost its zeros makes no twin.
  async identify(manager, rows) {
    const stored = await manager.query<Pick<TradeAsset, 'id' | 'barcode'>[]>(
      'SELECT id, barcode FROM trade_asset WHERE NOT deleted ORDER BY id',
    );
    const idOf = idMaker(stored.map(({ id, barcode }) => [barcodeKey(barcode), id]));
    return identifyBy(rows, (values) => idOf(barcodeKey(needed(values, 'barcode'))));
  },
  // What an audit found at the store outranks a list.
  compose: (_, stored) => (stored?.lastAuditAt ? { condition: stored.condition } : {}),
};
