import * as z from 'zod';
import { id, instant, maybe, recordFields, requiredText, text } from './fields.ts';
import { visitWorkFields } from './visitWork.ts';

export const ASSET_CONDITIONS = ['ok', 'damaged', 'missing'] as const;
export type AssetCondition = (typeof ASSET_CONDITIONS)[number];

export const tradeAssetSchema = z.object({
  ...recordFields,
  customerId: id,
  barcode: requiredText(100),
  type: requiredText(100),
  serial: text(100).default(''),
  condition: z.enum(ASSET_CONDITIONS).default('ok'),
  lastAuditAt: maybe(instant),
  deleted: z.boolean().default(false),
});
export type TradeAsset = z.infer<typeof tradeAssetSchema>;

export const assetAuditSchema = z.object({
  ...visitWorkFields,
  /** Null if no asset has the barcode. */
  assetId: maybe(id),
  barcode: requiredText(100),
  condition: z.enum(ASSET_CONDITIONS),
  /** Null for an asset that was not found. */
  method: maybe(z.enum(['scanned', 'typed'])),
  /** A misplaced asset belongs at another customer. The server decides, as it knows them all. */
  finding: z.enum(['expected', 'misplaced', 'unknown']).default('expected'),
});
export type AssetAudit = z.infer<typeof assetAuditSchema>;
