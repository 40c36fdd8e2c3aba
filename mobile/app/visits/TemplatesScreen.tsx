import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { useList } from '@/hooks/core/useList';
import { listTemplates } from '@/services/entities/visitTemplates';

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('templates.title')}
      list={useList(listTemplates)}
      searchLabel={t('templates.search')}
      empty={{
        icon: 'checklist',
        title: t('templates.emptyTitle'),
        message: t('templates.emptyMessage'),
      }}
      add={{ label: t('templates.add'), onPress: () => navigation.navigate('TemplateForm') }}
      renderItem={({ id, name, territoryName, steps }) => (
        <Card
          title={name}
          lines={[
            { icon: 'public', text: territoryName },
            {
              icon: 'checklist',
              text: t('templates.counts', {
                count: steps.length,
                mandatory: steps.filter(({ mandatory }) => mandatory).length,
              }),
            },
          ]}
          onPress={() => navigation.navigate('TemplateForm', { id })}
        />
      )}
    />
  );
}
