import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { ListScreen } from '@/components/data/ListScreen';
import { Panel } from '@/components/layout/Panel';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { UnsentOpCard } from '@/components/sync/UnsentOpCard';
import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { useSyncState } from '@/hooks/core/useSyncState';
import { describeError } from '@/services/core/errors';
import { listUnsent } from '@/services/core/outbox/status';

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { error } = useSyncState();
  return (
    <ListScreen
      title={t('sync.title')}
      list={useList(listUnsent)}
      filters={
        <>
          <Panel>
            <SyncSummary />
          </Panel>
          {error ? <Banner tone="warning" message={describeError(error)} /> : null}
        </>
      }
      empty={{ icon: 'done-all', title: t('sync.emptyTitle'), message: t('sync.emptyMessage') }}
      renderItem={(op) => <UnsentOpCard op={op} />}
      footer={<Button icon="sync" label={t('sync.now')} onPress={() => sync.syncNow()} />}
    />
  );
}
