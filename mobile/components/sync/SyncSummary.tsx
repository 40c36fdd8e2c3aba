import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useSyncState } from '@/hooks/core/useSyncState';
import { countUnsent } from '@/services/core/outbox/status';
import { getLastSync } from '@/services/core/sync/pullPosition';
import { formatMoment } from '@/utils/format';
import { Item } from '../data/Item';

export function SyncSummary({ onPress }: { onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const { isSyncing } = useSyncState();
  const lastSync = useLocalQuery(getLastSync).data;
  const unsent = useLocalQuery(countUnsent).data;
  const row = {
    onPress,
    subtitle:
      isSyncing || !lastSync ? t('sync.running') : t('sync.last', { when: formatMoment(lastSync) }),
  };

  if (!unsent) return <Item {...row} icon="sync" title={t('sync.title')} />;
  if (unsent.failed)
    return (
      <Item
        {...row}
        icon="sync-problem"
        iconColor="danger"
        title={t('sync.failed', { count: unsent.failed })}
      />
    );
  if (unsent.queued)
    return (
      <Item
        {...row}
        icon="cloud-upload"
        iconColor="warning"
        title={t('sync.queued', { count: unsent.queued })}
      />
    );
  return <Item {...row} icon="cloud-done" iconColor="success" title={t('sync.upToDate')} />;
}
