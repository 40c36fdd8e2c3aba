import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '@/services/core/errors';
import { Unreachable } from '@/services/core/http';
import { space } from '@/styles/theme';
import { Spinner } from '../ui/Spinner';
import { EmptyState } from './EmptyState';

export type PendingQuery = { isPending: boolean; error: unknown; refetch(): unknown };

/** Stands in for a query's data while there is none. */
export function QueryState({
  query: { isPending, error, refetch },
}: {
  query: PendingQuery;
}): ReactNode {
  const { t } = useTranslation();
  if (isPending) return <Spinner style={styles.spinner} />;
  if (!error)
    return (
      <EmptyState
        icon="search-off"
        title={t('errors.goneTitle')}
        message={t('errors.goneMessage')}
      />
    );

  const isOffline = error instanceof Unreachable;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      title={t(isOffline ? 'errors.needsConnectionTitle' : 'errors.loadTitle')}
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});
