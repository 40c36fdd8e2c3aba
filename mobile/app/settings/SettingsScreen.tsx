import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BluetoothDevices } from '@/components/bluetooth/BluetoothDevices';
import { Button } from '@/components/buttons/Button';
import { Fact } from '@/components/data/Fact';
import { Item } from '@/components/data/Item';
import { Panel } from '@/components/layout/Panel';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { CalendarSetting } from '@/components/today/CalendarSetting';
import { Text } from '@/components/ui/Text';
import { useProfile, useSession } from '@/context/session';
import { useSignOut } from '@/hooks/settings/useSignOut';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, sync } = useSession();
  const { user } = useProfile();
  const signOut = useSignOut();
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.sync')}>
        <Panel>
          <SyncSummary onPress={() => navigation.navigate('SyncStatus')} />
        </Panel>
        <Button kind="secondary" icon="sync" label={t('sync.now')} onPress={() => sync.syncNow()} />
      </Section>
      <CalendarSetting />
      {user.role === 'admin' && (
        <Panel>
          <Item
            icon="business"
            title={t('company.title')}
            onPress={() => navigation.navigate('Company')}
          />
        </Panel>
      )}
      <BluetoothDevices />
      <Section title={t('settings.account')}>
        <Panel>
          <Fact label={t('settings.name')} value={user.name} />
          <Fact label={t('settings.role')} value={t(`roles.${user.role}`)} />
          <Fact label={t('settings.server')} value={account.serverUrl} />
          <Item title={t('passwords.title')} onPress={() => navigation.navigate('Password')} />
        </Panel>
        <Button kind="danger" icon="logout" label={t('auth.signOut')} onPress={signOut} />
      </Section>
      <Text variant="small" color="muted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
