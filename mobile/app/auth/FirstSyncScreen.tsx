import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { Doorway } from '@/components/layout/Doorway';
import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useSession } from '@/context/session';
import { useSyncState } from '@/hooks/core/useSyncState';
import { describeError } from '@/services/core/errors';

export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync, signOut } = useSession();
  const { progress, error, isSyncing } = useSyncState();
  return (
    <Doorway title={t('sync.firstTitle')} message={t('sync.firstMessage')}>
      {error && !isSyncing ? (
        <>
          <Banner tone="danger" message={describeError(error)} />
          <Button label={t('common.retry')} onPress={() => sync.syncNow()} />
        </>
      ) : (
        <ProgressBar label={t('sync.firstTitle')} share={progress ?? (isSyncing ? 0 : 1)} />
      )}
      <Button kind="plain" label={t('auth.signOut')} onPress={signOut} />
    </Doorway>
  );
}
