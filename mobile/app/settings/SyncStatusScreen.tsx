import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { ListScreen } from '@/components/data/ListScreen';
import { Panel } from '@/components/layout/Panel';
import { UnsentFiles } from '@/components/media/UnsentFiles';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { UnsentOpCard } from '@/components/sync/UnsentOpCard';
import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useSyncState } from '@/hooks/core/useSyncState';
import { describeError } from '@/services/core/errors';
import { listUnsentFiles } from '@/services/core/media/heldFiles';
import { listUnsent } from '@/services/core/outbox/status';

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { error } = useSyncState();
  const files = useLocalQuery(listUnsentFiles).data;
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
      header={files?.length ? <UnsentFiles files={files} /> : undefined}
      empty={{ icon: 'done-all', title: t('sync.emptyTitle'), message: t('sync.emptyMessage') }}
      renderItem={(op) => <UnsentOpCard op={op} />}
      footer={<Button icon="sync" label={t('sync.now')} onPress={() => sync.syncNow()} />}
    />
  );
}
