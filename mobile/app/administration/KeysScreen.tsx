import type { IntegrationKey } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewKeySheet } from '@/components/administration/NewKeySheet';
import { Button } from '@/components/buttons/Button';
import { Item } from '@/components/data/Item';
import { ListScreen } from '@/components/data/ListScreen';
import { Panel } from '@/components/layout/Panel';
import { Pill } from '@/components/ui/Pill';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { useServerList } from '@/hooks/core/useServerList';
import { formatMoment } from '@/utils/format';

export function KeysScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const { confirm } = useNotices();
  const [isAdding, setIsAdding] = useState(false);
  const list = useServerList<IntegrationKey>('/integration-keys', ({ name }) => name);

  async function revoke({ id, name }: IntegrationKey): Promise<void> {
    if (
      !(await confirm({
        title: t('keys.revokeTitle', { name }),
        message: t('keys.revokeMessage'),
        action: t('keys.revoke'),
        destructive: true,
      }))
    )
      return;
    await api.request({ method: 'DELETE', path: `/integration-keys/${id}` });
    await list.query.refetch();
  }

  function closeSheet(): void {
    setIsAdding(false);
    void list.query.refetch();
  }

  return (
    <>
      <ListScreen
        title={t('keys.title')}
        list={list}
        empty={{ icon: 'vpn-key', title: t('keys.emptyTitle'), message: t('keys.emptyMessage') }}
        add={{ label: t('keys.add'), onPress: () => setIsAdding(true) }}
        renderItem={(key) => (
          <Panel>
            <Item
              title={key.name}
              subtitle={`${t(`keys.levels.${key.access}`)}\n${key.usedAt ? t('keys.used', { when: formatMoment(key.usedAt) }) : t('keys.unused')}`}
              end={
                key.revokedAt ? (
                  <Pill tone="neutral" label={t('keys.revoked')} />
                ) : (
                  <Button kind="danger" label={t('keys.revoke')} onPress={() => revoke(key)} />
                )
              }
            />
          </Panel>
        )}
      />
      {isAdding && <NewKeySheet onClose={closeSheet} />}
    </>
  );
}
