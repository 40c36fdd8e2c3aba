import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { countUnsent } from '@/services/core/outbox/status';
import { listDrafts } from '@/services/entities/orderDrafts';

/** Asks first, saying what is unsent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { store, signOut } = useSession();
  const { confirm } = useNotices();

  return async () => {
    const { queued, failed } = await countUnsent(store);
    const count = queued + failed + (await listDrafts(store)).length;
    const message = count > 0 ? t('auth.signOutUnsent', { count }) : t('auth.signOutClean');
    if (await confirm({ title: t('auth.signOutTitle'), message, action: t('auth.signOut') }))
      await signOut();
  };
}
