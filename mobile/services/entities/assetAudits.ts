import type { ActivityStep, AssetAudit, Customer, StepOffer, TradeAsset } from '@shelfround/domain';
import { eq } from 'drizzle-orm';
import type { Store } from '../core/store';
import { assetAudits, assetAuditType, tradeAssetType } from '../tables/audits';
import { completeStep, getStep } from './steps';
import { listCustomerAssets } from './tradeAssets';
import { saveWork } from './visitWork';

export type AuditedAsset = TradeAsset & { audit: AssetAudit | undefined };

/** `strays` were found here, but are not among this store's assets. */
export type AssetRound = { step: ActivityStep; assets: AuditedAsset[]; strays: AssetAudit[] };

export function listAssetAudits({ db }: Store, visitId: string): Promise<AssetAudit[]> {
  return db.select().from(assetAudits).where(eq(assetAudits.visitId, visitId));
}

export async function getAssetRound(store: Store, stepId: string): Promise<AssetRound> {
  const step = await getStep(store, stepId);
  const audits = await listAssetAudits(store, step.visitId);
  const assets = await listCustomerAssets(store, step.customerId);
  return {
    step,
    assets: assets.map((one) => ({
      ...one,
      audit: audits.find(({ assetId }) => assetId === one.id),
    })),
    strays: audits.filter(({ finding }) => finding !== 'expected'),
  };
}

export function auditAsset(
  store: Store,
  step: ActivityStep,
  { id, barcode }: TradeAsset,
  found: Pick<AssetAudit, 'condition' | 'method'>,
): Promise<AssetAudit> {
  const patch = { condition: found.condition, lastAuditAt: store.clock.now() };
  return saveWork(
    store,
    assetAuditType,
    { step, subject: id },
    { assetId: id, barcode, ...found },
    [{ type: tradeAssetType, id, patch }],
  );
}

/** The server finds out whether it belongs at another store. */
export function reportStray(
  store: Store,
  step: ActivityStep,
  scan: Pick<AssetAudit, 'barcode' | 'method'>,
): Promise<AssetAudit> {
  const barcode = scan.barcode.slice(0, 100);
  return saveWork(
    store,
    assetAuditType,
    { step, subject: barcode },
    { ...scan, barcode, condition: 'ok', finding: 'unknown' },
  );
}

/** Whatever has not been confirmed by then is missing. */
export function finishAssetRound(store: Store, stepId: string): Promise<void> {
  return store.transaction(async (tx) => {
    const { step, assets } = await getAssetRound(tx, stepId);
    for (const asset of assets.filter(({ audit }) => !audit))
      await auditAsset(tx, step, asset, { condition: 'missing', method: null });
    await completeStep(tx, stepId);
  });
}

export async function assetAuditOffers(
  store: Store,
  { customer }: { customer: Customer },
): Promise<StepOffer[]> {
  return (await listCustomerAssets(store, customer.id)).length > 0 ? [{ type: 'asset_audit' }] : [];
}
