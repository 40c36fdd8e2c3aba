import { useNavigation } from '@react-navigation/native';
import { lacksTerritory, type UserAccount } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { Pill } from '@/components/ui/Pill';
import { useServerList } from '@/hooks/core/useServerList';
import { useShareConnection } from '@/hooks/users/useShareConnection';

export function UsersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareConnection = useShareConnection();
  const list = useServerList<UserAccount>(
    '/users',
    ({ name, login, role }) => `${name} ${login} ${t(`roles.${role}`)}`,
  );

  function pillOf(user: UserAccount): ReactNode {
    if (!user.active) return <Pill tone="neutral" label={t('users.inactive')} />;
    return lacksTerritory(user) && <Pill tone="warning" label={t('users.noTerritory')} />;
  }

  return (
    <ListScreen
      title={t('users.title')}
      list={list}
      searchLabel={t('users.search')}
      empty={{ icon: 'group', title: t('users.emptyTitle') }}
      add={{ label: t('users.add'), onPress: () => navigation.navigate('UserForm') }}
      footer={
        <Button
          kind="secondary"
          icon="share"
          label={t('setup.shareConnection')}
          onPress={shareConnection}
        />
      }
      renderItem={(user) => (
        <Card
          title={user.name}
          pill={pillOf(user)}
          lines={[{ icon: 'badge', text: `${t(`roles.${user.role}`)} · ${user.login}` }]}
          onPress={() => navigation.navigate('User', { id: user.id })}
        />
      )}
    />
  );
}
