import { useNavigation } from '@react-navigation/native';
import { isOffice, type TradeAsset } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { formatDate } from '@/utils/format';
import { Card } from '../data/Card';
import { ConditionPill } from './ConditionPill';

export function AssetCard({ asset }: { asset: TradeAsset & { customerName?: string } }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const { id, type, barcode, serial, condition, lastAuditAt, customerName } = asset;
  return (
    <Card
      title={type}
      pill={<ConditionPill condition={condition} />}
      lines={[
        { icon: 'storefront', text: customerName },
        { icon: 'qr-code-2', text: [barcode, serial].filter(Boolean).join(' · ') },
        {
          icon: 'history',
          text: lastAuditAt
            ? t('assets.audited', { when: formatDate(lastAuditAt) })
            : t('assets.neverAudited'),
        },
      ]}
      onPress={isOffice(user) ? () => navigation.navigate('AssetForm', { id }) : undefined}
    />
  );
}
