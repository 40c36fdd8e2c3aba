import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { UserAccount, UserChange } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Fact } from '@/components/data/Fact';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { Banner } from '@/components/ui/Banner';
import { ResetPasswordSheet } from '@/components/users/ResetPasswordSheet';
import { UserPhones } from '@/components/users/UserPhones';
import { useNotices } from '@/context/notices';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { useSaveUser } from '@/hooks/users/useSaveUser';
import { listTerritories } from '@/services/entities/territories';

export function UserScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useNotices();
  const saveUser = useSaveUser();
  const [isResetting, setIsResetting] = useState(false);
  const query = useServerQuery<UserAccount>(`/users/${id}`);
  const known = useLocalQuery(listTerritories, { search: '', limit: -1 }).data ?? [];
  const user = query.data;
  if (!user) return <PendingScreen title={t('users.title')} query={query} />;

  const held = known
    .filter((territory) => user.territoryIds.includes(territory.id))
    .map(({ name }) => name);

  async function change(fields: UserChange): Promise<void> {
    await saveUser(id, fields);
    await query.refetch();
  }

  async function deactivate(name: string): Promise<void> {
    const question = {
      title: t('users.deactivateTitle', { name }),
      message: t('users.deactivateMessage'),
      action: t('users.deactivate'),
      destructive: true,
    };
    if (await confirm(question)) await change({ active: false });
  }

  return (
    <Screen
      title={user.name}
      actions={
        <IconButton
          icon="edit"
          label={t('common.edit')}
          onPress={() => navigation.navigate('UserForm', { user })}
        />
      }
      footer={
        <Row gap="md">
          {user.active ? (
            <Button
              flex={1}
              kind="danger"
              label={t('users.deactivate')}
              onPress={() => deactivate(user.name)}
            />
          ) : (
            <Button
              flex={1}
              label={t('users.reactivate')}
              onPress={() => change({ active: true })}
            />
          )}
          <Button
            flex={1}
            kind="secondary"
            label={t('users.resetPassword')}
            onPress={() => setIsResetting(true)}
          />
        </Row>
      }
    >
      {!user.active && <Banner tone="warning" message={t('users.inactive')} />}
      <Panel>
        <Fact label={t('auth.login')} value={user.login} />
        <Fact label={t('users.role')} value={t(`roles.${user.role}`)} />
        <Fact
          label={t('users.territories')}
          value={
            user.role === 'admin'
              ? t('customers.allTerritories')
              : held.join(', ') || t('common.none')
          }
        />
      </Panel>
      <UserPhones key={user.updatedAt} userId={id} />
      {isResetting && <ResetPasswordSheet onSave={change} onClose={() => setIsResetting(false)} />}
    </Screen>
  );
}
