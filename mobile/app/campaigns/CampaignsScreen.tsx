import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CampaignCard } from '@/components/campaigns/CampaignCard';
import { ListScreen } from '@/components/data/ListScreen';
import { useList } from '@/hooks/core/useList';
import { listCampaigns } from '@/services/entities/campaigns';

export function CampaignsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('campaigns.title')}
      list={useList(listCampaigns)}
      searchLabel={t('campaigns.search')}
      empty={{
        icon: 'campaign',
        title: t('campaigns.emptyTitle'),
        message: t('campaigns.emptyMessage'),
      }}
      add={{ label: t('campaigns.add'), onPress: () => navigation.navigate('CampaignForm') }}
      renderItem={(campaign) => (
        <CampaignCard
          campaign={campaign}
          onPress={() => navigation.navigate('Campaign', { id: campaign.id })}
        />
      )}
    />
  );
}
