import { useNavigation } from '@react-navigation/native';
import { isOffice } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { listCustomerAssets } from '@/services/entities/tradeAssets';
import { Section } from '../layout/Section';
import { Text } from '../ui/Text';
import { AssetCard } from './AssetCard';

export function CustomerAssets({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayAdd = isOffice(useProfile().user);
  const assets = useLocalQuery(listCustomerAssets, customerId).data;
  if (!assets || (assets.length === 0 && !mayAdd)) return null;

  const add = {
    label: t('assets.add'),
    onPress: () => navigation.navigate('AssetForm', { customerId }),
  };
  return (
    <Section title={t('assets.title')} action={mayAdd ? add : undefined}>
      {assets.length === 0 && <Text color="muted">{t('assets.none')}</Text>}
      {assets.map((asset) => (
        <AssetCard key={asset.id} asset={asset} />
      ))}
    </Section>
  );
}
