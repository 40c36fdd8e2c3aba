import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { entityName } from '@/locales/entityName';
import { describeDecision, listDecisions } from '@/services/entities/decisions';
import { formatMoment } from '@/utils/format';

export function DecisionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useProfile();
  return (
    <ListScreen
      title={t('decisions.title')}
      list={useList(listDecisions)}
      empty={{
        icon: 'gavel',
        title: t('decisions.emptyTitle'),
        message: t('decisions.emptyMessage'),
      }}
      renderItem={(decision) => (
        <Card
          title={`${entityName(decision.entity)} ${decision.label}`}
          lines={[
            {
              icon: 'schedule',
              text: formatMoment(decision.updatedAt),
              end: decision.amount === null ? undefined : formatMoney(decision.amount),
            },
          ]}
        >
          <Text variant="small">{describeDecision(decision)}</Text>
        </Card>
      )}
    />
  );
}
