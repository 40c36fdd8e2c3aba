import { useNavigation } from '@react-navigation/native';
import { activeQuestions } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { useList } from '@/hooks/core/useList';
import { listMonitorings } from '@/services/entities/monitorings';

export function MonitoringsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('monitorings.title')}
      list={useList(listMonitorings)}
      searchLabel={t('monitorings.search')}
      empty={{
        icon: 'fact-check',
        title: t('monitorings.emptyTitle'),
        message: t('monitorings.emptyMessage'),
      }}
      add={{ label: t('monitorings.add'), onPress: () => navigation.navigate('MonitoringForm') }}
      renderItem={(monitoring) => (
        <Card
          title={monitoring.name}
          lines={[
            {
              icon: 'help-outline',
              text: t('questions.count', { count: activeQuestions(monitoring).length }),
            },
            { icon: 'category', text: monitoring.categories.join(', ') },
          ]}
          onPress={() => navigation.navigate('MonitoringForm', { id: monitoring.id })}
        />
      )}
    />
  );
}
