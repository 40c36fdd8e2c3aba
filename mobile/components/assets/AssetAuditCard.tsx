import { ASSET_CONDITIONS, type ActivityStep } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { auditAsset, type AuditedAsset } from '@/services/entities/assetAudits';
import { Card } from '../data/Card';
import { Pill } from '../ui/Pill';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { ConditionPill } from './ConditionPill';

type Props = { step: ActivityStep; asset: AuditedAsset; onScan?(): void };

/** Only its barcode confirms that an asset is here, so OK and Damaged ask for a scan first. */
export function AssetAuditCard({ step, asset, onScan }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const { type, barcode, serial, audit } = asset;
  const method = audit?.method ?? null;

  function pill(): ReactNode {
    if (method) return <Pill tone="success" label={t(`assets.methods.${method}`)} />;
    return audit ? (
      <ConditionPill condition={audit.condition} />
    ) : (
      <Pill tone="neutral" label={t('assets.toScan')} />
    );
  }

  return (
    <Card
      title={type}
      pill={pill()}
      lines={[{ icon: 'qr-code-2', text: [barcode, serial].filter(Boolean).join(' · ') }]}
    >
      <Segments
        label={type}
        choices={ASSET_CONDITIONS.map((value) => ({
          value,
          label: t(`assets.conditions.${value}`),
        }))}
        value={audit?.condition}
        onChange={(condition) =>
          method || condition === 'missing'
            ? auditAsset(store, step, asset, { condition, method })
            : onScan?.()
        }
      />
      {audit && audit.condition !== 'ok' && (
        <Text variant="small" color="muted">
          {t('assets.opensTask')}
        </Text>
      )}
    </Card>
  );
}
