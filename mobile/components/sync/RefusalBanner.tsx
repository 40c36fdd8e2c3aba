import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { describeRefusal } from '@/services/core/errors';
import { listFailuresOf } from '@/services/core/outbox/status';
import { DecisionBanner } from '../attention/DecisionBanner';
import { Banner } from '../ui/Banner';

/** Tells, on a record's own screen, that the server refused work on it, or what the office decided. */
export function RefusalBanner({ recordId }: { recordId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failure = useLocalQuery(listFailuresOf, recordId).data?.[0];
  if (!failure) return <DecisionBanner recordId={recordId} />;
  return (
    <Banner
      tone="danger"
      message={describeRefusal(failure)}
      action={{ label: t('sync.review'), onPress: () => navigation.navigate('SyncStatus') }}
    />
  );
}
