import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { listOpenVisits } from '@/services/entities/visits';
import { Banner } from '../ui/Banner';

/** Keeps each unfinished visit one tap away, whichever day it began. */
export function OpenVisits(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useLocalQuery(listOpenVisits).data?.map(({ id, status, customerName }) => (
    <Banner
      key={id}
      tone="warning"
      icon={status === 'paused' ? 'pause-circle-outline' : 'storefront'}
      message={t(`visits.openAt.${status === 'paused' ? status : 'in_progress'}`, {
        name: customerName ?? t('customers.gone'),
      })}
      action={{ label: t('visits.open'), onPress: () => navigation.navigate('Visit', { id }) }}
    />
  ));
}
