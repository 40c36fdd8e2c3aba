import { ROLES } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { assignTerritory, listTerritoryUsers } from '@/services/entities/territoryUsers';
import { IconButton } from '../buttons/IconButton';
import { Item } from '../data/Item';
import { Picker } from '../dialogs/Picker';
import { usersWith } from '../dialogs/pickerSources';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Text } from '../ui/Text';

const ASSIGNABLE = usersWith(ROLES.filter((role) => role !== 'admin'));

/** Who works in a territory. An admin's changes here take effect at once. */
export function TerritoryUsers({ territoryId }: { territoryId: string }): ReactNode {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const isAdmin = useProfile().user.role === 'admin';
  const users = useLocalQuery(listTerritoryUsers, territoryId).data ?? [];
  const [isAdding, setIsAdding] = useState(false);

  async function assign(userId: string, isAssigned: boolean): Promise<void> {
    await assignTerritory(api, userId, territoryId, isAssigned);
    await sync.syncNow();
  }

  const add = { label: t('territories.addUser'), onPress: () => setIsAdding(true) };
  return (
    <Section title={t('territories.users')} action={isAdmin ? add : undefined}>
      {users.length === 0 ? (
        <Text color="muted">{t('territories.noUsers')}</Text>
      ) : (
        <Panel>
          {users.map(({ id, name, role, territoryIds }) => {
            const isDirect = territoryIds.includes(territoryId);
            const roleName = t(`roles.${role}`);
            return (
              <Item
                key={id}
                icon="person"
                title={name}
                subtitle={isDirect ? roleName : t('territories.fromAbove', { role: roleName })}
                end={
                  isAdmin &&
                  isDirect && (
                    <IconButton
                      icon="close"
                      label={t('territories.removeUser', { name })}
                      onPress={() => assign(id, false)}
                    />
                  )
                }
              />
            );
          })}
        </Panel>
      )}
      {isAdding && (
        <Picker
          title={add.label}
          source={ASSIGNABLE}
          onPick={({ id }) => assign(id, true)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
