import type { UserPhone } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { formatMoment } from '@/utils/format';
import { IconButton } from '../buttons/IconButton';
import { Item } from '../data/Item';
import { QueryState } from '../data/QueryState';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

export function UserPhones({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const { confirm } = useNotices();
  const query = useServerQuery<UserPhone[]>(`/users/${userId}/phones`);

  async function signOutPhone(prefix: string, title: string): Promise<void> {
    if (
      !(await confirm({
        title,
        message: t('users.signOutMessage'),
        action: t('auth.signOut'),
        destructive: true,
      }))
    )
      return;
    await api.request({ method: 'DELETE', path: `/users/${userId}/phones/${prefix}` });
    await query.refetch();
  }

  function body(): ReactNode {
    if (!query.data) return <QueryState query={query} />;
    if (query.data.length === 0) return <Text color="muted">{t('users.noPhones')}</Text>;
    return (
      <Panel>
        {query.data.map(({ prefix, deviceName, syncedAt, isSignedIn }) => {
          const phone = deviceName || t('users.phone');
          const label = t('users.signOutPhone', { phone });
          return (
            <Item
              key={prefix}
              icon="smartphone"
              title={phone}
              subtitle={`${syncedAt ? t('sync.last', { when: formatMoment(syncedAt) }) : t('users.neverSynced')}\n${t('users.phoneDetail', { prefix })}`}
              end={
                isSignedIn ? (
                  <IconButton
                    kind="danger"
                    icon="logout"
                    label={label}
                    onPress={() => signOutPhone(prefix, label)}
                  />
                ) : (
                  <Pill tone="neutral" label={t('users.signedOut')} />
                )
              }
            />
          );
        })}
      </Panel>
    );
  }
  return <Section title={t('users.phones')}>{body()}</Section>;
}
