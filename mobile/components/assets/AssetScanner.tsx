import { isSameBarcode } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { auditAsset, reportStray, type AssetRound } from '@/services/entities/assetAudits';
import { BarcodeScanner, type ScanMethod } from '../camera/BarcodeScanner';
import { Banner } from '../ui/Banner';
import { AssetAuditCard } from './AssetAuditCard';

type Props = { round: AssetRound; onClose(): void };

export function AssetScanner({ round: { step, assets }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const [last, setLast] = useState<{ barcode: string; method: ScanMethod; assetId?: string }>();
  const shown = assets.find(({ id }) => id === last?.assetId);

  async function confirm(barcode: string, method: ScanMethod): Promise<void> {
    const matching = assets.filter((one) => isSameBarcode(one.barcode, barcode));
    // Two stands of one kind may share a barcode. Each scan then confirms the next.
    const fresh = matching.find(({ audit }) => !audit?.method);
    setLast({ barcode, method, assetId: (fresh ?? matching[0])?.id });
    if (fresh)
      await auditAsset(store, step, fresh, {
        method,
        condition: fresh.condition === 'damaged' ? 'damaged' : 'ok',
      });
  }

  return (
    <BarcodeScanner onScan={confirm} onClose={onClose}>
      {shown && <AssetAuditCard step={step} asset={shown} />}
      {/* Asked, not assumed: the camera may have caught a product inside the cooler. */}
      {last && !shown && (
        <Banner
          tone="warning"
          message={t('assets.stray', { barcode: last.barcode })}
          action={{
            label: t('assets.report'),
            onPress: () => reportStray(store, step, last).then(onClose),
          }}
        />
      )}
    </BarcodeScanner>
  );
}
