import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/buttons/IconButton';
import { CampaignCard } from '@/components/campaigns/CampaignCard';
import { Coverage } from '@/components/campaigns/Coverage';
import { Item } from '@/components/data/Item';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { Banner } from '@/components/ui/Banner';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { findCampaign } from '@/services/entities/campaigns';

export function CampaignScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile().user;
  const query = useLocalQuery(findCampaign, id);
  const campaign = query.data;
  if (!campaign) return <PendingScreen title={t('campaigns.one')} query={query} />;

  const { start: from, end: to, monitorings, territoryIds, territoryNames } = campaign;
  const mayEdit = role === 'admin' || territoryNames.length === territoryIds.length;
  return (
    <Screen
      title={t('campaigns.one')}
      actions={
        mayEdit && (
          <IconButton
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigation.navigate('CampaignForm', { id })}
          />
        )
      }
    >
      <RefusalBanner recordId={id} />
      <CampaignCard campaign={campaign} />
      {monitorings.length > 0 && (
        <Section title={t('monitorings.title')}>
          <Panel>
            {monitorings.map(({ id: monitoringId, name }) => (
              <Item
                key={monitoringId}
                icon="fact-check"
                title={name}
                subtitle={t('campaigns.seeAnswers')}
                onPress={() => navigation.navigate('Answers', { monitoringId, from, to })}
              />
            ))}
          </Panel>
        </Section>
      )}
      {campaign.unsent ? (
        <Banner tone="neutral" message={t('campaigns.awaitsSync')} />
      ) : (
        <Coverage campaignId={id} />
      )}
    </Screen>
  );
}
